/** Storage refused a write or a deletion. A transaction that fails changes nothing. */
export class StorageWriteError extends Error {
  constructor(keys: readonly string[], cause: unknown) {
    super(`Writing ${keys.length} key(s) failed, starting with "${keys[0]}"`, { cause });
    this.name = 'StorageWriteError';
  }
}

/** The data was written by a later version of the app. */
export class NewerFormatError extends Error {
  constructor(formatVersion: number, supportedVersion: number) {
    super(`formatVersion must be at most ${supportedVersion}, received ${formatVersion}`);
    this.name = 'NewerFormatError';
  }
}

/** For a write that is repeated later, so that its failure needs no message. */
export function ignoreStorageWriteError(write: () => void): void {
  try {
    write();
  } catch (error) {
    if (!(error instanceof StorageWriteError)) {
      throw error;
    }
  }
}
