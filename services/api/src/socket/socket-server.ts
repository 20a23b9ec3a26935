import type { Server } from 'node:http';
import { type BeforeApplicationShutdown, Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { type ClientEvents, SOCKET_PATH } from '@rung/shared/chat';
import type { Access } from '@rung/shared/core';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import type { z } from 'zod';
import { SessionService } from '../accounts/sessions.service';
import { Database } from '../platform/database/database';
import { Hook } from '../platform/hook';
import { asRefusal } from '../platform/http/refusal.filter';
import { checked, invalid, notSignedIn } from '../platform/http/refusals';
import { LiveEvents } from '../platform/live-events';
import { Log } from '../platform/log';
import { Scheduler } from '../platform/scheduler';
import { type Frame, readFrame, SocketConnection } from './socket-connection';

const MAX_FRAME_BYTES = 64 * 1024;
const AUTH_DEADLINE_MS = 10_000;
const PULSE_SECONDS = 30;

/** One of the client's events, declared as a route is. Every socket is signed in, so none is open to `anyone`. */
export interface SocketEvent<Name extends keyof ClientEvents = keyof ClientEvents> {
  name: Name;
  access: Exclude<Access, 'anyone'>;
  data: z.ZodType<ClientEvents[Name]>;
}

type Handler = (userId: string, data: unknown) => Promise<unknown>;

/** The one WebSocket: it signs sockets in, passes their frames to domains, and forwards live events. */
@Injectable()
export class SocketServer implements OnModuleInit, BeforeApplicationShutdown {
  /** A member's first socket opened, or their last one closed. */
  readonly presenceChanged = new Hook<{ userId: string; online: boolean }>();
  /** Every event that is served. */
  readonly events: SocketEvent[] = [];
  private readonly sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });
  private readonly handlers = new Map<string, Handler>();
  private readonly connections = new Map<SocketConnection, (() => Promise<void>) | undefined>();
  private stopping = false;

  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
    private readonly log: Log,
    private readonly sessions: SessionService,
    private readonly http: HttpAdapterHost,
    scheduler: Scheduler,
  ) {
    sessions.ended.listen(({ id, userId }) => live.publish([userId], 'session.ended', { sessionId: id }));
    // An app that reconnects reads again whatever it missed.
    live.onGap(() => this.dropAll());
    scheduler.every(PULSE_SECONDS, 'Checking sockets', () => {
      for (const connection of this.connections.keys()) connection.checkPulse();
      return Promise.resolve();
    });
  }

  /** Serves one of the client's events. Like a route's write, it is checked first and runs as one transaction. */
  on<Name extends keyof ClientEvents>(
    event: SocketEvent<Name>,
    handle: (userId: string, data: ClientEvents[Name]) => Promise<unknown>,
  ): void {
    this.events.push(event);
    this.handlers.set(event.name, (userId, data) =>
      this.db.transaction(() => handle(userId, checked(event.data, data))),
    );
  }

  onModuleInit(): void {
    (this.http.httpAdapter.getHttpServer() as Server).on('upgrade', (request, stream, head) =>
      this.sockets.handleUpgrade(request, stream, head, (socket) => this.accept(socket)),
    );
  }

  beforeApplicationShutdown(): void {
    this.stopping = true;
    this.sockets.close();
    this.dropAll();
  }

  private dropAll(): void {
    for (const socket of this.sockets.clients) socket.terminate();
  }

  private async isOnline(userId: string): Promise<boolean> {
    return (await this.live.online([userId])).has(userId);
  }

  private accept(socket: WebSocket): void {
    const connection = new SocketConnection(socket);
    this.connections.set(connection, undefined);
    setTimeout(() => connection.caller ?? connection.signOut(), AUTH_DEADLINE_MS).unref();
    socket.on('message', (bytes) => connection.inTurn(() => this.receive(connection, bytes)));
    socket.on('close', () => connection.inTurn(() => this.leave(connection)));
  }

  private async receive(connection: SocketConnection, bytes: RawData): Promise<void> {
    let frame: Frame | undefined;
    try {
      frame = readFrame(bytes);
      if (!connection.caller) return await this.signIn(connection, frame);
      const handle = this.handlers.get(frame.event);
      if (!handle) throw invalid('event', 'There is no such event.');
      if (!(await this.sessions.isLive(connection.caller.sessionId))) throw notSignedIn();
      await handle(connection.caller.userId, frame.data);
    } catch (error) {
      const refusal = asRefusal(error);
      if (refusal.status >= 500) this.log.failure('A socket frame', error);
      connection.refuse(refusal, frame?.data.clientId);
    }
  }

  private async signIn(connection: SocketConnection, { event, data }: Frame): Promise<void> {
    const caller = event === 'auth' ? await this.sessions.callerOf(String(data.accessToken)) : undefined;
    if (!caller) throw notSignedIn();
    const { userId, sessionId } = caller;
    const wasOnline = await this.isOnline(userId);
    const unsubscribe = await this.live.subscribe(userId, (live) => {
      if (live.event !== 'session.ended') connection.send(live.event, live.data);
      else if (live.data.sessionId === sessionId) connection.signOut();
    });
    connection.caller = caller;
    this.connections.set(connection, unsubscribe);
    connection.send('ready', { userId });
    if (!wasOnline) await this.presenceChanged.run({ userId, online: true });
  }

  private async leave(connection: SocketConnection): Promise<void> {
    await this.connections.get(connection)?.();
    this.connections.delete(connection);
    const userId = connection.caller?.userId;
    if (!userId || this.stopping || (await this.isOnline(userId))) return;
    await this.presenceChanged
      .run({ userId, online: false })
      .catch((error: unknown) => this.log.failure('Announcing presence', error));
  }
}
