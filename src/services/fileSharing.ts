export type PickedFile = { name: string; byteCount: number; readText: () => Promise<string> };
export type SharedFile = { name: string; mimeType: string; text: string };

/** Files that enter and leave the app through the system's picker and share sheet. */
export type FileSharing = {
  /** Resolves with undefined when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  /** Also resolves when the user cancels, so it does not prove that the file was saved. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Removes the copies that `shareFile` made. */
  removeSharedFiles: () => void;
};
