import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PickedFile } from '@/adapters/filePicker';
import type { Uploader } from '@/adapters/media';
import type { MediaResponse } from '@/api/generated';

import { sendUpload, type UploadDetails, type UploadFailure } from './sendUpload';

export interface Upload extends UploadDetails {
  status: 'waiting' | 'sending' | 'failed';
  sizeBytes: number;
  sentBytes: number;
  failure: UploadFailure | null;
}

interface UploadQueueOptions {
  storageKey: string;
  uploader: Uploader;
  onUploaded(item: MediaResponse): void;
}

type FailureListener = (upload: UploadDetails) => void;

/**
 * Sends one user's uploads, one at a time, whichever screen is open. An upload stays in the queue,
 * and in storage, until the server has accepted it or the user removes it.
 */
export class UploadQueue {
  private uploads: Upload[] = [];
  private activeTransfer: { uploadId: string; abortController: AbortController } | null = null;
  private isRunning = false;
  private readonly listeners = new Set<() => void>();
  private readonly failureListeners = new Set<FailureListener>();

  constructor(private readonly options: UploadQueueOptions) {}

  getUploads = (): Upload[] => this.uploads;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  subscribeToFailures(listener: FailureListener): () => void {
    this.failureListeners.add(listener);
    return () => this.failureListeners.delete(listener);
  }

  /** Restores the previous run's uploads as failed, so that none uses mobile data unasked. */
  async start(): Promise<void> {
    this.isRunning = true;
    const json = await AsyncStorage.getItem(this.options.storageKey);
    const storedUploads: Upload[] = json ? JSON.parse(json) : [];
    this.setUploads(
      storedUploads.map((upload) => ({
        ...upload,
        status: 'failed',
        failure: upload.failure ?? 'interrupted',
      })),
    );
  }

  /** Aborts the transfer and leaves storage as it is, for the user's next sign-in. */
  stop(): void {
    this.isRunning = false;
    this.activeTransfer?.abortController.abort();
  }

  async addUpload(details: UploadDetails, file: PickedFile): Promise<void> {
    await this.options.uploader.storeFile(details.id, file);
    await this.saveUploads([
      ...this.uploads,
      { ...details, status: 'waiting', sizeBytes: file.sizeBytes, sentBytes: 0, failure: null },
    ]);
    void this.sendNextUpload();
  }

  retryUpload(uploadId: string, changes?: Pick<Upload, 'title'>): void {
    this.updateUpload(uploadId, { ...changes, status: 'waiting', sentBytes: 0, failure: null });
    void this.sendNextUpload();
  }

  async removeUpload(uploadId: string): Promise<void> {
    if (this.activeTransfer?.uploadId === uploadId) this.activeTransfer.abortController.abort();
    await this.saveUploads(this.uploads.filter(({ id }) => id !== uploadId));
    await this.options.uploader.deleteFile(uploadId);
  }

  async removeAllUploads(): Promise<void> {
    this.stop();
    await Promise.all(this.uploads.map(({ id }) => this.removeUpload(id)));
  }

  private async sendNextUpload(): Promise<void> {
    const upload = this.uploads.find(({ status }) => status === 'waiting');
    if (!upload || this.activeTransfer || !this.isRunning) return;

    const abortController = new AbortController();
    this.activeTransfer = { uploadId: upload.id, abortController };
    try {
      await this.transferUpload(upload, abortController.signal);
    } finally {
      this.activeTransfer = null;
      void this.sendNextUpload();
    }
  }

  private async transferUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    this.updateUpload(upload.id, { status: 'sending' });
    const result = await sendUpload(this.options.uploader, upload, {
      signal,
      onProgress: (sentBytes) =>
        this.updateUpload(upload.id, { sentBytes: Math.min(sentBytes, upload.sizeBytes) }),
    });
    if (signal.aborted) return;

    if ('item' in result) {
      this.options.onUploaded(result.item);
      await this.removeUpload(upload.id);
    } else {
      this.updateUpload(upload.id, { status: 'failed', failure: result.failure });
      this.failureListeners.forEach((listener) => listener(upload));
      await this.saveUploads(this.uploads);
    }
  }

  private updateUpload(uploadId: string, changes: Partial<Upload>): void {
    this.setUploads(
      this.uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
    );
  }

  private setUploads(uploads: Upload[]): void {
    this.uploads = uploads;
    this.listeners.forEach((listener) => listener());
  }

  private saveUploads(uploads: Upload[]): Promise<void> {
    this.setUploads(uploads);
    return AsyncStorage.setItem(this.options.storageKey, JSON.stringify(uploads));
  }
}
