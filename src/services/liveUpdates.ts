import type { LiveEvent } from './api/types';
import { calculateRetryDelayMs } from './backoff';

/** Two and a half of the server's heartbeat intervals. */
export const IDLE_TIMEOUT_MS = 75_000;

export type LiveEventListener = (event: LiveEvent) => void;

export interface ConnectionConditions {
  /** False in the background and offline. */
  isActive: boolean;
  token: string | null;
}

/** The `/events` WebSocket. It is open only while the app is active and has a listener. */
export interface LiveUpdates {
  /** After any gap in the connection, `listener` receives a `resync` event and must refetch. */
  subscribe(listener: LiveEventListener): () => void;
  setConditions(conditions: ConnectionConditions): void;
}

function parseLiveEvent(data: unknown): LiveEvent | null {
  try {
    const event = JSON.parse(String(data));
    return typeof event.type === 'string' ? event : null;
  } catch {
    return null;
  }
}

export function createLiveUpdates(apiUrl: string): LiveUpdates {
  const listeners = new Set<LiveEventListener>();
  let conditions: ConnectionConditions = { isActive: false, token: null };
  let socket: WebSocket | null = null;
  // The idle timeout while `socket` exists, and otherwise the reconnection delay.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let hasGap = false;
  let failureCount = 0;

  function emitEvent(event: LiveEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    hasGap = true;
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnection(): void {
    closeSocket();
    failureCount += 1;
    restartTimer(openSocket, calculateRetryDelayMs(failureCount));
  }

  function handleOpen(): void {
    if (conditions.token) {
      socket?.send(JSON.stringify({ type: 'authenticate', token: conditions.token }));
    }
    if (hasGap) {
      emitEvent({ type: 'resync' });
    }
  }

  function handleMessage({ data }: MessageEvent): void {
    // Only a message proves the connection: a server that accepts and closes keeps the backoff.
    failureCount = 0;
    restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
    const event = parseLiveEvent(data);
    if (event && event.type !== 'heartbeat') {
      emitEvent(event);
    }
  }

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = scheduleReconnection;
    restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
  }

  function updateConnection(hasTokenChanged = false): void {
    const shouldRun = conditions.isActive && listeners.size > 0;
    if (isRunning && (!shouldRun || hasTokenChanged)) {
      isRunning = false;
      closeSocket();
    }
    if (shouldRun && !isRunning) {
      isRunning = true;
      failureCount = 0;
      openSocket();
    }
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      updateConnection();
      return () => {
        listeners.delete(listener);
        updateConnection();
      };
    },

    setConditions(nextConditions) {
      const hasTokenChanged = nextConditions.token !== conditions.token;
      conditions = nextConditions;
      updateConnection(hasTokenChanged);
    },
  };
}
