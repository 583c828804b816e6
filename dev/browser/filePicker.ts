import type { FilePicker, PickedFile } from '@/adapters/filePicker';

function describeFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

export const filePicker: FilePicker = {
  pickFile: (mimeTypes) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = mimeTypes.join(',');
      input.onchange = () => resolve(input.files?.[0] ? describeFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  uploadOptions: {},
  async createFormPart({ uri, name, mimeType }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type: mimeType });
  },
};
