const SPECIAL = /[&<>"\x00-\x1f\ud800-\udfff\ufffe\uffff]/;
const EACH_SPECIAL = new RegExp(SPECIAL, 'gu');
const ESCAPES: Partial<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

/** Text for an element or a double-quoted attribute of XML or HTML, less what XML cannot hold. */
export const escapeMarkup = (text: string): string =>
  SPECIAL.test(text) ? text.replace(EACH_SPECIAL, (special) => ESCAPES[special] ?? '') : text;

/** An element with this text, or nothing where there is no text. */
export const element = (tag: string, text: string | number | undefined): string =>
  text === undefined || text === '' ? '' : `<${tag}>${escapeMarkup(`${text}`)}</${tag}>`;
