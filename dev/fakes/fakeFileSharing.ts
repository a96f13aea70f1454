import type { FileSharing, PickedFile, SharedFile } from '@/services/fileSharing';

export type FakeFileSharing = FileSharing & {
  /** What the picker returns. Undefined acts as a cancelled picker. */
  fileToPick: PickedFile | undefined;
  sharedFiles: SharedFile[];
};

export function createPickedFile(name: string, text: string): PickedFile {
  return { name, byteCount: text.length, readText: () => Promise.resolve(text) };
}

export function createFakeFileSharing(): FakeFileSharing {
  const fake: FakeFileSharing = {
    fileToPick: undefined,
    sharedFiles: [],
    pickFile: () => Promise.resolve(fake.fileToPick),
    shareFile(file) {
      fake.sharedFiles.push(file);
      return Promise.resolve();
    },
    removeSharedFiles() {
      fake.sharedFiles = [];
    },
  };
  return fake;
}
