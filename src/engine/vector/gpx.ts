import { noParts, pointParts, positionOf } from '@core/exchange/parts';
import type { TrackPoint } from '@core/model/track';

import { inColour, labelOf, type Reading, type Row, type Table, TRACK_READINGS } from './harvest';
import { toNumber, toTime } from './text';
import { child, childText, descendants, openXml, type XmlElement } from './xml';

const GPX = { recordTags: ['wpt', 'trkpt', 'rtept'], rawTags: [] };

/** Children that are no attributes: the feature's own members, and its vertices. */
const STRUCTURE = new Set(['name', 'desc', 'ele', 'time', 'trkseg', 'trkpt', 'rtept']);
const KEYS = new Map([
  ['cmt', 'comment'],
  ['sym', 'symbol'],
  ['src', 'source'],
]);

const GARMIN_COLOURS = new Map(
  Object.entries({
    black: '#000000',
    darkred: '#8b0000',
    darkgreen: '#006400',
    darkyellow: '#8b8b00',
    darkblue: '#00008b',
    darkmagenta: '#8b008b',
    darkcyan: '#008b8b',
    darkgray: '#555555',
    red: '#ff0000',
    green: '#00ff00',
    yellow: '#ffff00',
    blue: '#0000ff',
    magenta: '#ff00ff',
    cyan: '#00ffff',
  }),
);

/** All that an element says besides its structure, with every maker's extensions flattened. */
function valuesOf(element: XmlElement, values = new Map<string, string>(), nested = false) {
  for (const each of element.children) {
    if (!nested && STRUCTURE.has(each.tag)) continue;
    const { href, name } = each.attributes;
    const [key, text] = [name ?? KEYS.get(each.tag) ?? each.spelling, href ?? each.text];
    if (text) values.set(key, values.has(key) ? `${values.get(key)}\n${text}` : text);
    valuesOf(each, values, true);
  }
  return values;
}

function colourOf(values: Map<string, string>): string | undefined {
  const text = (values.get('color') ?? values.get('DisplayColor'))?.toLowerCase() ?? '';
  const hex = /^#?(?:[\da-f]{2})?([\da-f]{6})$/.exec(text)?.[1];
  return hex ? `#${hex}` : GARMIN_COLOURS.get(text);
}

function pointOf({ attributes, children }: XmlElement): TrackPoint {
  const point: TrackPoint = { lon: toNumber(attributes.lon), lat: toNumber(attributes.lat) };
  const keep = (member: 'ele' | 't' | 'acc', value = NaN) => {
    if (Number.isFinite(value)) point[member] = value;
  };
  for (const each of children) {
    if (each.tag === 'ele') keep('ele', toNumber(each.text));
    else if (each.tag === 'time') keep('t', toTime(each.text));
    else if (each.tag === 'extensions')
      keep('acc', toNumber(descendants(each, 'accuracy_m')[0]?.text));
  }
  return point;
}

const saysMore = ({ tag, text, children }: XmlElement): boolean =>
  children.length ? children.some(saysMore) : !!text && !/^(ele|time|accuracy_m)$/.test(tag);

/** Waypoints become points, routes lines, and tracks tracks. */
export function readGpx(text: string, reading: Reading): void {
  const { harvest } = reading;
  const { top, eachChild } = openXml(text, GPX, reading.progress);
  const waypoints = harvest.addTable(reading.name, 'Waypoint');
  const routes = harvest.addTable(`${reading.name} (routes)`, 'Route');
  const [gpx] = top.children;
  const title = childText(child(gpx, 'metadata') ?? gpx, 'name') || reading.name;
  let trackCount = 0;

  function addRow(table: Table, element: XmlElement, parts: Row['parts'], time?: number): Row {
    const values = valuesOf(element);
    const [name, note] = [childText(element, 'name'), childText(element, 'desc')];
    const row: Row = { number: table.rows.length + 1, parts, cells: [], name, note, time };
    values.forEach((value, key) => (row.cells[table.column(key)] = value));
    row.looks = inColour(colourOf(values));
    const links = values.get('link')?.split('\n');
    if (links) row.photos = links.flatMap((link) => reading.beside(link) ?? []);
    harvest.addRow(table, row);
    return row;
  }

  function addRoute(route: XmlElement): void {
    const [line, names]: [number[][], string[]] = [[], []];
    eachChild(route, (each) => {
      if (each.tag !== 'rtept') return;
      line.push(positionOf(pointOf(each)));
      const texts = ['name', 'desc', 'cmt'].map((tag) => childText(each, tag)).filter(Boolean);
      if (texts.length) names.push([...new Set(texts)].join(': '));
    });
    const row = addRow(routes, route, { ...noParts(), lines: [line] });
    if (names.length) row.cells[routes.column('Route points')] = names.join('\n');
  }

  function addTrack(track: XmlElement): void {
    const name = childText(track, 'name');
    const label = labelOf(`Track ${++trackCount}`, name);
    let lostMore = false;
    // Some loggers put their points straight into the track.
    const holders = [track, ...track.children.filter(({ tag }) => tag === 'trkseg')];
    const segments = holders.map((holder) => {
      const points: TrackPoint[] = [];
      eachChild(holder, (each) => {
        if (each.tag !== 'trkpt') return;
        points.push(pointOf(each));
        lostMore ||= saysMore(each);
      });
      return points;
    });
    if (lostMore) harvest.leaveOut(label, TRACK_READINGS);
    const values = valuesOf(track);
    const details = {
      name: name || (trackCount > 1 ? `${title} ${trackCount}` : title),
      note: childText(track, 'desc'),
      attributes: Object.fromEntries(values),
      colour: colourOf(values) ?? null,
    };
    harvest.addTrack(label, details, segments);
  }

  for (const root of top.children) {
    eachChild(root, (element) => {
      if (element.tag === 'trk') addTrack(element);
      else if (element.tag === 'rte') addRoute(element);
      else if (element.tag === 'wpt') {
        const point = pointOf(element);
        addRow(waypoints, element, pointParts(positionOf(point)), point.t);
      }
    });
  }
}
