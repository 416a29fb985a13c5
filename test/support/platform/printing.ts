import type { FileStore } from '@platform/files';
import type { Printing } from '@platform/printing';

/** Its "PDF" is the HTML that it was given. */
export const testPrinting = (files: FileStore): Printing => ({
  printer: { toPdf: (html, _paper, path) => files.write(path, html).then(() => true) },
});
