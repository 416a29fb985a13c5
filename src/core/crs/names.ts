/** A name with only what EPSG, GDAL and Esri spell alike: its letters and digits. */
export const nameKey = (name: string): string => name.toLowerCase().replace(/[^a-z\d+]/g, '');

/** The same for a datum or its geographic system, which Esri writes with a prefix. */
export const datumKey = (name: string): string =>
  nameKey(name.trim().replace(/^(D|GCS)_|[ _]ensemble$/gi, ''));

export const readableName = (name: string): string =>
  name
    .replace(/^(D|GCS)_/, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
