export interface Paper {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface Printing {
  printer: {
    /**
     * Lays out a page that needs nothing from outside, and puts the PDF at a path of the file
     * store. False where the system's own print dialog has taken the document over instead.
     */
    toPdf(html: string, paper: Paper, path: string): Promise<boolean>;
  };
}
