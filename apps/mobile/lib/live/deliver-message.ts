import type { ChatMessage, MessageInput } from '@rung/shared/chat';
import { Refusal, Unreachable } from '../api/errors';
import { TIMEOUT_MS } from '../api/transport';
import { onLive, reconnectNow, sendLive, useSocketStatus } from './socket';

/** Sends a message and waits for its echo. It fails as a call does, with `Refusal` or `Unreachable`. */
export function deliverMessage(message: MessageInput): Promise<ChatMessage> {
  const stops: (() => void)[] = [];
  return new Promise<ChatMessage>((resolve, reject) => {
    if (useSocketStatus.getState() !== 'ready') throw new Unreachable();
    // No echo means that the socket has died without saying so.
    const timer = setTimeout(reconnectNow, TIMEOUT_MS);
    stops.push(
      () => clearTimeout(timer),
      useSocketStatus.subscribe(() => reject(new Unreachable())),
      onLive('message.new', (echo) => echo.clientId === message.clientId && resolve(echo)),
      onLive('error', (body) => body.clientId === message.clientId && reject(new Refusal(body.status, body))),
    );
    sendLive('message.send', message);
  }).finally(() => stops.forEach((stop) => stop()));
}
