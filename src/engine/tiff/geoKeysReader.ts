/** Typed access to GeoKeys, by their names without the "GeoKey" ending. */
export interface GeoKeys {
  number(name: string): number | undefined;
  numbers(name: string): number[];
  text(name: string): string;
}

export function readGeoKeys(raw: object): GeoKeys {
  const valueOf = (name: string) => (raw as Record<string, unknown>)[`${name}GeoKey`];
  const numbers = (name: string) => {
    const value = valueOf(name);
    if (typeof value === 'number') return [value];
    return value && typeof value === 'object' ? Array.from(value as ArrayLike<number>) : [];
  };
  return {
    numbers,
    number: (name) => numbers(name)[0],
    text: (name) => String(valueOf(name) ?? ''),
  };
}
