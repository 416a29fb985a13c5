import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';

import { viewOf } from '@core/exchange/bytes';

import type { Cell, Column } from '../harvest';
import { decodeText, toNumber } from '../text';

/** Code pages by the language byte of a table that has no .cpg. */
const LANGUAGE_PAGES: Record<number, number> = {
  0x13: 932,
  0x26: 866,
  0x4d: 936,
  0x4e: 949,
  0x4f: 950,
  0x50: 874,
  0x65: 866,
  0x78: 950,
  0x79: 949,
  0x7a: 936,
  0x7b: 932,
  0x7c: 874,
  0x7d: 1255,
  0x7e: 1256,
  0xc8: 1250,
  0xc9: 1251,
  0xca: 1254,
  0xcb: 1253,
  0xcc: 1257,
};
const PAGE_LABELS: Record<string, string> = {
  866: 'ibm866',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  65001: 'utf-8',
};

/** Esri writes "ANSI 1250", "1252" or "88591" where the web has other names. */
function encodingOf(codePage: string): string | null {
  const [, iso, page = ''] = /8859\D?(\d+)|(\d+)/.exec(codePage) ?? [];
  const label = iso ? `iso-8859-${iso}` : (PAGE_LABELS[page] ?? `windows-${page}`);
  return normalizeEncoding(codePage) ?? normalizeEncoding(label);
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
  const encoding = encodingOf(codePage ?? String(LANGUAGE_PAGES[view.getUint8(29)]));
  const decoder = encoding ? new TextDecoder(encoding) : { decode: decodeText };
  // Slices of one string are far quicker than a decoder's call for each plain ASCII value.
  const ascii = new TextDecoder('latin1').decode(bytes);

  function textAt(start: number, width: number): string {
    let end = start + width;
    while (end > start && bytes[end - 1]! <= 0x20) end--;
    const text = ascii.slice(start, end);
    if (!/[^ -~]/.test(text)) return text.trimStart();
    const zero = text.indexOf('\0');
    return decoder.decode(bytes.subarray(start, zero < 0 ? end : start + zero)).trim();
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
