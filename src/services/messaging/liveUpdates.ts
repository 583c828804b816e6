import { focusManager, onlineManager } from '@tanstack/react-query';

import type { CreateSocket } from '@/adapters/socket';
import { getAccessToken, resolveApiUrl } from '@/api/client';
import type { EventKind } from '@/api/generated';
import { zOpenEventStreamResponse } from '@/api/generated/zod.gen';

export const POLL_INTERVAL_MS = 15_000;
export const FIRST_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;
/** More than twice the server's heartbeat interval. */
export const IDLE_TIMEOUT_MS = 60_000;
export const CLOSE_UNAUTHORIZED = 4401;

/** `resourceId` is null when events may have been missed, so anything may have changed. */
export type LiveEventHandler = (resourceId: string | null) => void;

interface Subscription {
  kind: EventKind;
  handler: LiveEventHandler;
}

/**
 * Delivers the server's events while the app is in the foreground and online. Until a socket is
 * ready, it reconnects with exponential backoff and has its subscribers refetch on an interval.
 */
export class LiveUpdates {
  private readonly subscriptions = new Set<Subscription>();
  private socket: WebSocket | null = null;
  private isActive = false;
  private failureCount = 0;
  private pollTimer?: ReturnType<typeof setInterval>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly createSocket: CreateSocket) {}

  /** Returns the function that stops the service. */
  start(): () => void {
    const updateActivity = () =>
      this.setActive(focusManager.isFocused() && onlineManager.isOnline());
    const unsubscribeFromFocus = focusManager.subscribe(updateActivity);
    const unsubscribeFromNetwork = onlineManager.subscribe(updateActivity);
    updateActivity();

    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      this.setActive(false);
    };
  }

  subscribe(kind: EventKind, handler: LiveEventHandler): () => void {
    const subscription = { kind, handler };
    this.subscriptions.add(subscription);
    return () => void this.subscriptions.delete(subscription);
  }

  private setActive(isActive: boolean): void {
    if (isActive === this.isActive) return;
    this.isActive = isActive;
    if (isActive) {
      this.failureCount = 0;
      this.startPolling();
      this.openSocket();
    } else {
      clearTimeout(this.reconnectTimer);
      this.stopPolling();
      this.closeSocket();
    }
  }

  private openSocket(): void {
    const socket = this.createSocket(resolveApiUrl('/events').replace(/^http/, 'ws'));
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ token: getAccessToken() }));
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    socket.onclose = ({ code }) => this.handleClose(code);
    // A close event follows every error.
    socket.onerror = () => undefined;
    this.restartIdleTimer();
  }

  private closeSocket(): void {
    clearTimeout(this.idleTimer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  /** A change of network can leave a socket that looks open and delivers nothing. */
  private restartIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.reconnect(), IDLE_TIMEOUT_MS);
  }

  private handleFrame(data: unknown): void {
    this.restartIdleTimer();
    // A newer server may send kinds that this version does not know.
    const frame = zOpenEventStreamResponse.safeParse(data).data;
    if (!frame || frame.kind === 'heartbeat') return;

    if ('resourceId' in frame) {
      this.emitEvent(frame.kind, frame.resourceId);
    } else {
      this.failureCount = 0;
      this.stopPolling();
      this.requestRefetch();
    }
  }

  private handleClose(code: number): void {
    this.reconnect();
    // The refetch of the account answers 401, which ends the session in the usual way.
    if (code === CLOSE_UNAUTHORIZED) this.emitEvent('account', null);
  }

  private reconnect(): void {
    this.closeSocket();
    this.startPolling();
    const delayMs = Math.min(
      FIRST_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter spreads out the clients of a server that restarts.
    const jitterFactor = 1 - Math.random() / 2;
    this.reconnectTimer = setTimeout(() => this.openSocket(), delayMs * jitterFactor);
  }

  private startPolling(): void {
    this.pollTimer ??= setInterval(() => this.requestRefetch(), POLL_INTERVAL_MS);
  }

  private stopPolling(): void {
    clearInterval(this.pollTimer);
    this.pollTimer = undefined;
  }

  private emitEvent(kind: EventKind, resourceId: string | null): void {
    for (const subscription of this.subscriptions) {
      if (subscription.kind === kind) subscription.handler(resourceId);
    }
  }

  private requestRefetch(): void {
    this.subscriptions.forEach(({ handler }) => handler(null));
  }
}
