/**
 * Where photos are kept off the phone. The app's sends files to our functions, and theirs keeps
 * the bytes. A backup's other bulky parts, such as a track's points, are kept the same way.
 */
export interface PhotoStore<File> {
  /** Putting the same photo again changes nothing. */
  put(photoId: string, file: File): Promise<void>;
  /** Null for one that is not there. */
  get(photoId: string): Promise<File | null>;
  remove(photoId: string): Promise<void>;
}
