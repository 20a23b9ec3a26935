import { MESSAGE_TEMPLATES } from '@rung/shared/hiring';
import type { ReactElement } from 'react';
import { Button, Sheet, Text } from '@/components/kit';
import type { Verdict } from '@/lib/hiring/decisions';
import { useMessageForm } from '@/lib/hiring/message-form';
import { DECISION_BUTTONS } from './decision-words';
import { TemplateField } from './template-field';

interface DecisionSheetProps {
  orgId: string;
  verdict: Verdict;
  onConfirm: (verdict: Verdict) => void;
  onClose: () => void;
}

/** Confirms a decision, with the message that goes with it. */
export function DecisionSheet({ orgId, verdict, onConfirm, onClose }: DecisionSheetProps): ReactElement {
  const { vacancyId, status } = verdict;
  const { control, submit } = useMessageForm(`${vacancyId}/${status}`, MESSAGE_TEMPLATES[status][0].text);
  const title = `${DECISION_BUTTONS[status].label} ${verdict.who}`;
  const confirm = submit(({ message }) => {
    onClose();
    onConfirm({ ...verdict, message });
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={title} className="flex-1" onPress={confirm} />}
    >
      <Text tone="muted">
        {verdict.applicationIds.length > 1 ? 'Each person gets' : 'They get'} one notification, and what you
        write here in Messages.
      </Text>
      <TemplateField control={control} name="message" orgId={orgId} decision={status} />
    </Sheet>
  );
}
