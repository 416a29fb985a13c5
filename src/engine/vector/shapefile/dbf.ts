import { decode, encodingExists } from '@vscode/iconv-lite-umd';

import { viewOf } from '@core/exchange/bytes';

import type { Cell, Column } from '../harvest';
import { decodeText, toNumber } from '../text';

/** The language bytes that stand for each code page, in a table that has no .cpg. */
const LANGUAGES: Record<string, number[]> = {
  437: [0x01, 0x09, 0x0b, 0x0d, 0x0f, 0x11, 0x15, 0x18, 0x19, 0x1b],
  737: [0x6a],
  850: [0x02, 0x0a, 0x0e, 0x10, 0x12, 0x14, 0x16, 0x1a, 0x1d, 0x25, 0x37],
  852: [0x1f, 0x22, 0x23, 0x40, 0x64],
  857: [0x6b],
  860: [0x24],
  861: [0x67],
  863: [0x1c, 0x6c],
  865: [0x08, 0x17, 0x66],
  866: [0x26, 0x65],
  874: [0x50, 0x7c],
  932: [0x13, 0x7b],
  936: [0x4d, 0x7a],
  949: [0x4e, 0x79],
  950: [0x4f, 0x78],
  1250: [0xc8],
  1251: [0xc9],
  1253: [0xcb],
  1254: [0xca],
  1255: [0x7d],
  1256: [0x7e],
  1257: [0xcc],
};

/** Beside the usual names, Esri writes "ANSI 1250" and "88591". */
function decoderFor(codePage = ''): (bytes: Uint8Array) => string {
  const [, iso, page = ''] = /8859\D?(\d+)|(\d{3,})/.exec(codePage) ?? [];
  const encoding = [codePage, iso ? `iso-8859-${iso}` : `cp${page}`].find(encodingExists);
  return encoding && !/utf-?8/i.test(encoding) ? (bytes) => decode(bytes, encoding) : decodeText;
}

function numberCell(text: string): Cell {
  const value = toNumber(text);
  if (/^-?\d{16,}$/.test(text) && String(value) !== text) return text;
  return Number.isFinite(value) ? value : undefined;
}

const READERS: Partial<Record<string, [Column['type'], (text: string) => Cell]>> = {
  N: ['number', numberCell],
  F: ['number', numberCell],
  D: [
    'date',
    (text) => (/^0+$/.test(text) ? undefined : text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')),
  ],
  L: ['text', (text) => (text === '?' ? undefined : String(/[ty]/i.test(text)))],
};

export function openDbf(bytes: Uint8Array, codePage: string | undefined) {
  const view = viewOf(bytes);
  const count = view.getUint32(4, true);
  const [headerBytes, recordBytes] = [view.getUint16(8, true), view.getUint16(10, true)];
  if (headerBytes + count * Math.max(recordBytes, 1) > bytes.length + 1)
    throw new RangeError('short .dbf');
  const [languagePage] =
    Object.entries(LANGUAGES).find(([, ids]) => ids.includes(view.getUint8(29))) ?? [];
  const toText = decoderFor(codePage ?? languagePage);
  // Slices of one string are far quicker than a decoder's call for each plain ASCII value.
  const ascii = new TextDecoder('latin1').decode(bytes);

  function textAt(start: number, width: number): string {
    let end = start + width;
    while (end > start && bytes[end - 1]! <= 0x20) end--;
    const text = ascii.slice(start, end);
    if (!/[^ -~]/.test(text)) return text.trimStart();
    const zero = text.indexOf('\0');
    return toText(bytes.subarray(start, zero < 0 ? end : start + zero)).trim();
  }

  const fields: { column: Column; offset: number; width: number; read(text: string): Cell }[] = [];
  for (let at = 32, offset = 1; at + 32 <= headerBytes && bytes[at] !== 0x0d; at += 32) {
    const [type, read] = READERS[ascii.charAt(at + 11)] ?? ['text', String];
    const width = view.getUint8(at + 16);
    fields.push({ column: { key: textAt(at, 11), type, listed: true }, offset, width, read });
    offset += width;
  }

  return {
    count,
    columns: fields.map(({ column }) => column),
    /** Null for a record that is marked as deleted. */
    cellsAt(index: number): Cell[] | null {
      const start = headerBytes + index * recordBytes;
      if (index >= count) return [];
      if (ascii[start] === '*') return null;
      return fields.map(({ offset, width, read }) => {
        const text = textAt(start + offset, width);
        return text ? read(text) : undefined;
      });
    },
  };
}
