import { useState, type ReactElement } from 'react';
import { toastFailure } from '@/lib/api';
import { threadWith } from '@/lib/chat';
import { go } from '@/lib/navigation';
import { Button, type ButtonProps } from '../kit';

/** Opens the conversation with a member. `draft` is text to start from. */
export async function openConversation(userId: string, draft?: string): Promise<void> {
  await threadWith(userId, draft).then(({ id }) => go('Thread', { threadId: id }), toastFailure);
}

interface MessageButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  userId: string;
  draft?: string;
}

export function MessageButton({ userId, draft, ...button }: MessageButtonProps): ReactElement {
  const [opening, setOpening] = useState(false);
  async function open(): Promise<void> {
    setOpening(true);
    await openConversation(userId, draft);
    setOpening(false);
  }
  return (
    <Button
      label="Message"
      icon="chatbubble-outline"
      variant="secondary"
      size="small"
      loading={opening}
      onPress={open}
      {...button}
    />
  );
}
