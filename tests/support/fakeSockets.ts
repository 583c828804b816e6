import type { CreateSocket } from '@/adapters/socket';
import type { OpenEventStreamResponse } from '@/api/generated';

/** A WebSocket whose server side the test plays. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {}

  completeHandshake(): void {
    this.onopen?.();
    this.emitFrame({ kind: 'ready' });
  }

  emitFrame(frame: OpenEventStreamResponse): void {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  emitClose(code = 1006): void {
    this.onclose?.({ code });
  }
}

export function createFakeSockets() {
  const sockets: FakeSocket[] = [];
  const createSocket: CreateSocket = (url) => {
    const socket = new FakeSocket(url);
    sockets.push(socket);
    return socket as unknown as WebSocket;
  };
  return { sockets, createSocket, getLatestSocket: () => sockets[sockets.length - 1] };
}
