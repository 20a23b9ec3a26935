import { Injectable } from '@nestjs/common';
import type { ServerEvents } from '@rung/shared/chat';
import { EventBus } from './bus/event-bus';
import { Database } from './database/database';

interface Events extends ServerEvents {
  /** Never sent on: it closes the sockets of that session. */
  'session.ended': { sessionId: string };
}

type LiveFrame = { [Event in keyof Events]: { event: Event; data: Events[Event] } }[keyof Events];

/** Carries events to members' open apps, once the change that they tell of has committed. */
@Injectable()
export class LiveEvents {
  constructor(
    private readonly db: Database,
    private readonly bus: EventBus,
  ) {}

  publish<Event extends keyof Events>(userIds: readonly string[], event: Event, data: Events[Event]): void {
    this.db.afterCommit(() => {
      const frame = JSON.stringify({ event, data });
      for (const userId of new Set(userIds)) this.bus.publish(userId, frame);
    });
  }

  /** Resolves to the function that unsubscribes. */
  subscribe(userId: string, listener: (frame: LiveFrame) => void): Promise<() => Promise<void>> {
    return this.bus.subscribe(userId, (frame) => listener(JSON.parse(frame) as LiveFrame));
  }

  /** Those of the members who have the app open. */
  online(userIds: string[]): Promise<Set<string>> {
    return this.bus.listenedTo(userIds);
  }

  onGap(callback: () => void): void {
    this.bus.onGap(callback);
  }
}
