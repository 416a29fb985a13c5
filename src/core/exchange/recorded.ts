/**
 * What the app records of a feature, by the column names under which every format writes it and
 * reads it back. Each fits a shapefile's ten bytes.
 */
export const RECORDED = [
  { key: 'accuracy_m', member: 'accuracyM', type: 'number' },
  { key: 'avg_fixes', member: 'averagedFixes', type: 'number' },
  { key: 'gps_source', member: 'positionSource', type: 'text' },
  { key: 'gps_fix', member: 'fixQuality', type: 'number' },
  { key: 'created_at', member: 'createdAt', type: 'time' },
  { key: 'updated_at', member: 'updatedAt', type: 'time' },
] as const;

/** The column that lists a feature's photos by their paths in the same zip. */
export const PHOTOS_KEY = 'photos';
export const PHOTO_SEPARATOR = ' | ';

/** In KML, the note itself wherever the description had to be made into a balloon's HTML. */
export const KML_NOTE_KEY = 'backsight_note';
/** In a KML folder, the layer's schema as JSON, since KML has no pick lists or dates. */
export const KML_SCHEMA_KEY = 'backsight_schema';

/** Text that a spreadsheet would run. It is written behind an apostrophe, which import removes. */
export const FORMULA = /^'*\s*(?![+-]?[\d.,]+$)[=+\-@＝＋－＠]/;
