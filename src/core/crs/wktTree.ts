/** One `KEYWORD[…]` of well-known text. */
export interface WktNode {
  keyword: string;
  /** Its texts, numbers and bare words, in order. */
  values: string[];
  children: WktNode[];
}

const MAX_WKT_LENGTH = 65_536;
const TOKEN = /"((?:[^"]|"")*)"|([^\s,"()[\]]+)(\s*[[(])?|[\])]/g;

/** The first whole node of the text, or null. WKT 1, WKT 2 and Esri's dialect share this syntax. */
export function parseWkt(text: string): WktNode | null {
  const open: WktNode[] = [];
  for (const [, quoted, word, bracket] of text.slice(0, MAX_WKT_LENGTH).matchAll(TOKEN)) {
    const parent = open[open.length - 1];
    const value = quoted ?? word;
    if (word && bracket) {
      const node = { keyword: word.toUpperCase(), values: [], children: [] };
      parent?.children.push(node);
      open.push(node);
    } else if (value !== undefined) parent?.values.push(value);
    else if (open.length === 1) return parent ?? null;
    else open.pop();
  }
  return null;
}

export const childOf = (node: WktNode | undefined, keyword: RegExp): WktNode | undefined =>
  node?.children.find((child) => keyword.test(child.keyword));

/** The shallowest node with such a keyword, which may be `root` itself. */
export function findNode(root: WktNode, keyword: RegExp): WktNode | undefined {
  for (let level = [root]; level.length; level = level.flatMap((node) => node.children)) {
    const found = level.find((node) => keyword.test(node.keyword));
    if (found) return found;
  }
  return undefined;
}
