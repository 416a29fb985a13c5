import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** Holds every range of the label font. A new font takes a new folder. */
export const GLYPHS_FOLDER = 'glyphs';
export const LABEL_FONT = 'NotoSans1';
/** On a phone, any list that starts with text is taken for an expression. */
export const LABEL_FONTS: ExpressionSpecification = ['literal', [LABEL_FONT]];

export const glyphsUrl = (folderUri: string): string => `${folderUri}/{fontstack}/{range}.pbf`;

const LONGEST_LABEL = 40;

/** One short line. The font ends at U+FFFF, and a range that is not there would blank a whole tile. */
export function labelText(text: string): string {
  const line = text
    .slice(0, 2 * LONGEST_LABEL)
    .replace(/[\s\ud800-\udfff]+/g, ' ')
    .trim();
  return line.length > LONGEST_LABEL ? `${line.slice(0, LONGEST_LABEL - 1)}…` : line;
}
