import { Injectable } from '@nestjs/common';
import { messageInput, readingInput } from '@rung/shared/chat';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { SocketServer } from '../socket/socket-server';
import { ChatService } from './chat.service';

const MESSAGES: RateLimit = { name: 'messages', times: 240, perSeconds: 60 };

/** Chat's events on the socket, as the controller is its routes. */
@Injectable()
export class ChatSocket {
  constructor(socket: SocketServer, chat: ChatService, limits: RateLimits) {
    socket.on({ name: 'message.send', access: 'party', data: messageInput }, async (userId, message) => {
      await limits.spend(MESSAGES, userId);
      await chat.send(userId, message);
    });
    socket.on({ name: 'thread.read', access: 'party', data: readingInput }, (userId, reading) =>
      chat.markRead(userId, reading),
    );
    socket.presenceChanged.listen(({ userId, online }) => chat.announcePresence(userId, online));
  }
}
