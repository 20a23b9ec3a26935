import { type ServerEvents, SOCKET_NOT_SIGNED_IN } from '@rung/shared/chat';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import type { Caller } from '../platform/http/endpoint';
import { checked, invalid, type Refusal } from '../platform/http/refusals';

const MAX_WAITING_FRAMES = 1000;
const POLICY_VIOLATION = 1008;

const frame = z.object({ event: z.string(), data: z.looseObject({ clientId: z.string().optional() }) });
export type Frame = z.output<typeof frame>;

export function readFrame(bytes: RawData): Frame {
  try {
    return checked(frame, JSON.parse((bytes as Buffer).toString()));
  } catch {
    throw invalid('frame', 'A frame is JSON, with `event` and `data`.');
  }
}

/** One open socket. */
export class SocketConnection {
  caller: Caller | undefined;
  private turn: Promise<void> = Promise.resolve();
  private waiting = 0;
  private heardFrom = true;

  constructor(private readonly socket: WebSocket) {
    socket.on('pong', () => (this.heardFrom = true));
    socket.on('error', () => socket.terminate());
  }

  /** Handles frames one at a time, so that messages are stored in the order in which they were sent. */
  inTurn(work: () => Promise<void>): void {
    if (++this.waiting > MAX_WAITING_FRAMES) this.socket.close(POLICY_VIOLATION, 'Too many frames');
    this.turn = this.turn.then(work).finally(() => this.waiting--);
  }

  send<Event extends keyof ServerEvents>(event: Event, data: ServerEvents[Event]): void {
    this.socket.send(JSON.stringify({ event, data }));
  }

  refuse({ status, body }: Refusal, clientId?: string): void {
    this.send('error', { ...body, status, clientId });
    if (status === 401) this.signOut();
    else if (!this.caller) this.socket.close();
  }

  signOut(): void {
    this.socket.close(SOCKET_NOT_SIGNED_IN, 'Not signed in');
  }

  /** Drops a socket that has not answered since the last check, as when a phone loses its signal. */
  checkPulse(): void {
    if (!this.heardFrom) return this.socket.terminate();
    this.heardFrom = false;
    this.socket.ping();
  }
}
