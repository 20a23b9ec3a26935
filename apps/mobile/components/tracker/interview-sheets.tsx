import {
  DEFAULT_INTERVIEW_MINUTES,
  interviewInput,
  interviewRoutes,
  MAX_PROPOSED_TIMES,
  proposalInput,
  type Interview,
} from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton, Text } from '@/components/kit';
import { DateTimeField, NumberField, TextField } from '@/components/kit/fields';
import { useWrite } from '@/lib/api';
import { useSchemaForm } from '@/lib/forms';
import { SHARED_PATHS, TRACKER_PATHS } from '@/lib/tracker';
import { RecordSheet } from './record-sheet';

interface InterviewSheetProps {
  /** The one to change; left out, a new one is made. */
  interview?: Interview;
  onClose: () => void;
}

function arrangementsOf(interview?: Interview): Pick<Interview, 'minutes' | 'place' | 'note'> {
  const { minutes = DEFAULT_INTERVIEW_MINUTES, place = null, note = null } = interview ?? {};
  return { minutes, place, note };
}

function ArrangementFields<Values extends FieldValues, Output>({
  control,
  noteLabel,
}: {
  control: Control<Values, unknown, Output>;
  noteLabel: string;
}): ReactElement {
  return (
    <>
      <NumberField control={control} name={'minutes' as FieldPath<Values>} label="Length in minutes" />
      <TextField control={control} name={'place' as FieldPath<Values>} label="Place or call link" optional />
      <TextField control={control} name={'note' as FieldPath<Values>} label={noteLabel} optional lines={3} />
    </>
  );
}

/** An interview that a member writes down for themselves. */
export function OwnInterviewSheet({
  opportunityId,
  interview,
  onClose,
  onDelete,
}: InterviewSheetProps & { opportunityId: string; onDelete?: () => unknown }): ReactElement {
  const id = interview?.id ?? opportunityId;
  const write = useWrite(interview ? interviewRoutes.edit : interviewRoutes.add, {
    invalidates: TRACKER_PATHS,
  });
  const form = useSchemaForm(interviewInput, {
    draftKey: `interview/${id}`,
    defaultValues: { ...arrangementsOf(interview), startsAt: interview?.startsAt ?? '' },
  });
  return (
    <RecordSheet
      title={interview ? 'Edit interview' : 'Add an interview'}
      form={form}
      onSave={(_, body) => write.submit({ params: { id }, body })}
      onDelete={onDelete}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="startsAt"
        label="Starts"
        hint="You are reminded an hour before."
      />
      <ArrangementFields control={form.control} noteLabel="Note" />
    </RecordSheet>
  );
}

/** The times that an employer offers, for a new interview or in place of an earlier one's. */
export function ProposalSheet({
  applicationId,
  interview,
  onClose,
}: InterviewSheetProps & { applicationId: string }): ReactElement {
  const id = interview?.id ?? applicationId;
  const write = useWrite(interview ? interviewRoutes.reschedule : interviewRoutes.propose, {
    invalidates: SHARED_PATHS,
  });
  const form = useSchemaForm(proposalInput, {
    draftKey: `proposal/${id}`,
    defaultValues: { ...arrangementsOf(interview), slots: [''] },
  });
  const { control, setValue } = form;
  const slots = useWatch({ control, name: 'slots' });
  const passed = form.formState.errors.slots?.message;
  return (
    <RecordSheet
      title={interview ? 'Propose other times' : 'Propose interview times'}
      saveLabel="Send"
      form={form}
      onSave={(_, body) => write.submit({ params: { id }, body })}
      onClose={onClose}
    >
      <Text variant="caption">
        Enter times in your own time zone. The applicant sees them in theirs, and picks one.
      </Text>
      {slots.map((_, place) => (
        <View key={place} className="flex-row items-start gap-1">
          <DateTimeField
            control={control}
            name={`slots.${place}`}
            label={`Time ${place + 1}`}
            className="flex-1"
          />
          {slots.length > 1 && (
            <IconButton
              label={`Remove time ${place + 1}`}
              icon="trash-outline"
              tone="muted"
              className="mt-6"
              onPress={() =>
                setValue(
                  'slots',
                  slots.filter((_slot, other) => other !== place),
                )
              }
            />
          )}
        </View>
      ))}
      {passed ? (
        <Text role="alert" variant="caption" weight="medium" tone="danger">
          {passed}
        </Text>
      ) : null}
      {slots.length < MAX_PROPOSED_TIMES && (
        <Button
          label="Add another time"
          icon="add"
          variant="tinted"
          size="small"
          className="self-start"
          onPress={() => setValue('slots', [...slots, ''])}
        />
      )}
      <ArrangementFields control={control} noteLabel="Note to the applicant" />
    </RecordSheet>
  );
}
