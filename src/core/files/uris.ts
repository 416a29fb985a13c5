/** Whether a link that opened the app is a file from "Open with", and not a route. */
export const isFileUri = (uri: string): boolean => /^(file|content):/i.test(uri);

/** Android's providers often give only a number, which makes no name. */
export function fileNameOfUri(uri: string): string {
  const path = uri.replace(/[?#].*/, '').replace(/[+&]/g, encodeURIComponent);
  // Unlike decodeURIComponent, this leaves a stray percent sign alone.
  const name = new URLSearchParams(`path=${path}`).get('path')?.split(/[/:]/).pop() ?? '';
  return /^\d*$/.test(name) ? 'Shared file' : name;
}
