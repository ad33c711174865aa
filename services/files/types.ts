export type FileLabel = { name: string; mimeType: string };

export type PickedFile = {
  size: number;
  /** Up to `length` bytes from `offset`. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Frees the picker's copy. */
  release(): void;
};

/** Sharing resolves when the sheet closes, also if the user cancelled: never say "saved". */
export type Files = {
  /** Opens the share sheet (a download in a browser) with the file at `uri`, under `name`. */
  shareFile(file: FileLabel & { uri: string }): Promise<void>;
  /** Writes the file piece by piece, never holding it whole, and then shares it. */
  shareWrittenFile(
    file: FileLabel,
    write: (append: (piece: string) => Promise<void>) => Promise<void>,
  ): Promise<void>;
  /** Undefined if the user cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Removes the copies made for sharing. */
  clearSharedFiles(): Promise<void>;
};
