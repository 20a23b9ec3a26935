import { MAX_COVER_NOTE } from '@rung/shared/applications';
import { counted } from '@rung/shared/core';
import type { SavedCv } from '@rung/shared/cvs';
import type { JobDetail } from '@rung/shared/jobs';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner, Button, Card, IconRow, Screen } from '@/components/kit';
import { ChoiceField, FormError, TextField } from '@/components/kit/fields';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import {
  applyDraftKey,
  applyForm,
  sendApplication,
  useApplicationsSent,
  useUnsentApplication,
  withItsCv,
} from '@/lib/jobs';
import { go } from '@/lib/navigation';
import { useMember } from '@/lib/session';
import { ApplyObstacle } from './apply-obstacle';
import { CvField } from './cv-field';
import { EmptyFieldWarning } from './empty-field-warning';
import { PreviewSheet } from './preview-sheet';
import { ScreeningFields } from './screening-fields';

export function ApplyForm({ job, cvs }: { job: JobDetail; cvs: SavedCv[] }): ReactElement {
  const { fields } = useMember();
  const [previewing, setPreviewing] = useState(false);
  const unsent = useUnsentApplication(job.id);
  const { control, submit, formState, getValues, setValue } = useSchemaForm(applyForm(job.questions), {
    defaultValues: { fieldId: job.match?.fieldId ?? fields[0]?.id, coverNote: '', cv: 'usual', answers: [] },
    draftKey: applyDraftKey(job.id),
  });
  const [fieldId, cv] = useWatch({ control, name: ['fieldId', 'cv'] });
  const application = withItsCv({ ...getValues(), fieldId, cv }, cvs);

  const send = submit(async (_, typed) => {
    const outcome = await sendApplication(job, withItsCv(typed, cvs));
    if (outcome.status === 'refused') return outcome;
    toast(
      outcome.status === 'sent'
        ? `Application sent to ${job.organization.name}.`
        : 'Your application will be sent as soon as you are connected.',
    );
    useApplicationsSent.setState((count) => count + 1);
    go('Applications');
    return outcome;
  });

  const heading = {
    eyebrow: `Apply to ${job.organization.name}`,
    title: job.title,
    width: 'narrow',
  } as const;
  const isSending = formState.isSubmitting;
  if (!isSending && (job.myApplication || unsent || job.status !== 'open'))
    return (
      <Screen {...heading}>
        <ApplyObstacle job={job} />
      </Screen>
    );

  return (
    <Screen
      {...heading}
      footer={<Button label="Submit application" className="flex-1" loading={isSending} onPress={send} />}
    >
      <Card>
        <View className="gap-4">
          <ChoiceField
            control={control}
            name="fieldId"
            label="Field to present"
            hint={`${fields.length > 1 && job.match ? `${job.match.fieldName} fits this job best. ` : ''}Only the chosen field's entries are sent.`}
            options={fields.map(({ id, name }) => ({ value: id, label: name }))}
          />
          <EmptyFieldWarning fieldId={fieldId} hasCv={application.cv !== null} />
          <CvField
            cvs={cvs}
            fieldId={fieldId}
            value={application.cv}
            onChange={(chosen) => setValue('cv', chosen)}
          />
          <ScreeningFields control={control} questions={job.questions} />
          <TextField
            control={control}
            name="coverNote"
            label="Cover note"
            optional
            lines={5}
            limit={MAX_COVER_NOTE}
            placeholder="Why this job, and why you?"
          />
        </View>
      </Card>
      <Card flush>
        <IconRow icon="eye-outline" label="See what the employer gets" onPress={() => setPreviewing(true)} />
      </Card>
      <Banner
        icon="mail-unread-outline"
        message={`${job.organization.name} promises a reply within ${counted(job.replyDays, 'day')}.`}
      />
      <FormError control={control} />
      {previewing && <PreviewSheet job={job} values={application} onClose={() => setPreviewing(false)} />}
    </Screen>
  );
}
