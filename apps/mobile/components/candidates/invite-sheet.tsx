import type { Candidate } from '@rung/shared/candidates';
import { counted } from '@rung/shared/core';
import { withoutName } from '@rung/shared/hiring';
import { invitationsInput, type InvitationsReport, MAX_INVITATION_LENGTH } from '@rung/shared/invitations';
import { useState, type ReactElement } from 'react';
import { useOpenVacancies, type Yardstick } from '@/lib/candidates';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { useNamesHidden } from '@/lib/hiring/hidden-names';
import { useInvite } from '@/lib/invitations';
import { Banner, Button, Loaded, Sheet } from '../kit';
import { FieldFrame, FormError, Select, TextField } from '../kit/fields';
import { standingWith } from './candidate-marks';

const messageInput = invitationsInput.pick({ message: true });

interface InviteSheetProps extends Yardstick {
  candidates: Candidate[];
  onSent?: () => void;
  onClose: () => void;
}

function announce({ invited, skipped }: InvitationsReport, who: string): void {
  const reasons = [...new Set(skipped.map(({ reason }) => reason))].join(' ');
  if (skipped.length === 0) toast(`You invited ${who} to apply.`);
  else toast(`${invited.length} invited, and ${skipped.length} not. ${reasons}`, { tone: 'danger' });
}

export function InviteSheet({
  candidates,
  orgId,
  vacancyId,
  onSent,
  onClose,
}: InviteSheetProps): ReactElement {
  const hidden = useNamesHidden();
  const read = useOpenVacancies(orgId);
  const invite = useInvite();
  const [pickedId, setPickedId] = useState(vacancyId);
  // As they were on opening: sending changes where they stand before the sheet has closed.
  const [people] = useState(candidates);
  const newTo = (id: string): Candidate[] => people.filter((candidate) => !standingWith(candidate, id));
  const vacancies = read.data?.items.filter(({ id }) => newTo(id).length > 0) ?? [];
  const chosen = vacancies.find(({ id }) => id === pickedId) ?? vacancies[0];
  const invitees = chosen ? newTo(chosen.id) : people;
  const only = invitees.length === 1 ? invitees[0]?.member : undefined;
  const who = only ? (hidden ? withoutName(only) : only).displayName : counted(invitees.length, 'candidate');
  const { control, submit, formState } = useSchemaForm(messageInput, {
    defaultValues: { message: '' },
    draftKey: `invitation/${people.length === 1 ? people[0]?.userId : 'several'}`,
  });

  const send = (id: string): (() => void) =>
    submit(async ({ message }) => {
      const userIds = invitees.map(({ userId }) => userId);
      announce(await invite.submit({ params: { id }, body: { userIds, message } }), who);
      onClose();
      onSent?.();
    });

  return (
    <Sheet
      title={`Invite ${who} to apply`}
      onClose={onClose}
      footer={
        chosen && (
          <Button
            label={only ? 'Send invitation' : `Send ${invitees.length} invitations`}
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
              {invitees.length < people.length && (
                <Banner
                  message={`Left out: ${people.length - invitees.length} already invited or applied.`}
                />
              )}
              <TextField
                control={control}
                name="message"
                label="Message"
                hint={`${only ? 'Say what caught your eye.' : 'Each gets the same message.'} You can invite someone to each vacancy once.`}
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
