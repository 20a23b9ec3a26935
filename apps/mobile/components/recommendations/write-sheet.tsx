import type { MemberSummary } from '@rung/shared/profiles';
import { RECOMMENDATION_LENGTH, recommendationInput } from '@rung/shared/recommendations';
import type { ReactElement } from 'react';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { useRecommendationWrite } from '@/lib/recommendations';
import { Button, Sheet } from '../kit';
import { ChoiceField, FormError, TextField } from '../kit/fields';

interface WriteSheetProps {
  member: Pick<MemberSummary, 'id' | 'displayName'>;
  /** Those of their fields that can be chosen; the first is preselected. */
  fields: { id: string; name: string }[];
  onClose: () => void;
}

export function WriteSheet({ member, fields, onClose }: WriteSheetProps): ReactElement {
  const write = useRecommendationWrite('write');
  const { control, submit, formState } = useSchemaForm(recommendationInput, {
    defaultValues: { subjectId: member.id, fieldId: fields[0]?.id, text: '' },
    draftKey: `recommendation/${member.id}`,
  });
  const send = submit(async (body) => {
    await write.submit({ body });
    toast(`You recommended ${member.displayName}.`);
    onClose();
  });
  return (
    <Sheet
      title={`Recommend ${member.displayName}`}
      onClose={onClose}
      footer={
        <Button
          label="Send recommendation"
          className="flex-1"
          loading={formState.isSubmitting}
          onPress={send}
        />
      }
    >
      <ChoiceField
        control={control}
        name="fieldId"
        label="For their work in"
        options={fields.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <TextField
        control={control}
        name="text"
        label="Recommendation"
        hint={`At least ${RECOMMENDATION_LENGTH.min} characters. Say what you saw them do.`}
        lines={6}
        limit={RECOMMENDATION_LENGTH.max}
      />
      <FormError control={control} />
    </Sheet>
  );
}
