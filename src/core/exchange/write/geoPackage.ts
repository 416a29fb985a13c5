import type { AttributeValue, Geometry } from '@core/model/feature';

import { hasHeights, partsOf } from '../parts';
import { uniqueNames } from '../uniqueNames';
import { type Bundle, type ExportFeature, flatLayers, type Output } from './bundle';
import { columnsOf, type ColumnType } from './columns';

export interface PackageTable {
  name: string;
  geometryType: Geometry['type'];
  hasHeights: boolean;
  columns: { key: string; type: ColumnType }[];
}

/** A table, or one row of the table before it. */
export type PackageLine = PackageTable | [Geometry, ...(AttributeValue | null)[]];

/** Writes the lines of JSON from which the engine, which has SQLite, builds a GeoPackage. */
export async function writePackageLines(bundle: Bundle, output: Output): Promise<void> {
  const unique = uniqueNames();
  const write = (line: PackageLine) => output.write(`${JSON.stringify(line)}\n`);
  for (const layer of flatLayers(bundle)) {
    const columns = await columnsOf([layer], output, { reserved: ['fid', 'geom'] });
    const table: PackageTable = {
      name: unique(layer.name.replace(/^(?=$|gpkg|sqlite_|rtree_)/i, '_')),
      geometryType: layer.features[0]!.geometry.type,
      hasHeights: false,
      columns,
    };
    const survey = ({ geometry }: ExportFeature) => {
      if (geometry.type.startsWith('Multi')) table.geometryType = geometry.type;
      table.hasHeights ||= hasHeights(partsOf(geometry));
    };
    await output.each(layer.features, survey, 0);
    write(table);
    const row = (feature: ExportFeature) =>
      write([feature.geometry, ...columns.map(({ read }) => read(feature) ?? null)]);
    await output.each(layer.features, row, 0.5);
  }
}
