import { decodeHTMLStrict } from 'entities';
import { type X2jOptions, XMLParser } from 'fast-xml-parser';

import { UserError } from '@core/errors';
import { damaged, mostOf, requireWithin } from '@core/exchange/limits';

export interface XmlElement {
  /** In lower case and with no prefix. */
  tag: string;
  /** The tag in its own case. */
  spelling: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** Its own text, without outer white space. */
  text: string;
}

type Parsed = { ':@'?: Record<string, string>; '#text'?: string } & { [tag: string]: unknown };

/** The parser is quickest on pieces whose garbage dies young. */
const BATCH_CHARS = 32_000;
const BATCH_TAG = 'backsight-batch';
const END_TAG = 'backsight-end';
const NO_ATTRIBUTES = {};

const OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',

  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  cdataPropName: '#cdata',
  // Only characters are decoded, below, so no entity can grow or reach outside the file.
  processEntities: false,
  jPath: false,
  maxNestedTags: mostOf('nesting'),
};

const decode = (text: string) => (text.includes('&') ? decodeHTMLStrict(text) : text);

/** The content of an element that was not parsed: escaped text, CDATA or bare markup. */
function rawText(raw: string): string {
  if (!raw.includes('<')) return decode(raw);
  return raw
    .split(/<!\[CDATA\[([^]*?)\]\]>/)
    .map((piece, index) => (index % 2 || piece.includes('<') ? piece : decode(piece)))
    .join('');
}

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

function toElement(name: string, node: Parsed, rawTags: string[]): XmlElement {
  const children: XmlElement[] = [];
  let text = '';
  for (const inner of node[name] as Parsed[]) {
    for (const key in inner) {
      if (key === '#text') text += (rawTags.includes(name) ? rawText : decode)(inner[key]!);
      else if (key === '#cdata') text += (inner[key] as Parsed[])[0]?.['#text'] ?? '';
      else if (key !== ':@') children.push(toElement(key, inner, rawTags));
    }
  }
  const attributes = node[':@'];
  for (const key in attributes) attributes[localName(key)] = decode(attributes[key]!);
  const spelling = localName(name);
  const tag = spelling.toLowerCase();
  return { tag, spelling, attributes: attributes ?? NO_ATTRIBUTES, children, text: text.trim() };
}

/** Cuts runs of neighbouring records out of the text, and leaves a numbered mark for each. */
function cutBatches(xml: string, recordTags: string[]): { outline: string; batches: string[] } {
  const token = new RegExp(
    `<(?:(!\\[CDATA\\[|!--|!ENTITY)|(/?)(?:[\\w.-]+:)?(?:${recordTags.join('|')})(?:\\s[^<>]*|/)?>)`,
    'g',
  );
  const batches: string[] = [];
  let [outline, start, end, depth] = ['', 0, 0, 0];
  function cutAt(next: number): void {
    if (end > start) outline += `<${BATCH_TAG} n="${batches.push(xml.slice(start, end)) - 1}"/>`;
    outline += xml.slice(end, next);
    start = end = next;
  }
  for (let match; (match = token.exec(xml));) {
    const [whole, special, closing] = match;
    if (special === '!ENTITY')
      throw new UserError('This file declares XML entities, which Backsight does not read.');
    if (special) {
      token.lastIndex = xml.indexOf(special === '!--' ? '-->' : ']]>', token.lastIndex) + 1;
      if (!token.lastIndex) throw damaged('This file');
      continue;
    }
    if (!depth && (end - start > BATCH_CHARS || /\S/.test(xml.slice(end, match.index))))
      cutAt(match.index);
    depth += closing ? -1 : whole.endsWith('/>') ? 0 : 1;
    if (!depth) end = token.lastIndex;
  }
  cutAt(xml.length);
  return { outline, batches };
}

interface XmlKind {
  /** The elements of which a file may have very many. */
  recordTags: string[];
  /** Elements that hold long text or loose HTML, and are taken as they stand. */
  rawTags: string[];
}

/** A document whose records are parsed a batch at a time, as `eachChild` comes to them. */
export function openXml(xml: string, kind: XmlKind, progress: (fraction: number) => void) {
  const parser = new XMLParser({
    ...OPTIONS,
    // The parser is slow at this, and needs it only to know raw tags that have a prefix.
    removeNSPrefix: rootName(xml).includes(':'),
    stopNodes: kind.rawTags.map((tag) => `..${tag}`),
  });
  const { outline, batches } = cutBatches(xml, kind.recordTags);

  function parse(text: string): XmlElement {
    try {
      const top = toElement('top', { top: parser.parse(`${text}<${END_TAG}/>`) }, kind.rawTags);
      // The parser accepts elements that never close, and the mark then lies inside one.
      if (top.children.pop()?.tag === END_TAG) return top;
    } catch (error) {
      if (/nested/.test(String(error))) requireWithin('nesting', Infinity);
    }
    throw damaged('This file', 'an XML element is not closed');
  }

  return {
    top: parse(outline),
    eachChild(parent: XmlElement, visit: (child: XmlElement) => void): void {
      for (const element of parent.children) {
        if (element.tag !== BATCH_TAG) {
          visit(element);
          continue;
        }
        const index = Number(element.attributes.n);
        parse(batches[index] ?? '').children.forEach(visit);
        batches[index] = '';
        progress(index / batches.length);
      }
    },
  };
}

function rootName(xml: string): string {
  const head = xml.slice(0, 100_000).replace(/<!--[^]*?(-->|$)/g, '');
  const name = /<([\w.:-]+)[\s/>]/.exec(head)?.[1];
  if (!name) throw damaged('This file');
  return name;
}

export const rootTag = (xml: string): string => localName(rootName(xml)).toLowerCase();

export function child(element: XmlElement | undefined, tag: string): XmlElement | undefined {
  return element?.children.find((each) => each.tag === tag);
}

export const childText = (element: XmlElement | undefined, tag: string): string =>
  child(element, tag)?.text ?? '';

export function descendants(element: XmlElement, tag: string, found: XmlElement[] = []) {
  for (const each of element.children) {
    if (each.tag === tag) found.push(each);
    descendants(each, tag, found);
  }
  return found;
}
