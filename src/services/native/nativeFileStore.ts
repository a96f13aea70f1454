import { File, type Directory } from 'expo-file-system';
import type { FileStore } from '@/services/fileStore';

const TEMPORARY_FILE_NAME = 'incomplete.tmp';

export function createNativeFileStore(directory: Directory): FileStore {
  return {
    readFile(name) {
      const file = new File(directory, name);
      return file.exists ? file.textSync() : undefined;
    },
    writeFile(name, text) {
      directory.create({ idempotent: true });
      const file = new File(directory, TEMPORARY_FILE_NAME);
      file.write(text);
      file.moveSync(new File(directory, name), { overwrite: true });
    },
    listFileNames: () =>
      (directory.exists ? directory.list() : [])
        .map(entry => entry.name)
        .filter(name => name !== TEMPORARY_FILE_NAME),
    removeAllFiles() {
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
