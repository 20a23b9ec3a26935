import { Injectable } from '@nestjs/common';
import { chatMessage, type MessageInput, type ReadingInput, thread } from '@rung/shared/chat';
import type { Page, PageQuery } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import { eq } from 'drizzle-orm';
import { BlockService } from '../blocks/blocks.service';
import { MediaService } from '../media/media.service';
import { NotificationService } from '../notifications/notifications.service';
import { onlyRow } from '../platform/database/only-row';
import { Hook } from '../platform/hook';
import { againstRule, found } from '../platform/http/refusals';
import { LiveEvents } from '../platform/live-events';
import { MemberService } from '../profiles/members.service';
import { ChatQueries, type MessagesQuery, type ThreadView } from './chat.queries';
import { type MessageRow, messages } from './chat.tables';

type ThreadWithPresence = ThreadView & { online: boolean };

interface Delivery {
  /** Leaves out the notification, for a message that goes with news which has its own. */
  quietly?: boolean;
}

@Injectable()
export class ChatService {
  readonly sent = new Hook<{ senderId: string; recipientId: string; message: MessageRow }>();

  constructor(
    private readonly queries: ChatQueries,
    private readonly blocks: BlockService,
    private readonly live: LiveEvents,
    private readonly media: MediaService,
    private readonly members: MemberService,
    private readonly notifications: NotificationService,
  ) {
    media.allowReading(
      async (url, userId) => !!(await queries.readableBy(userId, eq(messages.imageUrl, url))),
    );
  }

  async start(userId: string, otherId: string): Promise<ThreadWithPresence> {
    if (userId === otherId) throw againstRule('self_message', 'You cannot message yourself.');
    await this.members.get(otherId);
    await this.blocks.refuseIfBlocked(userId, otherId);
    return this.get(userId, await this.queries.open(userId, otherId));
  }

  async get(userId: string, threadId: string): Promise<ThreadWithPresence> {
    return onlyRow(
      await this.withPresence([found(await this.queries.view(userId, threadId), 'conversation')]),
    );
  }

  async listOf(userId: string, query: PageQuery): Promise<Page<ThreadWithPresence>> {
    const page = await this.queries.listOf(userId, query);
    return { ...page, items: await this.withPresence(page.items) };
  }

  unreadCount(userId: string): Promise<number> {
    return this.queries.unreadCount(userId);
  }

  async messagesOf(userId: string, threadId: string, query: MessagesQuery): Promise<Page<MessageRow>> {
    await this.get(userId, threadId);
    return this.queries.messagesOf(threadId, query);
  }

  async messageFor(userId: string, messageId: string): Promise<MessageRow> {
    return found(await this.queries.readableBy(userId, eq(messages.id, messageId)), 'message');
  }

  async send(senderId: string, input: MessageInput, { quietly }: Delivery = {}): Promise<MessageRow> {
    const { threadId, clientId, imageUrl } = input;
    const recipientId = (await this.get(senderId, threadId)).member.id;
    await this.queries.lock(threadId);
    const earlier = clientId && (await this.queries.sentEarlier(threadId, senderId, clientId));
    if (earlier) {
      this.live.publish([senderId], 'message.new', chatMessage.parse(earlier));
      return earlier;
    }
    await this.blocks.refuseIfBlocked(senderId, recipientId);
    if (imageUrl)
      await this.media.owned({ url: imageUrl, ownerId: senderId, field: 'imageUrl', types: ['photo'] });

    const message = await this.queries.append({ ...input, senderId });
    this.live.publish([senderId, recipientId], 'message.new', chatMessage.parse(message));
    await this.announce(senderId, threadId);
    const { member: sender } = await this.announce(recipientId, threadId);
    if (!quietly) {
      await this.notifications.notifyAfresh(recipientId, {
        type: 'message.new',
        text: `${sender.displayName} sent you a message.`,
        targetPath: appLinks.thread(threadId),
        actorId: senderId,
      });
    }
    await this.sent.run({ senderId, recipientId, message });
    return message;
  }

  /** Sends text to a member, starting the conversation if there is none. */
  async sendTo(
    senderId: string,
    recipientId: string,
    text: string,
    delivery?: Delivery,
  ): Promise<MessageRow> {
    const { id: threadId } = await this.start(senderId, recipientId);
    return this.send(senderId, { threadId, text }, delivery);
  }

  async markRead(userId: string, { threadId, seq }: ReadingInput): Promise<void> {
    await this.queries.lock(threadId);
    await this.queries.markRead(userId, threadId, seq);
    if ((await this.announce(userId, threadId)).unreadCount > 0) return;
    await this.notifications.markEveryRead(userId, appLinks.thread(threadId));
    this.live.publish([userId], 'stale', { paths: ['/notifications'] });
  }

  /** A moderator's removal. The message keeps its place, so that `seq` has no gap. */
  erase(messageId: string): Promise<void> {
    return this.queries.erase(messageId, 'A moderator removed this message.');
  }

  async announcePresence(userId: string, online: boolean): Promise<void> {
    this.live.publish(await this.queries.recentPartners(userId), 'presence', { userId, online });
  }

  private async announce(userId: string, threadId: string): Promise<ThreadWithPresence> {
    const view = await this.get(userId, threadId);
    this.live.publish([userId], 'thread.updated', thread.parse(view));
    return view;
  }

  /** Opening an empty thread with someone is not enough to watch them come and go. */
  private async withPresence(views: ThreadView[]): Promise<ThreadWithPresence[]> {
    const known = views.filter(({ reachable, lastMessage }) => reachable && lastMessage);
    const online = await this.live.online(known.map(({ member }) => member.id));
    return views.map((view) => ({ ...view, online: online.has(view.member.id) }));
  }
}
