import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js';
import isUtf8 from 'isutf8';

/** Unicode as it is, and anything else in the stated code page or Excel's Western one. */
export const decodeText = (bytes: Uint8Array, stated = ''): string =>
  legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : (normalizeEncoding(stated) ?? 'windows-1252'));

/** NaN for empty text, where `Number` gives a zero that would be taken for a place. */
export const toNumber = (text: string | undefined): number => {
  if (!text?.trim()) return NaN;
  const value = Number(text);
  return Number.isNaN(value) ? Number(text.replace(',', '.')) : value;
};

/** An ISO 8601 time. One with no zone is UTC, as GPX prescribes, wherever the phone is. */
export function toTime(text: string): number | undefined {
  if (!/^\d{4}-\d\d/.test(text)) return undefined;
  const iso = text.replace(' ', 'T');
  const time = Date.parse(/T[\d:.]+$/.test(iso) ? `${iso}Z` : iso);
  return Number.isNaN(time) ? undefined : time;
}
