// The generated tables are text, one `key|field|…` row a line, so loading them evaluates nothing
// and one look-up parses one row.

/** The fields of the row that holds `needle`. */
export function rowWith(table: string, needle: string): string[] | null {
  const at = table.indexOf(needle);
  if (at < 0) return null;
  return table.slice(table.lastIndexOf('\n', at) + 1, table.indexOf('\n', at + 1)).split('|');
}

export const rowOf = (table: string, key: string | number | undefined): string[] | null =>
  rowWith(table, `\n${key}|`);

export const allRows = (table: string): string[][] =>
  table
    .trim()
    .split('\n')
    .map((line) => line.split('|'));
