import type { FileSharing } from '@/services/fileSharing';

/** The browser's file chooser and download, in place of the phone's picker and share sheet. */
export const browserFileDialogs: Pick<FileSharing, 'pickFile' | 'shareFile'> = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file && { name: file.name, byteCount: file.size, readText: () => file.text() });
      };
      input.click();
    }),
  shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.click();
    return Promise.resolve();
  },
};
