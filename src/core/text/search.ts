/** Text as it is compared in searches and sorts: lower case, with no accents. */
export const searchSpelling = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A test for texts that hold every word of the query, in any order. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = searchSpelling(query).split(/\s+/).filter(Boolean);
  if (!words.length) return () => true;
  return (text) => {
    const folded = searchSpelling(text);
    return words.every((word) => folded.includes(word));
  };
}

/** Compared with `<`, these put "Block 2" before "Block 10". Hermes' collator is far slower. */
export const naturalKey = (text: string): string =>
  searchSpelling(text).replace(/\d+/g, (digits) => digits.padStart(16, '0'));
