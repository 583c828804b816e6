const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** "1,250" */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 task" or "3 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "3:12" */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "640 KB", "1.2 MB" or "220 MB". */
export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return `${formatNumber(Number(megabytes.toFixed(megabytes < 10 ? 1 : 0)))} MB`;
}

/** "3.80" */
export function formatGpa(gpa: number): string {
  return gpa.toFixed(2);
}

export function clampPercent(percent: number): number {
  return Math.min(Math.max(percent, 0), 100);
}
