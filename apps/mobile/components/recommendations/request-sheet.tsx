import type { MemberSummary } from '@rung/shared/profiles';
import { MAX_REQUEST_MESSAGE, requestInput } from '@rung/shared/recommendations';
import type { ReactElement } from 'react';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { useRecommendationWrite } from '@/lib/recommendations';
import { useMember } from '@/lib/session';
import { Button, Sheet } from '../kit';
import { ChoiceField, FormError, TextField } from '../kit/fields';

interface RequestSheetProps {
  member: Pick<MemberSummary, 'id' | 'displayName'>;
  onClose: () => void;
}

/** Asks a member for a recommendation. */
export function RequestSheet({ member, onClose }: RequestSheetProps): ReactElement {
  const { fields } = useMember();
  const request = useRecommendationWrite('request');
  const { control, submit, formState } = useSchemaForm(requestInput, {
    defaultValues: { toUserId: member.id, fieldId: fields[0]?.id, message: '' },
    draftKey: `recommendation-request/${member.id}`,
  });
  const send = submit(async (body) => {
    await request.submit({ body });
    toast(`You asked ${member.displayName} for a recommendation.`);
    onClose();
  });
  return (
    <Sheet
      title={`Ask ${member.displayName} to recommend you`}
      onClose={onClose}
      footer={
        <Button label="Send request" className="flex-1" loading={formState.isSubmitting} onPress={send} />
      }
    >
      <ChoiceField
        control={control}
        name="fieldId"
        label="For your work in"
        options={fields.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <TextField
        control={control}
        name="message"
        label="Message"
        hint="Remind them what you worked on together."
        optional
        lines={3}
        limit={MAX_REQUEST_MESSAGE}
      />
      <FormError control={control} />
    </Sheet>
  );
}
