import type { FileStore } from '@/services/fileStore';

export type FakeFileStore = FileStore & { files: Map<string, string> };

export function createFakeFileStore(files = new Map<string, string>()): FakeFileStore {
  return {
    files,
    readFile: name => files.get(name),
    writeFile: (name, text) => files.set(name, text),
    listFileNames: () => [...files.keys()],
    removeAllFiles: () => files.clear(),
  };
}
