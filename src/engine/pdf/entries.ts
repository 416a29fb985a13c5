import { PdfArray, PdfDict, PdfName, PdfNumber, PdfRef, PdfString, type PDF } from '@libpdf/core';

type Value = ReturnType<PDF['getObject']> | undefined;

/** A PDF dictionary with references followed. An entry of the wrong type reads as missing. */
export interface Entries {
  text(key: string): string;
  number(key: string): number | undefined;
  numbers(key: string): number[];
  /** An array of arrays of numbers. */
  rows(key: string): number[][];
  dict(key: string): Entries | undefined;
  /** An array of dictionaries, or one that stands alone. */
  dicts(key: string): Entries[];
}

function textOf(value: Value): string {
  if (value instanceof PdfName) return value.value;
  if (!(value instanceof PdfString)) return '';
  // ArcMap writes little-endian UTF-16, which PDF does not provide for.
  const littleEndian = value.bytes[0] === 0xff && value.bytes[1] === 0xfe;
  const text = littleEndian ? new TextDecoder('utf-16le').decode(value.bytes) : value.asString();
  return text.replaceAll('\0', '').trim();
}

/** The OGC encoding keeps numbers in strings for their precision, and angles as "96 0 0.0W". */
function numberOf(value: Value): number {
  if (value instanceof PdfNumber) return value.value;
  const text = textOf(value);
  if (!/\d\s*[NSEW]$/.test(text)) return parseFloat(text);
  const [degrees = NaN, minutes = 0, seconds = 0] = text.match(/[\d.]+/g)?.map(Number) ?? [];
  return (degrees + minutes / 60 + seconds / 3600) * (/[SW]$/.test(text) ? -1 : 1);
}

export function entriesOf(pdf: PDF, dict: PdfDict): Entries {
  const follow = (value: Value) => (value instanceof PdfRef ? pdf.getObject(value) : value);
  const get = (key: string) => follow(dict.get(key));
  const items = (value: Value) => (value instanceof PdfArray ? [...value].map(follow) : [value]);
  const numbersOf = (value: Value) => {
    const numbers = items(value).map(numberOf);
    return numbers.every(Number.isFinite) ? numbers : [];
  };
  const dicts = (key: string) =>
    items(get(key)).flatMap((item) => (item instanceof PdfDict ? entriesOf(pdf, item) : []));
  return {
    text: (key) => textOf(get(key)),
    number: (key) => numbersOf(get(key))[0],
    numbers: (key) => numbersOf(get(key)),
    rows: (key) => items(get(key)).map(numbersOf),
    dict: (key) => dicts(key)[0],
    dicts,
  };
}
