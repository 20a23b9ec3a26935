import type { ReactElement } from 'react';
import { Text } from '@/components/kit';
import { useWide } from '@/lib/theme';

/** The last line of a footer, at a desk: the keys that do what its buttons do. */
export function KeyHints({ hints }: { hints: string[] }): ReactElement | null {
  if (!useWide()) return null;
  return (
    <Text variant="small" className="-mb-1 w-full text-center">
      {hints.join(' · ')}
    </Text>
  );
}
