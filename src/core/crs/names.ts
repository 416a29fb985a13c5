/** Esri writes "NAD_1983" for NAD83. */
export const shortYears = (name: string): string => name.replace(/(nad|wgs).?19(?=\d\d)/gi, '$1');

/** A name with only what EPSG, GDAL and Esri spell alike: its letters and digits. */
export const nameKey = (name: string): string =>
  shortYears(name.toLowerCase()).replace(/[^a-z\d+]/g, '');

/** The same for a datum or its geographic system, which Esri writes with a prefix. */
export const datumKey = (name: string): string =>
  nameKey(name.trim().replace(/^(D|GCS)_|[ _]ensemble$/gi, ''));

export const readableName = (name: string): string =>
  name
    .replace(/^(D|GCS)_/, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
