/** The screen stays awake while any tag is active. */
export type KeepAwake = {
  activate: (tag: string) => void;
  deactivate: (tag: string) => void;
};
