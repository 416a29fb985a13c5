import type { Position } from 'geojson';

import { symbolForLayer, symbolOf } from '@core/features/symbols';
import type { Geometry } from '@core/model/feature';
import type { LayerSymbol } from '@core/model/layer';
import type { TrackPoint } from '@core/model/track';
import { element, escapeMarkup } from '@core/text/markup';

import { iconOfShape } from '../kmlIcons';
import { partsOf } from '../parts';
import { KML_NOTE_KEY, KML_SCHEMA_KEY } from '../recorded';
import {
  type Bundle,
  type ExportFeature,
  type ExportTrack,
  type Output,
  trackFeature,
} from './bundle';
import { type Column, columnsOf, isoTime } from './columns';

const HEAD =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">\n';
const TRACK_LAYER = { symbol: symbolForLayer(0) };

const styleId = ({ shape, color, size }: LayerSymbol) =>
  `s${color.slice(1)}-${size}-${shape.replace(/\W/g, '')}`;
const styleUrl = (symbol: LayerSymbol) => `<styleUrl>#${styleId(symbol)}</styleUrl>`;

function style(symbol: LayerSymbol): string {
  const bgr = symbol.color.toLowerCase().replace(/#(..)(..)(..)/, '$3$2$1');
  return (
    `<Style id="${styleId(symbol)}">` +
    `<IconStyle><color>ff${bgr}</color><Icon><href>${iconOfShape(symbol.shape)}</href></Icon></IconStyle>` +
    `<LineStyle><color>ff${bgr}</color><width>${symbol.size / 5}</width></LineStyle>` +
    `<PolyStyle><color>50${bgr}</color></PolyStyle></Style>\n`
  );
}

const coordinates = (path: Position[]) => `<coordinates>${path.join(' ')}</coordinates>`;

function ring(path: Position[], index: number): string {
  const side = index ? 'innerBoundaryIs' : 'outerBoundaryIs';
  return `<${side}><LinearRing>${coordinates(path)}</LinearRing></${side}>`;
}

function shapes(geometry: Geometry): string {
  const { points, lines, polygons } = partsOf(geometry);
  const members = points
    .map((point) => `<Point>${coordinates([point])}</Point>`)
    .concat(
      lines.map(
        (line) => `<LineString><tessellate>1</tessellate>${coordinates(line)}</LineString>`,
      ),
      polygons.map((rings) => `<Polygon>${rings.map(ring).join('')}</Polygon>`),
    );
  return members.length === 1 ? members[0]! : `<MultiGeometry>${members.join('')}</MultiGeometry>`;
}

/**
 * Google Earth shows a description as HTML, and then leaves out its own table of attributes. So a
 * note with markup in it, or one that stands beside photos or attributes, becomes a balloon.
 */
function balloon(feature: ExportFeature, columns: Column[], images: string[]): string | undefined {
  if (!feature.note && !images.length) return undefined;
  const rows = columns
    .filter(({ type, read }) => type !== 'time' && read(feature) !== undefined)
    .map(
      ({ key, read }) => `<tr>${element('td', key)}<td>${element('b', read(feature))}</td></tr>`,
    );
  if (!rows.length && !images.length && !/[<&]/.test(feature.note)) return undefined;
  return (
    element('p', feature.note).replaceAll('&#10;', '<br>') +
    (rows.length ? `<table>${rows.join('')}</table>` : '') +
    images.map((path) => `<p><img src="${path}" width="400"></p>`).join('')
  );
}

const data = (key: string, value: string | number) =>
  `<Data name="${escapeMarkup(key)}"><value>${escapeMarkup(`${value}`)}</value></Data>`;

async function writeSegment(points: TrackPoint[], output: Output): Promise<void> {
  output.write('<gx:Track>');
  await output.each(points, ({ t = 0 }) => output.write(`<when>${isoTime(t)}</when>\n`), 0.5);
  const coord = ({ lon, lat, ele = 0 }: TrackPoint) =>
    output.write(`<gx:coord>${lon} ${lat} ${ele}</gx:coord>\n`);
  await output.each(points, coord, 0.5);
  if (points.some(({ acc }) => acc !== undefined)) {
    output.write(
      '<ExtendedData><SchemaData schemaUrl="#track"><gx:SimpleArrayData name="accuracy_m">',
    );
    await output.each(points, ({ acc = '' }) => output.write(`<gx:value>${acc}</gx:value>\n`), 0);
    output.write('</gx:SimpleArrayData></SchemaData></ExtendedData>');
  }
  output.write('</gx:Track>');
}

async function writeTrack(track: ExportTrack, feature: ExportFeature, output: Output) {
  const html = balloon(feature, [], []);
  const values = Object.entries({
    ...track.attributes,
    ...(html && { [KML_NOTE_KEY]: track.note }),
  });
  output.write(
    `<Placemark>${element('name', track.name)}${element('description', html ?? track.note)}` +
      styleUrl(symbolOf(feature, TRACK_LAYER)) +
      `<ExtendedData>${values.map((pair) => data(...pair)).join('')}</ExtendedData>`,
  );
  if (track.segments.every((points) => points.every(({ t }) => t !== undefined))) {
    output.write('<gx:MultiTrack>');
    for (const points of track.segments) await writeSegment(points, output);
    output.write('</gx:MultiTrack>');
  } else {
    if (track.startedAt !== null)
      output.warn(
        `“${track.name}” has points with no time, so KML holds it as a line. GPX keeps its times.`,
      );
    output.write(shapes(feature.geometry));
  }
  output.write('</Placemark>\n');
}

export async function writeKml({ name, layers, tracks, photoPaths }: Bundle, output: Output) {
  await output.file('doc.kml');
  output.write(`${HEAD}<Document>${element('name', name)}\n`);

  const trackFeatures = tracks.map(trackFeature);
  const styles = new Set<string>();
  for (const layer of [...layers, { ...TRACK_LAYER, features: trackFeatures }]) {
    styles.add(style(layer.symbol));
    await output.each(
      layer.features,
      (each) => each.symbol && styles.add(style(symbolOf(each, layer))),
      0,
    );
  }
  output.write([...styles].join(''));

  const tables: Column[][] = [];
  for (const layer of layers) {
    const all = await columnsOf([layer], output, { reserved: [KML_NOTE_KEY] });
    const columns = all.filter(({ origin }) => origin !== 'name');
    const fields = [...columns, { key: KML_NOTE_KEY, type: 'text' }].map(
      ({ key, type }) =>
        `<SimpleField name="${escapeMarkup(key)}" type="${type === 'number' ? 'double' : 'string'}"/>`,
    );
    const id = `layer${tables.push(columns)}`;
    output.write(`<Schema name="${id}" id="${id}">${fields.join('')}</Schema>\n`);
  }
  if (tracks.length)
    output.write(
      '<Schema name="track" id="track"><gx:SimpleArrayField name="accuracy_m" type="float"/></Schema>\n',
    );

  for (const [index, layer] of layers.entries()) {
    const columns = tables[index]!;
    const openings = columns.map(({ key }) => `<SimpleData name="${escapeMarkup(key)}">`);
    const usualStyle = styleUrl(layer.symbol);
    const schema = data(KML_SCHEMA_KEY, JSON.stringify(layer.schema));
    output.write(`<Folder>${element('name', layer.name)}<ExtendedData>${schema}</ExtendedData>\n`);
    await output.each(layer.features, (feature) => {
      const html = balloon(
        feature,
        columns,
        feature.photos.flatMap((photo) => photoPaths.get(photo) ?? []),
      );
      let values = '';
      columns.forEach(({ read }, at) => {
        const value = read(feature);
        if (value !== undefined)
          values += `${openings[at]}${escapeMarkup(`${value}`)}</SimpleData>`;
      });
      if (html)
        values += `<SimpleData name="${KML_NOTE_KEY}">${escapeMarkup(feature.note)}</SimpleData>`;
      output.write(
        `<Placemark>${element('name', feature.name)}${element('description', html ?? feature.note)}` +
          (feature.symbol ? styleUrl(symbolOf(feature, layer)) : usualStyle) +
          `<ExtendedData><SchemaData schemaUrl="#layer${index + 1}">${values}</SchemaData></ExtendedData>` +
          `${shapes(feature.geometry)}</Placemark>\n`,
      );
    });
    output.write('</Folder>\n');
  }

  if (tracks.length) {
    output.write('<Folder><name>Tracks</name>\n');
    for (const [index, track] of tracks.entries())
      await writeTrack(track, trackFeatures[index]!, output);
    output.write('</Folder>\n');
  }
  output.write('</Document></kml>\n');
}
