import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface SubmissionId {
  /** Returns the same id for an unchanged `payload`, so the server recognizes a retry. */
  getId(payload: object): string;
  /** Call after a success, so that the next submission creates a new row. */
  reset(): void;
}

/** Provides the client-generated id of a creating request. */
export function useSubmissionId(): SubmissionId {
  const lastSubmission = useRef<{ key: string; id: string }>(null);

  return {
    getId(payload) {
      const key = JSON.stringify(payload);
      if (lastSubmission.current?.key !== key) lastSubmission.current = { key, id: randomUUID() };
      return lastSubmission.current.id;
    },
    reset() {
      lastSubmission.current = null;
    },
  };
}
