import type { LiveEvent } from '../../src/services/api/types';

/** Replaces the global WebSocket. It connects nowhere; tests deliver events through it. */
export class FakeWebSocket {
  private static readonly openSockets = new Set<FakeWebSocket>();

  onmessage: ((message: { data: string }) => void) | null = null;

  constructor() {
    FakeWebSocket.openSockets.add(this);
  }

  static broadcastEvent(event: LiveEvent): void {
    this.openSockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) }));
  }

  send(): void {}

  close(): void {
    FakeWebSocket.openSockets.delete(this);
  }
}
