import { UserError } from '@core/errors';

/** With thousands grouped, the same in every locale. */
export function formatNumber(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  const grouped = digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  return value < 0 && Number(digits) > 0 ? `-${grouped}` : grouped;
}

export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** The dashes that keyboards and word processors put in place of a minus sign. */
export const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;

const PLAIN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const EITHER_WAY = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const GROUPED = /^[+-]?[1-9]\d{0,2}([\s'’,.])\d{3}(\1\d{3})*((?!\1)[.,]\d*)?$/;

/** A number with either decimal mark and any grouping. Null for "1,234", which reads both ways. */
export function readNumber(typed: string): number | null {
  const text = typed.trim().replace(MINUS_SIGNS, '-');
  if (EITHER_WAY.test(text)) return null;
  const groupMark = PLAIN.test(text) ? undefined : GROUPED.exec(text)?.[1];
  const plain = (groupMark ? text.replaceAll(groupMark, '') : text).replace(',', '.');
  return PLAIN.test(plain) && Number.isFinite(Number(plain)) ? Number(plain) : null;
}

export function requireNumber(typed: string): number {
  const value = readNumber(typed);
  if (value !== null) return value;
  const text = typed.trim().replace(MINUS_SIGNS, '-');
  if (!EITHER_WAY.test(text)) throw new UserError('Type a number, such as 12.5.');
  const [whole, decimal] = [text.replace(',', ''), text.replace(',', '.')];
  throw new UserError(`“${text}” could be ${whole} or ${decimal}. Type ${whole} or ${text}0.`);
}
