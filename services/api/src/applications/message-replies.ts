import { Injectable } from '@nestjs/common';
import { ChatService } from '../chat/chat.service';
import { LiveEvents } from '../platform/live-events';
import { ApplicationQueries } from './applications.queries';

/** A message from an admin to an applicant is a reply to their application. */
@Injectable()
export class MessageReplies {
  constructor(queries: ApplicationQueries, chat: ChatService, live: LiveEvents) {
    chat.sent.listen(async ({ senderId, recipientId }) => {
      const replied = await queries.markReplied(recipientId, senderId);
      if (replied.length === 0) return;
      const lists = replied.map(({ vacancyId }) => `/vacancies/${vacancyId}`);
      const paths = ['/applications', '/opportunities', '/hiring', ...lists];
      live.publish([senderId, recipientId], 'stale', { paths });
    });
  }
}
