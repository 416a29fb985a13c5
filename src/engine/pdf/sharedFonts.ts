import { PdfDict, PdfName, type PDF, type PdfRef } from '@libpdf/core';

const MANY_FORMS = 500;
const SAMPLE_STEP = 100;

/**
 * GDAL gives every label a form with its own copy of the font's dictionary, and PDFium opens the
 * font anew for each, which is half its time on such a page. This gives the file with the copies
 * merged, or null where there is nothing to gain.
 */
export async function withSharedFonts(pdf: PDF, pageIndex: number): Promise<Uint8Array | null> {
  const follow = (ref: PdfRef) => pdf.getObject(ref);
  const resources = (owner: unknown, kind: string) =>
    owner instanceof PdfDict
      ? owner.getDict('Resources', follow)?.getDict(kind, follow)
      : undefined;
  const forms = resources(pdf.getPage(pageIndex)?.dict, 'XObject');
  if (!forms || forms.size < MANY_FORMS || pdf.isEncrypted || pdf.canSaveIncrementally())
    return null;

  /** Fonts written in place and made of names alone, so that equal text means an equal font. */
  function copiesIn(form: PdfName) {
    const fonts = resources(forms?.get(form, follow), 'Font') ?? new PdfDict();
    return [...fonts].flatMap(([name, font]) => {
      if (!(font instanceof PdfDict)) return [];
      const words = [...font].flat();
      return words.every((word) => word instanceof PdfName)
        ? { fonts, name, font, text: words.map(({ value }) => value).join('/') }
        : [];
    });
  }

  const names = [...forms.keys()];
  // A layer's labels stand together, so only the forms around a sampled label are worth parsing.
  const isLabel = names
    .filter((_, at) => at % SAMPLE_STEP === 0)
    .map((form) => copiesIn(form).length > 0);
  const nearLabels = names.filter(
    (_, at) => isLabel[Math.floor(at / SAMPLE_STEP)] || isLabel[Math.ceil(at / SAMPLE_STEP)],
  );
  if (nearLabels.length < MANY_FORMS) return null;
  const shared = new Map<string, PdfRef>();
  for (const { fonts, name, font, text } of nearLabels.flatMap(copiesIn)) {
    const ref = shared.get(text) ?? pdf.register(font.clone());
    shared.set(text, ref);
    fonts.set(name, ref);
  }
  return pdf.save({ incremental: true });
}
