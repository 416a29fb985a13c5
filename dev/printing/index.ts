import type { Printing } from '@platform/printing';

const FRAME_ID = 'printed';

/** A page cannot make a PDF by itself, so the browser's print dialog saves it. */
export const browserPrinting = (): Printing => ({
  printer: {
    async toPdf(srcdoc) {
      document.getElementById(FRAME_ID)?.remove();
      const frame = Object.assign(document.createElement('iframe'), {
        id: FRAME_ID,
        hidden: true,
        srcdoc,
      });
      frame.onload = () => frame.contentWindow?.print();
      document.body.append(frame);
      return false;
    },
  },
});
