import { openConversation } from '@/components/chat';
import { openDespiteName } from '@/lib/hiring/hidden-names';

/** Opens the conversation with an applicant or a candidate. */
export function writeTo(userId: string): Promise<void> {
  return openDespiteName('conversation', () => openConversation(userId));
}
