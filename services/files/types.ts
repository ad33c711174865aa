export type FileLabel = { name: string; mimeType: string };

export type PickedFile = {
  size: number;
  /** Up to `length` bytes from `offset`. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** All of it, for small files. */
  bytes(): Promise<Uint8Array>;
  /** Deletes any copy that was made, and never the user's own file. */
  release(): void;
};

/** Sharing resolves when the sheet closes, also if the user cancelled: never say "saved". */
export type Files = {
  /** Takes over the temporary file at `uri`, and shares it (a download in a browser) as `name`. */
  shareFile(file: FileLabel & { uri: string }): Promise<void>;
  /** Writes the file piece by piece, never holding it whole, and then shares it. */
  shareWrittenFile(
    file: FileLabel,
    write: (append: (piece: string) => Promise<void>) => Promise<void>,
  ): Promise<void>;
  /** Undefined if the user cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
  /** A file that another app shared with this one. */
  sharedFile(uri: string): Promise<PickedFile>;
  /** Removes every temporary file, ours and the libraries'. */
  clearCache(): Promise<void>;
};
