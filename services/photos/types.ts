/** Where JPEG photos are kept, by file name. */
export interface PhotoFolder {
  write(name: string, base64: string): Promise<void>;
  /** Undefined when the file is missing. */
  readBase64(name: string): Promise<string | undefined>;
  /** An address that an image view can show; undefined when the file is missing. */
  uriOf(name: string): Promise<string | undefined>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}
