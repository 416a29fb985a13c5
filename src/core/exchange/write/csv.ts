import type { Position } from 'geojson';

import type { AttributeValue, Geometry } from '@core/model/feature';

import { hasHeights, partsOf } from '../parts';
import { FORMULA } from '../recorded';
import { type Bundle, fileNameOf, flatLayers, type Output } from './bundle';
import { columnsOf } from './columns';

const EXCEL_CELL_CHARS = 32_767;

type Nested = Position | Nested[];

function toWkt(geometry: Geometry): string {
  const raised = hasHeights(partsOf(geometry));
  const spell = (nested: Nested): string =>
    typeof nested[0] === 'number'
      ? `${nested[0]} ${nested[1]}${raised ? ` ${nested[2] ?? 0}` : ''}`
      : `(${(nested as Nested[]).map(spell).join(',')})`;
  const { type, coordinates } = geometry;
  return `${type.toUpperCase()}${raised ? ' Z' : ''} ${spell(type === 'Point' ? [coordinates] : coordinates)}`;
}

/** Semicolons and tabs are quoted too, because Excel splits at them in many countries. */
function cell(value: AttributeValue | undefined): string | number {
  if (typeof value !== 'string') return value ?? '';
  const text = FORMULA.test(value) ? `'${value}` : value;
  return /[",;|\t\n\r]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** One table, with a column for the layer where there are several. */
export async function writeCsv(bundle: Bundle, output: Output): Promise<void> {
  const layers = flatLayers(bundle);
  const hasPoints = layers.some(({ geometryType }) => geometryType === 'point');
  const trailing = [
    ...(hasPoints ? ['latitude', 'longitude'] : []),
    ...(layers.length > 1 ? ['layer'] : []),
  ];
  const columns = await columnsOf(layers, output, { ...bundle, reserved: ['WKT', ...trailing] });

  await output.file(`${fileNameOf(bundle.name)}.csv`);
  // Without the mark, Excel reads UTF-8 as its own code page.
  output.write(
    `\ufeff${['WKT', ...columns.map(({ key }) => key), ...trailing].map(cell).join()}\r\n`,
  );
  for (const layer of layers) {
    const end = layers.length > 1 ? `,${cell(layer.name)}\r\n` : '\r\n';
    await output.each(layer.features, (feature) => {
      const { geometry } = feature;
      const wkt = toWkt(geometry);
      if (wkt.length > EXCEL_CELL_CHARS)
        output.warn(
          'Some outlines are too long for a cell in Excel. A desktop GIS reads them whole.',
        );
      let row = `"${wkt}"`;
      for (const { read } of columns) row += `,${cell(read(feature))}`;
      if (hasPoints)
        row +=
          geometry.type === 'Point'
            ? `,${geometry.coordinates[1]},${geometry.coordinates[0]}`
            : ',,';
      output.write(row + end);
    });
  }
}
