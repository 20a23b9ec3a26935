import { counted } from '@rung/shared/core';
import type { ReactElement } from 'react';
import { Chip } from '@/components/kit';
import { useReplyRecord } from '@/lib/hiring';

const GOOD_PERCENT = 80;

/** The measured share of applications that an organization answered on time. Nothing until it is known. */
export function ReplyShare({ orgId }: { orgId: string }): ReactElement | null {
  const measured = useReplyRecord(orgId).data?.measured;
  if (!measured) return null;
  const percent = Math.floor((measured.onTime * 100) / measured.due);
  return (
    <Chip
      icon="timer-outline"
      tone={percent >= GOOD_PERCENT ? 'success' : 'warning'}
      label={`${percent}% of ${counted(measured.due, 'application')} answered on time`}
    />
  );
}
