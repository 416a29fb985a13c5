import { geometriesOf } from '@core/exchange/parts';
import { geometryTypeOf } from '@core/features/geometry';

import { type Cell, labelOf, type Reading, type Row, type Table, TRACK_READINGS } from '../harvest';
import { child, childText, descendants, openXml, type XmlElement } from '../xml';
import { declaredColumns, ownColumns } from './fields';
import { photosOf, type Placemark, readPlacemark } from './placemark';
import { openStyles } from './styles';

const KML = { recordTags: ['Placemark'], rawTags: ['description', 'coordinates'] };

/** With more folders than this, a folder is an attribute and not a layer. */
const MOST_FOLDER_LAYERS = 60;

const NOT_FEATURES = new Map([
  ['networklink', 'Links to other files, which Backsight does not fetch'],
  ['groundoverlay', 'Image overlays'],
  ['screenoverlay', 'Image overlays'],
  ['photooverlay', 'Image overlays'],
  ['tour', 'Tours'],
]);

/** Each folder becomes a layer, and each gx:Track a track. */
export function readKml(text: string, reading: Reading): void {
  const { harvest } = reading;
  const { top, eachChild } = openXml(text, KML, reading.progress);
  const [lookOf, schemas] = [openStyles(top), declaredColumns(top)];
  // KML 2.1 let a schema name its own kind of placemark.
  const kinds = descendants(top, 'schema').filter(({ attributes }) => attributes.parent);
  const placemarkTags = new Set([
    'placemark',
    ...kinds.map((kind) => kind.attributes.name?.toLowerCase()),
  ]);
  const foreignFolders = descendants(top, 'folder').filter((each) => !child(each, 'extendeddata'));
  const merged =
    foreignFolders.length + descendants(top, 'document').length > MOST_FOLDER_LAYERS
      ? harvest.addTable(reading.name, 'Placemark')
      : undefined;
  let number = 0;

  function addTrack(element: XmlElement, { name, note, values, segments }: Placemark): void {
    const label = labelOf(`Placemark ${number}`, name);
    const colour = lookOf(element, 'line')?.color ?? null;
    const attributes = Object.fromEntries([...values].filter(([, value]) => value));
    harvest.addTrack(label, { name: name || reading.name, note, attributes, colour }, segments);
    if (
      descendants(element, 'simplearraydata').some((each) => each.attributes.name !== 'accuracy_m')
    )
      harvest.leaveOut(label, TRACK_READINGS);
  }

  function addPlacemark(element: XmlElement, table: Table, folderName: string): void {
    number++;
    const placemark = readPlacemark(element);
    const { name, parts, values, time } = placemark;
    const types = geometriesOf(parts).map(geometryTypeOf);
    if (placemark.segments.length) addTrack(element, placemark);
    if (!types.length) {
      if (child(element, 'model'))
        return harvest.leaveOut(table.label({ number, name }), '3D models');
      if (placemark.segments.length) return;
    }
    schemas.get(placemark.schemaId)?.forEach((column) => table.column(column.key, column));
    const cells: Cell[] = [];
    if (merged) cells[table.column('Folder')] = folderName;
    values.forEach((value, key) => (cells[table.column(key)] = value || undefined));
    const photos = photosOf(placemark, reading);
    const looks: Row['looks'] = {};
    for (const type of types) looks[type] = lookOf(element, type);
    harvest.addRow(table, {
      number,
      parts,
      cells,
      name,
      note: placemark.note,
      time,
      looks,
      photos,
    });
  }

  function readFolder(folder: XmlElement, outerName: string): void {
    const name = childText(folder, 'name').replace(/\.km[lz]$/i, '') || outerName;
    const table = merged ?? harvest.addTable(name, 'Placemark');
    for (const column of ownColumns(folder)) table.column(column.key, column);
    eachChild(folder, (element) => {
      if (placemarkTags.has(element.tag)) return addPlacemark(element, table, name);
      if (/^(kml|document|folder)$/.test(element.tag)) return readFolder(element, name);
      const reason = NOT_FEATURES.get(element.tag);
      // Every KML file in a KMZ is read, linked or not.
      const target = element.tag === 'networklink' && descendants(element, 'href')[0]?.text;
      if (reason && !(target && reading.beside(target)))
        harvest.leaveOut(labelOf(element.spelling, childText(element, 'name')), reason);
    });
  }

  readFolder(top, reading.name);
}
