import { Controller } from '@nestjs/common';
import { chatRoutes as routes } from '@rung/shared/chat';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { ChatService } from './chat.service';

@Controller()
export class ChatController {
  constructor(private readonly chat: ChatService) {}

  @Endpoint(routes.start)
  start({ userId, body }: Call<typeof routes.start>): Promise<Answer<typeof routes.start>> {
    return this.chat.start(userId, body.userId);
  }

  @Endpoint(routes.list)
  list({ userId, query }: Call<typeof routes.list>): Promise<Answer<typeof routes.list>> {
    return this.chat.listOf(userId, query);
  }

  @Endpoint(routes.unread)
  async unread({ userId }: Call<typeof routes.unread>): Promise<Answer<typeof routes.unread>> {
    return { count: await this.chat.unreadCount(userId) };
  }

  @Endpoint(routes.detail)
  detail({ userId, params }: Call<typeof routes.detail>): Promise<Answer<typeof routes.detail>> {
    return this.chat.get(userId, params.id);
  }

  @Endpoint(routes.messages)
  messages({ userId, params, query }: Call<typeof routes.messages>): Promise<Answer<typeof routes.messages>> {
    return this.chat.messagesOf(userId, params.id, query);
  }
}
