import { type ClientEvents, type ServerEvents, SOCKET_NOT_SIGNED_IN, SOCKET_PATH } from '@rung/shared/chat';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { currentAccessToken, refreshSession, SERVER_URL } from '../api';

const LONGEST_WAIT_MS = 30_000;
/** A suspended app's socket may have been dropped without a word. */
const TRUSTED_AWAY_MS = 30_000;

/** `reconnecting` once a connection has failed or dropped, until the next is ready. */
export const useSocketStatus = create<'connecting' | 'ready' | 'reconnecting'>(() => 'connecting');

type Listener = (data: never) => void;

const listeners = new Map<string, Set<Listener>>();
let current: WebSocket | undefined;
let replaceSocket: (() => void) | undefined;

/** Returns the function that stops listening. */
export function onLive<Event extends keyof ServerEvents>(
  event: Event,
  listener: (data: ServerEvents[Event]) => void,
): () => void {
  const group = listeners.get(event) ?? new Set();
  listeners.set(event, group.add(listener));
  return () => void group.delete(listener);
}

/** Does nothing while the socket is down; what must arrive is sent again on `ready`. */
export function sendLive<Event extends keyof ClientEvents>(event: Event, data: ClientEvents[Event]): void {
  if (useSocketStatus.getState() === 'ready') current?.send(JSON.stringify({ event, data }));
}

export function reconnectNow(): void {
  replaceSocket?.();
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function keepConnected(): () => void {
  let stopped = false;
  let failures = 0;
  let leftAt = Infinity;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function retryLater(tokenRefused: boolean): void {
    if (stopped) return;
    useSocketStatus.setState('reconnecting');
    // The jitter keeps every app from returning at the same moment after a restart.
    const wait = Math.min(500 * 2 ** failures++, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
    retry = setTimeout(() => connect(tokenRefused), wait);
  }

  function open(accessToken: string): void {
    if (stopped) return;
    const socket = new WebSocket(SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH);
    current = socket;
    socket.onopen = () => socket.send(JSON.stringify({ event: 'auth', data: { accessToken } }));
    socket.onclose = ({ code }) => retryLater(code === SOCKET_NOT_SIGNED_IN);
    socket.onmessage = ({ data: text }) => {
      const { event, data } = JSON.parse(text as string) as { event: string; data: never };
      if (event === 'ready') {
        failures = 0;
        useSocketStatus.setState('ready');
      }
      listeners.get(event)?.forEach((listener) => listener(data));
    };
  }

  function connect(tokenRefused = false): void {
    clearTimeout(retry);
    retry = undefined;
    (tokenRefused ? refreshSession() : currentAccessToken()).then(open, () => retryLater(false));
  }

  function hangUp(): void {
    if (!current) return;
    current.onclose = current.onmessage = null;
    current.close();
    current = undefined;
  }

  function followNetwork(online: boolean): void {
    if (online && retry) connect();
    // A socket can take minutes to notice by itself that its network is gone.
    if (online || useSocketStatus.getState() !== 'ready') return;
    hangUp();
    retryLater(false);
  }

  function followFocus(focused: boolean): void {
    const wasAway = Date.now() - leftAt > TRUSTED_AWAY_MS;
    leftAt = focused ? Infinity : Date.now();
    if (focused && retry) connect();
    else if (focused && wasAway) reconnectNow();
  }

  replaceSocket = () => {
    if (useSocketStatus.getState() !== 'ready') return;
    hangUp();
    useSocketStatus.setState('connecting');
    connect();
  };
  const watches = [onlineManager.subscribe(followNetwork), focusManager.subscribe(followFocus)];
  connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    watches.forEach((stop) => stop());
    hangUp();
    useSocketStatus.setState('connecting');
  };
}
