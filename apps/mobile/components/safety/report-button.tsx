import type { ReportInput } from '@rung/shared/moderation';
import type { ReactElement } from 'react';
import { go } from '@/lib/navigation';
import { Button } from '../kit';
import { reportedNoun } from './reported-noun';

export function ReportButton(target: Pick<ReportInput, 'targetType' | 'targetId'>): ReactElement {
  return (
    <Button
      label={`Report this ${reportedNoun(target.targetType)}`}
      icon="flag-outline"
      variant="ghost"
      size="small"
      className="self-center"
      onPress={() => go('Report', target)}
    />
  );
}
