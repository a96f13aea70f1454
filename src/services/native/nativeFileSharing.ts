import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '@/services/fileSharing';
import { createNativeFileStore } from './nativeFileStore';

export function createNativeFileSharing(): FileSharing {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  const exportFiles = createNativeFileStore(exportDirectory);
  return {
    async pickFile() {
      // Android's providers disagree on the MIME type of a CSV file, so the content decides.
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      return file
        ? { name: file.name, byteCount: file.size, readText: () => file.text() }
        : undefined;
    },
    async shareFile({ name, mimeType, text }) {
      exportFiles.removeAllFiles();
      exportFiles.writeFile(name, text);
      await shareAsync(new File(exportDirectory, name).uri, { mimeType });
    },
    removeSharedFiles: exportFiles.removeAllFiles,
  };
}
