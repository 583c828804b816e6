import type { FileSharing } from '@/adapters/fileSharing';

const objectUrls: string[] = [];

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  objectUrls.push(link.href);
}

/** A download stands in for the share sheet. */
export const fileSharing: FileSharing = {
  async shareRemoteFile({ url, fileName }) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Download failed with status ${response.status}.`);
    downloadBlob(await response.blob(), fileName);
  },
  async shareTextFile({ text, fileName, mimeType }) {
    downloadBlob(new Blob([text], { type: mimeType }), fileName);
  },
  deleteSharedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
