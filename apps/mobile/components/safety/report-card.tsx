import { verdictsFor, type QueuedReport, type Verdict } from '@rung/shared/moderation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { askToConfirm } from '@/lib/feedback';
import { openPath } from '@/lib/navigation';
import { useModerationWrite } from '@/lib/safety';
import { formatAgo } from '@/lib/time';
import { Button, Card, Text } from '../kit';

const VERDICT_LABELS: Record<Verdict, string> = { dismiss: 'Dismiss', remove: 'Remove', suspend: 'Suspend' };

function consequence({ targetType, authorName }: QueuedReport, verdict: Verdict): string {
  const removal = targetType === 'member' ? '' : `This ${targetType} is removed for good. `;
  const people = ['organization', 'vacancy'].includes(targetType)
    ? `Every admin of ${authorName}`
    : authorName;
  return verdict === 'suspend'
    ? `${removal}${people} is signed out and kept out until you reinstate them.`
    : removal;
}

export function ReportCard({ report }: { report: QueuedReport }): ReactElement {
  const { id, targetType, authorName, excerpt, reason } = report;
  const settle = useModerationWrite('settle');

  async function give(verdict: Verdict): Promise<void> {
    const confirmLabel = VERDICT_LABELS[verdict];
    const question = {
      title: `${confirmLabel}?`,
      message: consequence(report, verdict),
      confirmLabel,
      destructive: true,
    };
    if (verdict === 'dismiss' || (await askToConfirm(question)))
      settle.send({ params: { id }, body: { verdict } });
  }

  return (
    <Card
      stripe="warning"
      label={`Open the reported ${targetType}, by ${authorName}`}
      onPress={() => openPath(report.targetPath)}
      footer={verdictsFor(targetType).map((verdict) => (
        <Button
          key={verdict}
          label={VERDICT_LABELS[verdict]}
          size="small"
          variant={verdict === 'dismiss' ? 'secondary' : 'danger'}
          className="flex-1"
          onPress={() => give(verdict)}
        />
      ))}
    >
      <Text variant="eyebrow" tone="muted">
        {targetType} · {formatAgo(report.createdAt)}
      </Text>
      <Text variant="heading">{authorName}</Text>
      {excerpt ? (
        <View className="rounded-md bg-field p-3">
          <Text numberOfLines={12}>{excerpt}</Text>
        </View>
      ) : null}
      <Text variant="caption">{reason ? `Reason: ${reason}` : 'No reason was given.'}</Text>
    </Card>
  );
}
