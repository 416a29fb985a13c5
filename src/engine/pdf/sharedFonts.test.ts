import { PDF, PdfDict, PdfName } from '@libpdf/core';

import { withSharedFonts } from './sharedFonts';

async function labelled(count) {
  const pdf = PDF.create();
  const forms = Array.from({ length: count }, (_, at) => {
    const F1 = PdfDict.of({ BaseFont: PdfName.of(at % 2 ? 'Times-Roman' : 'Helvetica') });
    const Resources = PdfDict.of({ Font: PdfDict.of({ F1 }) });
    return [`Label${at}`, pdf.createStream({ Resources }, Buffer.from(`(${at}) Tj`))];
  });
  pdf.addPage().getResources().set('XObject', new PdfDict(forms));
  return PDF.load(await pdf.save());
}

test('labels come to share their fonts, and each keeps its own face and text', async () => {
  const pdf = await PDF.load(await withSharedFonts(await labelled(600), 0));
  const forms = [...pdf.getPage(0).getResources().getDict('XObject')].map(([, ref]) =>
    pdf.getObject(ref),
  );
  const fonts = forms.map((form) => form.getDict('Resources').getDict('Font').getRef('F1'));
  expect(new Set(fonts.map(String)).size).toBe(2);
  expect(pdf.getObject(fonts[7]).getName('BaseFont').value).toBe('Times-Roman');
  expect(Buffer.from(forms[7].getDecodedData()).toString()).toBe('(7) Tj');
});

test('a page with few labels is left alone', async () => {
  expect(await withSharedFonts(await labelled(5), 0)).toBeNull();
});
