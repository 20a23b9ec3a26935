import type { ReactElement } from 'react';
import { Button, Sheet, Text } from '@/components/kit';
import type { Verdict } from '@/lib/hiring/decisions';
import { useMessageForm } from '@/lib/hiring/message-form';
import { DECISION_BUTTONS } from './decision-words';
import { TemplateField } from './template-field';

interface DecisionSheetProps {
  verdict: Verdict;
  onConfirm: (verdict: Verdict) => void;
  onClose: () => void;
}

/** Confirms a decision, with the message that goes with it. */
export function DecisionSheet({ verdict, onConfirm, onClose }: DecisionSheetProps): ReactElement {
  const { control, submit } = useMessageForm(verdict.vacancyId, verdict.status);
  const title = `${DECISION_BUTTONS[verdict.status].label} ${verdict.who}`;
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
      <Text tone="muted">Each person gets one notification, and your message in their inbox.</Text>
      <TemplateField control={control} name="message" decision={verdict.status} />
    </Sheet>
  );
}
