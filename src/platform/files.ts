/**
 * The app's private files. Paths are relative, with forward slashes, because iOS moves the
 * container at each update. Writing makes the folders on the way. Paths under `tmp/` are scratch
 * space that is emptied at each launch.
 */
export interface FileStore {
  /** An address that images, the map view and the share sheet can open. Never store it. */
  uri(path: string): string;
  /** Bytes in a file, or in all files under a folder; null where there is neither. */
  size(path: string): Promise<number | null>;
  /** Fewer bytes come back at the end of the file. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  readBase64(path: string, offset: number, length: number): Promise<string>;
  /** Replaces the file. Text is written as UTF-8. */
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Adds to the end of the file, making it if need be. */
  append(path: string, content: Uint8Array | string): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
  /** Overwrites bytes inside an existing file, such as a header that is known only at the end. */
  patch(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Brings in a file from a picker, the camera or another app. */
  copyIn(uri: string, path: string): Promise<void>;
  /** Moves a file to a path that must be free. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder; a missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names directly inside a folder; none for a missing one. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
}

export const SCRATCH = 'tmp';
