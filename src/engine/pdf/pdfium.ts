import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { UserError } from '@core/errors';

import { blobReader } from './blobReader';
import { DAMAGED_PDF, type PdfRecipe } from './recipe';

export interface LoadedPage {
  library: WrappedPdfiumModule;
  page: number;
  /** PDFium's memory as it is now; a view taken earlier is void once it has grown. */
  heap(): Uint8Array;
}

/** Starts PDFium in this worker and parses one page, reading only what that needs from the Blob. */
export async function loadPage({
  pdfium,
  file,
  password,
  pageIndex,
}: PdfRecipe): Promise<LoadedPage> {
  let memory: WebAssembly.Memory;
  const library = await init({
    instantiateWasm(
      imports: WebAssembly.Imports,
      receive: (instance: WebAssembly.Instance) => void,
    ) {
      const instance = new WebAssembly.Instance(pdfium, imports);
      memory = instance.exports.memory as WebAssembly.Memory;
      receive(instance);
      return instance.exports;
    },
  });
  const heap = () => new Uint8Array(memory.buffer);
  library.PDFiumExt_Init();

  const read = blobReader(file);
  const readBlock = library.pdfium.addFunction(
    (_: number, from: number, to: number, size: number) => {
      read(from, heap().subarray(to, to + size));
      return 1;
    },
    'iiiii',
  );
  const fileAccess = Uint32Array.of(file.size, readBlock, 0);
  const address = library.pdfium.wasmExports.malloc(fileAccess.byteLength);
  heap().set(new Uint8Array(fileAccess.buffer), address);

  const pdf = library.FPDF_LoadCustomDocument(address, password);
  const page = pdf && library.FPDF_LoadPage(pdf, pageIndex);
  if (!page) throw new UserError(DAMAGED_PDF);
  return { library, page, heap };
}
