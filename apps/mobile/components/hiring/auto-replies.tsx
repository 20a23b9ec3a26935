import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ChipRow, ChoiceChip, Sheet, Text } from '@/components/kit';
import { FieldFrame } from '@/components/kit/fields';
import { useAutoReplies, useTemplates, type HiringVacancy } from '@/lib/hiring/templates';
import { DECISION_BUTTONS } from './decision-words';

/** A hire is always confirmed, with its own message. */
const ONE_TAP = ['rejected', 'shortlisted'] as const;

/** Chooses the template that each decision's button and key send, so that a personal answer takes one tap. */
export function AutoRepliesSheet({
  vacancy,
  onClose,
}: {
  vacancy: HiringVacancy;
  onClose: () => void;
}): ReactElement {
  const templatesOf = useTemplates(vacancy.orgId);
  const { templateFor, choose } = useAutoReplies(vacancy);
  return (
    <Sheet
      title="Auto-replies"
      onClose={onClose}
      footer={<Button label="Done" className="flex-1" onPress={onClose} />}
    >
      <Text tone="muted">
        Send a message with each decision that you make on this vacancy, in the same tap. Applicants are
        notified either way.
      </Text>
      {ONE_TAP.map((decision) => {
        const title = `When you ${DECISION_BUTTONS[decision].label.toLowerCase()}`;
        const chosen = templateFor(decision);
        return (
          <FieldFrame key={decision} label={title}>
            <View role="radiogroup" aria-label={title}>
              <ChipRow>
                {[null, ...templatesOf(decision).map(({ label }) => label)].map((label) => (
                  <ChoiceChip
                    key={label ?? ''}
                    role="radio"
                    label={label ?? 'No message'}
                    selected={label === (chosen?.label ?? null)}
                    onPress={() => choose(decision, label)}
                  />
                ))}
              </ChipRow>
            </View>
            {chosen && (
              <Text variant="caption" tone="body" className="rounded-md bg-field p-3">
                {chosen.text}
              </Text>
            )}
          </FieldFrame>
        );
      })}
    </Sheet>
  );
}

/** Says whether decisions carry a message, and opens the choice. */
export function AutoRepliesChip({ vacancy }: { vacancy: HiringVacancy }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const on = ONE_TAP.some(useAutoReplies(vacancy).templateFor);
  return (
    <>
      <ChoiceChip
        label={on ? 'Auto-replies on' : 'Auto-replies off'}
        selected={on}
        onPress={() => setChoosing(true)}
      />
      {choosing && <AutoRepliesSheet vacancy={vacancy} onClose={() => setChoosing(false)} />}
    </>
  );
}
