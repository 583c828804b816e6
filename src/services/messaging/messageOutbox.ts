import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';

const storedMessagesSchema = z.array(
  z.object({ id: z.string(), requestId: z.string(), body: z.string() }),
);

const INTERRUPTED_MESSAGE = 'The app closed before this was sent.';

export interface UnsentMessage {
  /** Sent with every attempt, so the server stores the message once. */
  id: string;
  requestId: string;
  body: string;
  /** Why the last attempt failed, in the user's words; null while sending. */
  failure: string | null;
}

interface MessageOutboxOptions {
  storageKey: string;
  deliverMessage: (message: UnsentMessage) => Promise<void>;
}

/** Sends messages one at a time, in order, and keeps each on the device until it is stored. */
export class MessageOutbox {
  /** The composer's text by request id, kept while the app runs. */
  readonly drafts = new Map<string, string>();
  private messages: UnsentMessage[] = [];
  private readonly listeners = new Set<() => void>();
  private lastDelivery = Promise.resolve();
  private isRunning = false;

  constructor(private readonly options: MessageOutboxOptions) {}

  /** Restores the unsent messages of an earlier run as failed ones. */
  async start(): Promise<void> {
    this.isRunning = true;
    const json = await AsyncStorage.getItem(this.options.storageKey);
    const restoredMessages = (storedMessagesSchema.safeParse(JSON.parse(json ?? '[]')).data ?? [])
      .filter((stored) => !this.messages.some(({ id }) => id === stored.id))
      .map((stored) => ({ ...stored, failure: INTERRUPTED_MESSAGE }));
    if (restoredMessages.length > 0) this.setMessages([...restoredMessages, ...this.messages]);
  }

  stop(): void {
    this.isRunning = false;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Oldest first. */
  readonly getMessages = (): UnsentMessage[] => this.messages;

  sendMessage(requestId: string, body: string): void {
    const message = { id: randomUUID(), requestId, body, failure: null };
    this.setMessages([...this.messages, message]);
    this.enqueueDelivery(message);
  }

  retryMessage(message: UnsentMessage): void {
    this.setFailure(message.id, null);
    this.enqueueDelivery(message);
  }

  removeMessage(messageId: string): void {
    this.setMessages(this.messages.filter(({ id }) => id !== messageId));
  }

  private enqueueDelivery(message: UnsentMessage): void {
    this.lastDelivery = this.lastDelivery.then(async () => {
      // After sign-out, a request would carry the next user's token.
      if (!this.isRunning) return;
      try {
        await this.options.deliverMessage(message);
        this.removeMessage(message.id);
      } catch (error) {
        this.setFailure(message.id, getErrorMessage(error));
      }
    });
  }

  private setFailure(messageId: string, failure: string | null): void {
    this.setMessages(
      this.messages.map((message) =>
        message.id === messageId ? { ...message, failure } : message,
      ),
    );
  }

  private setMessages(messages: UnsentMessage[]): void {
    if (!this.isRunning) return;
    this.messages = messages;
    this.listeners.forEach((listener) => listener());
    void AsyncStorage.setItem(this.options.storageKey, JSON.stringify(messages));
  }
}
