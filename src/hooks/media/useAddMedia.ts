import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { PickedMedia } from '@/adapters/media';
import type { Limits, MediaKind, MediaResponse } from '@/api/generated';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { checkFile, MEDIA_MIME_TYPES, type FileRefusal } from '@/services/media/fileChecks';

export type MediaSource = 'cameraRoll' | 'files';

export interface MediaDetails {
  title: string;
  featured: boolean;
}

export type AddMediaStep =
  | { name: 'closed' }
  | { name: 'source' }
  | { name: 'refused'; refusal: FileRefusal; canChooseAgain: boolean }
  | { name: 'details'; file: PickedMedia; kind: MediaKind };

const OFFLINE_REFUSAL: FileRefusal = {
  title: 'You’re offline',
  message: 'Uploads need a connection. Try again when you’re back online.',
};
const UNREADABLE_REFUSAL: FileRefusal = {
  title: 'We couldn’t get that file',
  message: 'Check that it’s saved on this phone and that the phone has free space.',
};

/** The steps from "Add media" to an entry in the upload queue. */
export function useAddMedia(profileId: string, limits: Limits, itemCount: number) {
  const { cameraRoll, filePicker } = useAdapters();
  const queue = useUploadQueue();
  const isOnline = useIsOnline();
  const [step, setStep] = useState<AddMediaStep>({ name: 'closed' });
  const [replacedItem, setReplacedItem] = useState<MediaResponse>();

  function showRefusal(refusal: FileRefusal, canChooseAgain: boolean) {
    setStep({ name: 'refused', refusal, canChooseAgain });
  }

  /** With `failedItem`, the new file takes that item's id and so needs no free slot. */
  function start(failedItem?: MediaResponse) {
    setReplacedItem(failedItem);
    if (!isOnline) {
      showRefusal(OFFLINE_REFUSAL, false);
    } else if (!failedItem && itemCount >= limits.mediaItemCount) {
      const message = `A profile holds up to ${limits.mediaItemCount} items. Delete one to make room.`;
      showRefusal({ title: 'Your profile is full', message }, false);
    } else {
      setStep({ name: 'source' });
    }
  }

  async function pickFile(source: MediaSource) {
    try {
      const file = await (source === 'cameraRoll'
        ? cameraRoll.pickMedia()
        : filePicker.pickFile(MEDIA_MIME_TYPES));
      if (!file) return;
      const result = checkFile(file, limits);
      if ('refusal' in result) showRefusal(result.refusal, true);
      else setStep({ name: 'details', file, kind: result.kind });
    } catch {
      showRefusal(UNREADABLE_REFUSAL, true);
    }
  }

  async function submitDetails(details: MediaDetails) {
    if (step.name !== 'details') return;
    const id = replacedItem?.id ?? randomUUID();
    try {
      await queue.addUpload({ ...details, id, profileId, kind: step.kind }, step.file);
      setStep({ name: 'closed' });
    } catch {
      showRefusal(UNREADABLE_REFUSAL, true);
    }
  }

  return {
    step,
    replacedItem,
    start,
    pickFile,
    submitDetails,
    close: () => setStep({ name: 'closed' }),
  };
}

export type AddMediaFlow = ReturnType<typeof useAddMedia>;
