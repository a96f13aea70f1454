import { FileRefusedError } from '@/domain/fileProblem';
import type { PickedFile } from '@/services/fileSharing';

export const MAX_CSV_MB = 50;
/** A backup takes about four times the bytes of the same sets in a CSV file. */
export const MAX_BACKUP_MB = 250;

const BYTES_PER_MB = 1024 * 1024;
const ZIP_SIGNATURE = 'PK\u0003\u0004';

/** Returns the UTF-8 text of `file`. Throws `FileRefusedError`, before reading one that is too large. */
export async function readPickedFile(file: PickedFile, limitMb: number): Promise<string> {
  if (file.byteCount > limitMb * BYTES_PER_MB) {
    throw new FileRefusedError({ kind: 'tooLarge', limitMb });
  }
  const text = await file.readText().catch(() => {
    throw new FileRefusedError({ kind: 'unreadable' });
  });
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new FileRefusedError({ kind: 'spreadsheet' });
  }
  // A decoder replaces invalid bytes with U+FFFD, and reads UTF-16 as text full of U+0000.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new FileRefusedError({ kind: 'encoding' });
  }
  const content = text.replace(/^\uFEFF+/, '');
  if (content.trim() === '') {
    throw new FileRefusedError({ kind: 'empty' });
  }
  return content;
}
