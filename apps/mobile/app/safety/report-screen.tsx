import { MAX_REPORT_REASON, reportInput, type ReportInput } from '@rung/shared/moderation';
import type { ReactElement } from 'react';
import { Button, Card, Screen } from '@/components/kit';
import { FormError, TextField } from '@/components/kit/fields';
import { reportedNoun } from '@/components/safety/reported-noun';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { goBack } from '@/lib/navigation';
import { useModerationWrite } from '@/lib/safety';

const reasonForm = reportInput.pick({ reason: true });

export default function ReportScreen(target: Pick<ReportInput, 'targetType' | 'targetId'>): ReactElement {
  const report = useModerationWrite('report');
  const { control, submit, formState } = useSchemaForm(reasonForm, {
    defaultValues: { reason: '' },
    draftKey: `report/${target.targetId}`,
  });
  const send = submit(async ({ reason }) => {
    await report.submit({ body: { ...target, reason } });
    toast('Thank you. A moderator will look at it.');
    goBack();
  });
  return (
    <Screen
      width="narrow"
      eyebrow="Safety"
      title={`Report this ${reportedNoun(target.targetType)}`}
      subtitle="Only moderators see a report, and they are not told who sent it."
      footer={
        <Button label="Send report" className="flex-1" loading={formState.isSubmitting} onPress={send} />
      }
    >
      <Card>
        <TextField
          control={control}
          name="reason"
          label="What is wrong?"
          optional
          lines={4}
          limit={MAX_REPORT_REASON}
        />
        <FormError control={control} />
      </Card>
    </Screen>
  );
}
