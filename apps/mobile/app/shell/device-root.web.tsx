import type { ReactNode } from 'react';

export function DeviceRoot({ children }: { ready: boolean; children: ReactNode }): ReactNode {
  return children;
}
