/** Text files in one private directory. Every function throws when the file system fails. */
export type FileStore = {
  readFile: (name: string) => string | undefined;
  /** Never leaves a partly written file under `name`. */
  writeFile: (name: string, text: string) => void;
  listFileNames: () => string[];
  removeAllFiles: () => void;
};
