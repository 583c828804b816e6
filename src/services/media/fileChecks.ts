import type { PickedMedia } from '@/adapters/media';
import type { Limits, MediaKind } from '@/api/generated';
import { formatFileSize } from '@/utils/numbers';
import { capitalizeText } from '@/utils/text';

export const MEDIA_MIME_TYPES = ['video/*', 'audio/*', 'image/*', 'application/pdf'];

// Some file providers report a generic type, so the extension counts too. The server checks content.
const KIND_PATTERNS: { kind: MediaKind; mimeType: RegExp; extension: RegExp }[] = [
  { kind: 'video', mimeType: /^video\//, extension: /\.(mov|mp4|m4v|mkv|mts)$/i },
  { kind: 'audio', mimeType: /^audio\//, extension: /\.(mp3|m4a|wav|flac|opus)$/i },
  { kind: 'image', mimeType: /^image\//, extension: /\.(heic|heif|jpe?g|png)$/i },
  { kind: 'document', mimeType: /^application\/pdf$/, extension: /\.pdf$/i },
];

const SIZE_ADVICE: Record<MediaKind, { subject: string; advice: string }> = {
  video: { subject: 'Videos', advice: 'Trim it or export it at 1080p.' },
  audio: { subject: 'Recordings', advice: 'Export it as MP3 or M4A.' },
  image: { subject: 'Images', advice: 'Export it as a JPEG.' },
  document: { subject: 'PDFs', advice: 'Export a smaller copy.' },
};

// Names that cameras and pickers generate, such as IMG_3582, PXL_20270111_101500 or a UUID.
const GENERATED_NAME = /^([a-z]{0,5}[_-]?\d{4,}|[\da-f]{8}-)/i;

export interface FileRefusal {
  title: string;
  message: string;
}

/** Returns the kind of an acceptable `file`, or the words that explain why it is refused. */
export function checkFile(
  file: PickedMedia,
  limits: Limits,
): { kind: MediaKind } | { refusal: FileRefusal } {
  const kind = findKind(file);
  if (!kind) {
    return refuseFile(
      'That file type won’t work',
      'Choose a video, a recording, an image or a PDF.',
    );
  }
  if (file.sizeBytes === 0) {
    return refuseFile('That file is empty', 'Check that it finished saving, then try again.');
  }

  const maxSizeBytes = limits[`${kind}Bytes`];
  if (file.sizeBytes > maxSizeBytes) {
    const { subject, advice } = SIZE_ADVICE[kind];
    return refuseFile(
      `That file is too big (${formatFileSize(file.sizeBytes)})`,
      `${subject} can be up to ${formatFileSize(maxSizeBytes)}. ${advice}`,
    );
  }
  if (kind === 'video' && Math.round(file.durationSeconds ?? 0) > limits.videoDurationSec) {
    return refuseFile('That video is too long', describeDurationLimit(limits));
  }
  return { kind };
}

function findKind(file: PickedMedia): MediaKind | undefined {
  const pattern =
    KIND_PATTERNS.find(({ mimeType }) => mimeType.test(file.mimeType)) ??
    KIND_PATTERNS.find(({ extension }) => extension.test(file.name));
  return pattern?.kind;
}

function refuseFile(title: string, message: string): { refusal: FileRefusal } {
  return { refusal: { title, message } };
}

export function describeDurationLimit({ videoDurationSec }: Limits): string {
  return `Videos can be up to ${videoDurationSec / 60} minutes. Trim it to your best moments.`;
}

/** Returns a title from `fileName`, or an empty string when a camera generated the name. */
export function suggestTitle(fileName: string): string {
  if (GENERATED_NAME.test(fileName)) return '';
  const words = fileName
    .replace(/\.[^.]+$/, '')
    .replace(/[_-]+/g, ' ')
    .trim();
  return capitalizeText(words);
}
