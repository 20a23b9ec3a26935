import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import type { Client } from './client';

/** Opens the socket, and signs it in if the client has an access token. */
export async function openSocket(client: Client) {
  const socket = new WebSocket(`${client.serverUrl.replace('http', 'ws')}/api/v1/socket`);
  onTestFinished(() => socket.terminate());
  const frames = [];
  socket.on('message', (bytes) => frames.push(JSON.parse(String(bytes))));
  const closed = once(socket, 'close').then(([code]) => code);
  const send = (event: string, data: unknown) => socket.send(JSON.stringify({ event, data }));
  const received = (event: string) => frames.filter((frame) => frame.event === event).map(({ data }) => data);

  await once(socket, 'open');
  if (client.accessToken) {
    send('auth', { accessToken: client.accessToken });
    await once(socket, 'message');
  }
  return {
    socket,
    closed,
    send,
    received,
    /** Sends an event, and gives the status of its refusal, or 200. */
    async statusOf(event: string, data: unknown) {
      const earlier = received('error').length;
      send(event, data);
      // Frames are handled in turn, so once this one is refused, the one before it is done.
      send('no-such-event', { clientId: 'marker' });
      while (received('error').length === earlier || received('error').at(-1).clientId !== 'marker')
        await once(socket, 'message');
      const [first] = received('error').slice(earlier);
      return first.clientId === 'marker' ? 200 : first.status;
    },
    /** Waits until the event has arrived `count` times in all, and gives those. */
    waitFor: (event: string, count = 1) =>
      vi.waitUntil(() => received(event).length >= count && received(event), {
        timeout: 20_000,
        interval: 10,
      }),
  };
}
