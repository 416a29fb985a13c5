import { PDF } from '@libpdf/core';

import { UserError } from '@core/errors';
import { release } from '@engine/bytes';
import { Refused, type Bytes, type InputFile } from '@engine/job';
import { wasmPart } from '@engine/page/parts';

import { entriesOf } from './entries';
import { readPage, type Page } from './page';
import { DAMAGED_PDF, type PdfSource } from './recipe';
import { withSharedFonts } from './sharedFonts';

/** Both the parser and the renderer hold a page's share of the file in memory. */
const MAX_PDF_MB = 400;
const TAIL_BYTES = 1 << 20;

/** Readers repair a cut-off file into a map with parts silently missing, so it is refused first. */
function isCutOff(bytes: Bytes): boolean {
  const tail = new TextDecoder('latin1').decode(bytes.subarray(-TAIL_BYTES));
  const end = tail.lastIndexOf('%%EOF');
  return end < 0 || /\d \d+ obj/.test(tail.slice(end));
}

/** Reads the whole file, which a PDF's scattered objects call for, and lists its pages. */
export async function readPdf(file: InputFile, password?: string) {
  if (file.size > MAX_PDF_MB * 1e6) {
    throw new UserError(
      `This PDF is larger than the limit of ${MAX_PDF_MB} MB. Export it as a GeoTIFF or in parts.`,
    );
  }
  const [bytes, pdfium] = await Promise.all([file.read(0, file.size), wasmPart('pdfium')]);
  if (isCutOff(bytes)) {
    throw new UserError('This PDF is cut off before its end. Download or copy it again.');
  }
  const pdf = await PDF.load(bytes, { credentials: password }).catch(() => null);
  if (pdf?.isEncrypted && !pdf.isAuthenticated) {
    const message = password
      ? 'That password does not open this PDF.'
      : 'This PDF needs a password.';
    throw new Refused({ outcome: 'password', message });
  }
  if (!pdf?.getPageCount()) throw new UserError(DAMAGED_PDF);
  return {
    pages: pdf.getPages().map(({ dict }, index) => readPage(entriesOf(pdf, dict), index)),

    /** The file as the workers that draw `page` need it. No page can be read after this. */
    async sourceFor(page: Page): Promise<PdfSource> {
      const blob = new Blob([((await withSharedFonts(pdf, page.index)) as Bytes | null) ?? bytes]);
      release(bytes);
      return { pdfium, file: blob, password: password ?? '' };
    },
  };
}
