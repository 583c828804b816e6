import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { getErrorStatus } from '@/api/errors';
import type { TaskStatus } from '@/api/generated';

const FIRST_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 60_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** A checkmark. It sets `status` rather than toggling it, so sending it twice is harmless. */
export interface TaskChange {
  profileId: string;
  taskId: string;
  status: TaskStatus;
  changedAt: string;
}

interface TaskQueueOptions {
  storageKey: string;
  sendChange(change: TaskChange): Promise<void>;
}

type RejectionListener = (change: TaskChange) => void;

function isRetryable(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === undefined || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Stores checkmarks on the device and replays them in order, one at a time. */
export class TaskQueue {
  private changes: readonly TaskChange[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly rejectionListeners = new Set<RejectionListener>();
  private isRunning = false;
  private isReplaying = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private unsubscribeFromOnline?: () => void;

  constructor(private readonly options: TaskQueueOptions) {}

  getChanges = (): readonly TaskChange[] => this.changes;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reports each change that the server refuses permanently, which the queue then drops. */
  subscribeToRejections(listener: RejectionListener): () => void {
    this.rejectionListeners.add(listener);
    return () => this.rejectionListeners.delete(listener);
  }

  /** Restores the stored changes and starts replaying them. */
  async start(): Promise<void> {
    this.isRunning = true;
    this.unsubscribeFromOnline = onlineManager.subscribe(() => void this.replay());
    const json = await AsyncStorage.getItem(this.options.storageKey);
    this.publish(json ? JSON.parse(json) : []);
    void this.replay();
  }

  /** Stops sending and writing. The stored changes stay for the next `start`. */
  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
    this.unsubscribeFromOnline?.();
  }

  /** Replaces any earlier change of the same task. Resolves once `change` is stored. */
  async enqueue(change: TaskChange): Promise<void> {
    const otherChanges = this.changes.filter(({ taskId }) => taskId !== change.taskId);
    try {
      await this.save([...otherChanges, change]);
    } finally {
      void this.replay();
    }
  }

  private async replay(): Promise<void> {
    if (this.isReplaying) return;
    this.isReplaying = true;
    clearTimeout(this.retryTimer);
    try {
      while (this.isRunning && onlineManager.isOnline()) {
        const change = this.changes.at(0);
        if (!change) break;
        await this.send(change);
        if (this.isRunning) await this.save(this.changes.filter((other) => other !== change));
        this.failureCount = 0;
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isReplaying = false;
    }
  }

  /** Rejects only when `change` must be sent again. */
  private async send(change: TaskChange): Promise<void> {
    try {
      await this.options.sendChange(change);
    } catch (error) {
      if (isRetryable(error)) throw error;
      this.rejectionListeners.forEach((listener) => listener(change));
    }
  }

  private scheduleRetry(): void {
    if (!this.isRunning) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.replay(), delayMs);
  }

  private save(changes: readonly TaskChange[]): Promise<void> {
    this.publish(changes);
    return AsyncStorage.setItem(this.options.storageKey, JSON.stringify(changes));
  }

  private publish(changes: readonly TaskChange[]): void {
    this.changes = changes;
    this.listeners.forEach((listener) => listener());
  }
}
