import { EventEmitter } from 'node:events';
import { Injectable } from '@nestjs/common';
import type { ServerEvents } from '@rung/shared/chat';
import { Database } from './database/database';

interface Events extends ServerEvents {
  /** Never sent on: it closes the sockets of that session. */
  'session.ended': { sessionId: string };
}

export type LiveFrame = { [Event in keyof Events]: { event: Event; data: Events[Event] } }[keyof Events];

/** Carries events to members' open apps, once the change that they tell of has committed. */
@Injectable()
export class LiveEvents {
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  constructor(private readonly db: Database) {}

  publish<Event extends keyof Events>(userIds: readonly string[], event: Event, data: Events[Event]): void {
    this.db.afterCommit(() => {
      for (const userId of new Set(userIds)) this.emitter.emit(userId, { event, data });
    });
  }

  /** Returns the function that unsubscribes. */
  subscribe(userId: string, listener: (frame: LiveFrame) => void): () => void {
    this.emitter.on(userId, listener);
    return () => this.emitter.off(userId, listener);
  }

  /** Whether the member has the app open. */
  isListening(userId: string): boolean {
    return this.emitter.listenerCount(userId) > 0;
  }
}
