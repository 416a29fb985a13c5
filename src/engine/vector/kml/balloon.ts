import { decodeHTML } from 'entities';

/** What a balloon's HTML says, as text, pictures and the rows of its two-column tables. */
export interface Balloon {
  text: string;
  images: string[];
  pairs: [key: string, value: string][];
}

const HTML =
  /<\/?(a|b|i|u|p|br|hr|em|div|span|font|img|table|tr|td|th|ul|ol|li|h\d|html|body|center|strong|pre)(\s[^<>]*|\/)?>|&(nbsp|amp|lt|gt|quot|#\d+);/i;
const TOKEN =
  /<!--[^]*?(?:-->|$)|<(script|style|head)\b[^]*?(?:<\/\1>|$)|<([/!?]?)([a-z][\w:]*)\b([^<>]*)>|[^<]+|</gi;
const BREAKS = /^(p|br|hr|div|table|li|h\d|pre|blockquote)$/;
const PICTURE = /^(?!https?:).*\.(jpe?g|png)$/i;

export const isHtml = (text: string): boolean => HTML.test(text);

function address(attributes: string): string {
  const match = /\s(?:src|href)\s*=\s*(?:"([^"]*)"|'([^']*)'|(\S+))/i.exec(attributes);
  return decodeHTML(match?.[1] ?? match?.[2] ?? match?.[3] ?? '').trim();
}

const tidy = (text: string) =>
  text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();

/** ArcGIS writes a feature's attributes only as such a table. A link keeps its address. */
export function readBalloon(html: string): Balloon {
  const balloon: Balloon = { text: '', images: [], pairs: [] };
  let [cells, link]: [string[], string] = [[], ''];
  const write = (text: string) =>
    cells.length ? (cells[cells.length - 1] += text) : (balloon.text += text);

  function endRow(): void {
    const texts = cells.map(tidy);
    const [key = '', value = ''] = texts;
    if (texts.length === 2 && key && key.length <= 64 && !key.includes('\n'))
      balloon.pairs.push([key.replace(/:$/, ''), value === '<Null>' ? '' : value]);
    else balloon.text += `\n${texts.filter(Boolean).join(' · ')}\n`;
    cells = [];
  }

  for (const [token, , closing, name, attributes = ''] of html.matchAll(TOKEN)) {
    const tag = name?.toLowerCase();
    if (!tag) {
      if (token === '<' || token[0] !== '<') write(decodeHTML(token.replace(/\s+/g, ' ')));
      if (link && token.includes(link)) link = '';
    } else if (tag === 'tr' || tag === 'table') endRow();
    else if (tag === 'td' || tag === 'th') {
      if (!closing) cells.push('');
    } else if (tag === 'img') balloon.images.push(address(attributes));
    else if (tag === 'a') {
      if (closing && PICTURE.test(link)) balloon.images.push(link);
      else if (closing && /^(https?|mailto|tel):/.test(link)) write(` (${link})`);
      link = address(attributes);
    } else if (BREAKS.test(tag)) write('\n');
  }
  endRow();
  return { ...balloon, text: tidy(balloon.text) };
}
