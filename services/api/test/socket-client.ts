import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import type { Client } from './client';

/** Opens the socket and signs it in with the client's access token. */
export async function openSocket(client: Client) {
  const socket = new WebSocket(`${client.serverUrl.replace('http', 'ws')}/api/v1/socket`);
  onTestFinished(() => socket.terminate());
  const frames = [];
  socket.on('message', (bytes) => frames.push(JSON.parse(String(bytes))));
  const closed = once(socket, 'close').then(([code]) => code);
  const send = (event: string, data: unknown) => socket.send(JSON.stringify({ event, data }));
  const received = (event: string) => frames.filter((frame) => frame.event === event).map(({ data }) => data);

  await once(socket, 'open');
  send('auth', { accessToken: client.accessToken });
  await once(socket, 'message');
  return {
    socket,
    closed,
    send,
    received,
    /** Waits until the event has arrived `count` times in all, and gives those. */
    waitFor: (event: string, count = 1) =>
      vi.waitUntil(() => received(event).length >= count && received(event), {
        timeout: 20_000,
        interval: 10,
      }),
  };
}
