/** A document as workers open it. A Blob is shared between them, where bytes would be copied. */
export interface PdfSource {
  pdfium: WebAssembly.Module;
  file: Blob;
  password: string;
}

/** A picture as a window onto one page, drawn whole at the given size. */
export interface PdfRecipe extends PdfSource {
  pageIndex: number;
  pageWidthPx: number;
  pageHeightPx: number;
  leftPx: number;
  topPx: number;
}

export const DAMAGED_PDF = 'This PDF is damaged and cannot be read. Download or export it again.';
