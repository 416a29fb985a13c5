import type { Position } from 'geojson';

import { pathsOf } from '@core/features/geometry';
import { wrap180 } from '@core/geo/angles';
import type { AttributeValue } from '@core/model/feature';
import type { TrackPoint } from '@core/model/track';
import { element, escapeMarkup } from '@core/text/markup';

import type { Bundle, ExportFeature, Output } from './bundle';
import { columnsOf, decimal, isoTime } from './columns';

const HEAD =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Backsight" xmlns="http://www.topografix.com/GPX/1/1" ' +
  'xmlns:bs="urn:backsight:gpx:1">\n';

/** GPS units cut a longer route short, and show a track whole. */
const MOST_ROUTE_POINTS = 250;
/** GPX allows 180° west but not 180° east. */
const EASTMOST = 179.999999999;

function point(tag: string, position: (number | undefined)[], inner = ''): string {
  const lon = decimal(Math.min(wrap180(position[0]!), EASTMOST));
  const ele = position[2] === undefined ? '' : `<ele>${decimal(position[2])}</ele>`;
  return `<${tag} lat="${decimal(position[1]!)}" lon="${lon}">${ele}${inner}</${tag}>\n`;
}

/** Desktop GIS takes an extension's tag for the field's name; `name` has it exactly. */
function extension(key: string): (value: AttributeValue | undefined) => string {
  const tag = key
    .replace(/\W/g, '_')
    .replace(/^(?=$|\d|(__proto__|constructor|prototype|cmt|sym|src|wpt|trkpt|rtept)$)/i, '_');
  const opening = tag === key ? `<bs:${tag}>` : `<bs:${tag} name="${escapeMarkup(key)}">`;
  return (value) =>
    value === undefined ? '' : `${opening}${escapeMarkup(`${value}`)}</bs:${tag}>`;
}

const naming = ({ name, note }: Pick<ExportFeature, 'name' | 'note'>, extensions: string) =>
  `${element('name', name)}${element('desc', note)}${extensions && `<extensions>${extensions}</extensions>`}`;

function trackPoint({ lon, lat, ele, t, acc }: TrackPoint): string {
  const time = t === undefined ? '' : `<time>${isoTime(t)}</time>`;
  const accuracy =
    acc === undefined ? '' : `<extensions><bs:accuracy_m>${acc}</bs:accuracy_m></extensions>`;
  return point('trkpt', [lon, lat, ele], time + accuracy);
}

const vertices = (tag: string, path: Position[]) => path.map((each) => point(tag, each)).join('');

function tagOf({ geometry }: ExportFeature): 'wpt' | 'rte' | 'trk' {
  if (geometry.type.endsWith('Point')) return 'wpt';
  return geometry.type === 'LineString' && geometry.coordinates.length <= MOST_ROUTE_POINTS
    ? 'rte'
    : 'trk';
}

const SPELLINGS = {
  wpt: (paths: Position[][], details: string, { createdAt }: ExportFeature) =>
    paths[0]!
      .map((each) => point('wpt', each, `<time>${isoTime(createdAt)}</time>${details}`))
      .join(''),
  rte: (paths: Position[][], details: string) =>
    `<rte>${details}\n${vertices('rtept', paths[0]!)}</rte>\n`,
  trk: (paths: Position[][], details: string) =>
    `<trk>${details}\n${paths.map((path) => `<trkseg>${vertices('trkpt', path)}</trkseg>`).join('')}</trk>\n`,
};

export async function writeGpx({ name, layers, tracks }: Bundle, output: Output): Promise<void> {
  output.write(`${HEAD}<metadata>${element('name', name)}</metadata>\n`);
  if (layers.some(({ geometryType }) => geometryType === 'polygon'))
    output.warn('GPX has no areas, so their outlines are written as tracks.');

  // The schema wants all waypoints first, then routes, then tracks.
  for (const tag of ['wpt', 'rte', 'trk'] as const) {
    for (const layer of layers.filter(
      (each) => (each.geometryType === 'point') === (tag === 'wpt'),
    )) {
      const fields = (await columnsOf([layer], output))
        .filter(({ origin, key }) => origin !== 'name' && !(tag === 'wpt' && key === 'created_at'))
        .map(({ key, read }) => ({ read, spell: extension(key) }));
      await output.each(
        layer.features.filter((each) => tagOf(each) === tag),
        (feature) => {
          const details = naming(
            feature,
            fields.map(({ read, spell }) => spell(read(feature))).join(''),
          );
          output.write(SPELLINGS[tag](pathsOf(feature.geometry), details, feature));
        },
      );
    }
  }

  for (const track of tracks) {
    const values = Object.entries({ color: track.colour ?? undefined, ...track.attributes });
    output.write(
      `<trk>${naming(track, values.map(([key, value]) => extension(key)(value)).join(''))}\n`,
    );
    for (const points of track.segments) {
      output.write('<trkseg>\n');
      await output.each(points, (each) => output.write(trackPoint(each)));
      output.write('</trkseg>');
    }
    output.write('</trk>\n');
  }
  output.write('</gpx>\n');
}
