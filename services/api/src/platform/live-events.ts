import { EventEmitter } from 'node:events';
import { Injectable } from '@nestjs/common';
import type { NoticeEvents } from '@rung/shared/notifications';
import { Database } from './database/database';

export interface LiveFrame {
  event: string;
  data: unknown;
}

type Events = NoticeEvents;

/** Carries events to members' open apps, once the change that they tell of has committed. */
@Injectable()
export class LiveEvents {
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  constructor(private readonly db: Database) {}

  publish<Event extends keyof Events>(userIds: readonly string[], event: Event, data: Events[Event]): void {
    this.db.afterCommit(() => {
      for (const userId of userIds) this.emitter.emit(userId, { event, data });
    });
  }

  /** Returns the function that unsubscribes. */
  subscribe(userId: string, listener: (frame: LiveFrame) => void): () => void {
    this.emitter.on(userId, listener);
    return () => this.emitter.off(userId, listener);
  }
}
