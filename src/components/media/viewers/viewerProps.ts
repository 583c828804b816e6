import type { MediaResponse } from '@/api/generated';

export interface ViewerProps {
  item: MediaResponse;
  /** Absolute and signed. */
  url: string;
  /** Fetches a new URL and mounts the viewer again. */
  onRetry: () => unknown;
}
