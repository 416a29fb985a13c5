import { isFileUri } from '@core/files/uris';

/** A file from "Open with" is no route. The import takes it up, and the Library shows its progress. */
export const redirectSystemPath = ({ path }: { path: string }): string =>
  isFileUri(path) ? '/' : path;
