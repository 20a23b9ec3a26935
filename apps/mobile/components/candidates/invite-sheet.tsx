import type { Candidate } from '@rung/shared/candidates';
import { invitationInput, MAX_INVITATION_LENGTH } from '@rung/shared/invitations';
import { useState, type ReactElement } from 'react';
import { useOpenVacancies, type Yardstick } from '@/lib/candidates';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { useShownPerson } from '@/lib/hiring/hidden-names';
import { useInvite } from '@/lib/invitations';
import { Banner, Button, Loaded, Sheet } from '../kit';
import { FieldFrame, FormError, Select, TextField } from '../kit/fields';
import { standingWith } from './candidate-marks';

interface InviteSheetProps extends Yardstick {
  candidate: Candidate;
  onClose: () => void;
}

export function InviteSheet({ candidate, orgId, vacancyId, onClose }: InviteSheetProps): ReactElement {
  const { userId } = candidate;
  const { displayName } = useShownPerson(candidate.member);
  const read = useOpenVacancies(orgId);
  const invite = useInvite();
  const [pickedId, setPickedId] = useState(vacancyId);
  const vacancies =
    read.data?.items.filter(({ id }) => invite.isPending || !standingWith(candidate, id)) ?? [];
  const chosen = vacancies.find(({ id }) => id === pickedId) ?? vacancies[0];
  const { control, submit, formState } = useSchemaForm(invitationInput, {
    defaultValues: { userId, message: '' },
    draftKey: `invitation/${userId}`,
  });

  const send = (id: string): (() => void) =>
    submit(async (body) => {
      await invite.submit({ params: { id }, body });
      toast(`You invited ${displayName} to apply.`);
      onClose();
    });

  return (
    <Sheet
      title={`Invite ${displayName} to apply`}
      onClose={onClose}
      footer={
        chosen && (
          <Button
            label="Send invitation"
            className="flex-1"
            loading={formState.isSubmitting}
            onPress={send(chosen.id)}
          />
        )
      }
    >
      <Loaded read={read} skeletonRows={1}>
        {({ items }) =>
          chosen ? (
            <>
              <FieldFrame label="Vacancy">
                <Select
                  label="Vacancy"
                  options={vacancies.map(({ id, title }) => ({ value: id, label: title }))}
                  value={chosen.id}
                  onChange={setPickedId}
                />
              </FieldFrame>
              <TextField
                control={control}
                name="message"
                label="Message"
                hint="Say what caught your eye. You can invite someone to each vacancy once."
                optional
                lines={4}
                limit={MAX_INVITATION_LENGTH}
              />
              <FormError control={control} />
            </>
          ) : (
            <Banner
              message={
                items.length > 0
                  ? 'They have been invited to, or have applied for, each of your open vacancies.'
                  : 'An invitation names an open vacancy. Publish one first, or send a message.'
              }
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
