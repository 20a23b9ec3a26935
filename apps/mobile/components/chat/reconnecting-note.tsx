import type { ReactElement } from 'react';
import { useSocketStatus } from '@/lib/live';
import { Banner } from '../kit';

export function ReconnectingNote(): ReactElement | null {
  if (useSocketStatus() !== 'reconnecting') return null;
  return (
    <Banner
      icon="sync"
      tone="warning"
      title="Reconnecting"
      message="What you send will go once you are back."
    />
  );
}
