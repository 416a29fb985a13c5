import { UserError } from '@core/errors';
import type { Format } from '@core/exchange/formats';
import { requireWithin } from '@core/exchange/limits';
import { type ByteSource, isZip, openZip, type ZipEntry } from '@core/exchange/zipReader';
import { nameFromFile } from '@core/text/names';

import { readCsv } from './csv/read';
import { readGeoJson } from './geoJson';
import { readGpx } from './gpx';
import type { Reading } from './harvest';
import { readKml } from './kml/read';
import { readShapefile } from './shapefile/read';
import { decodeText } from './text';
import { rootTag } from './xml';

/** `announce` lets the host refuse a format that the user's plan lacks. */
type Session = Reading & { announce(format: Format): Promise<void> };

const READABLE =
  'Backsight reads GeoPDF, GeoTIFF, KML, KMZ, GPX, CSV, GeoJSON, GeoPackage and zipped shapefiles.';
const NOT_READABLE = `This kind of file cannot be imported. ${READABLE}`;
const WORKBOOK = 'This is a workbook or a document. Save its table as CSV, then import that.';
const LONE_SHP = 'A shapefile is several files. Zip the .shp with its .dbf, .shx and .prj first.';

/** JSON that was pasted from a page may have a comment or a code fence above it. */
const JSON_START = /^(\s*(\/\/|```).*\n){0,20}[\s\x1e]*(?=\{\s*["}]|\[\s*[{[\]])/;

const DATA_FILE = /\.(shp|kml|kmz|gpx|geojsonl?|gpkg|zip)$/i;
/** These often lie beside the data as notes, so they are read only where there is nothing else. */
const PERHAPS_DATA = [/\.(csv|tsv)$/i, /\.json$/i, /\.txt$/i];

async function readBytes(bytes: Uint8Array, session: Session): Promise<void> {
  const head = String.fromCharCode(...bytes.subarray(0, 256));
  if (head.startsWith('SQLite format 3')) {
    await session.announce('gpkg');
    return (await import('./geoPackage/read')).readGeoPackage(bytes, session);
  }
  if (head.startsWith('\0\0\x27\x0a')) throw new UserError(LONE_SHP);
  if (head.startsWith('\xd0\xcf\x11\xe0')) throw new UserError(WORKBOOK);

  const text = decodeText(bytes, /^\s*<\?xml[^>]*encoding\s*=\s*.(?!utf)([\w-]+)/i.exec(head)?.[1]);
  const jsonAt = JSON_START.exec(text)?.[0].length;
  if (jsonAt !== undefined) return readGeoJson(text.slice(jsonAt).replace(/```\s*$/, ''), session);
  if (/^\s*</.test(text)) {
    const root = rootTag(text);
    if (root === 'gpx') return readGpx(text, session);
    if (/^(kml|document|folder|placemark)$/.test(root)) return readKml(text, session);
    throw new UserError(NOT_READABLE);
  }
  const controls = text.slice(0, 1000).match(/[\x01-\x08\x0e-\x19]/g)?.length ?? 0;
  if (controls > 4) throw new UserError(NOT_READABLE);
  return readCsv(text, session);
}

/** Finds entries as a browser on Windows would: in any case, with escapes and backslashes. */
function finder(entries: ZipEntry[]): (from: string, path: string) => ZipEntry | undefined {
  const keyOf = (path: string) => {
    const steps: string[] = [];
    for (const step of path.normalize().toLowerCase().split(/[/\\]/)) {
      if (step === '..') steps.pop();
      else if (step && step !== '.') steps.push(step);
    }
    return steps.join('/');
  };
  const unescaped = (path: string) =>
    new URLSearchParams(`p=${path.replace(/[+&]/g, encodeURIComponent)}`).get('p') ?? path;
  const byKey = new Map(entries.map((entry) => [keyOf(entry.name), entry]));
  return (from, path) =>
    [path, unescaped(path)]
      .flatMap((each) => [`${from}/../${each}`, each])
      .map((each) => byKey.get(keyOf(each)))
      .find(Boolean);
}

async function readZip(
  source: ByteSource,
  session: Session,
  spent: { bytes: number },
  inner = false,
) {
  const entries = await openZip(source);
  const matching = (pattern: RegExp) => entries.filter(({ name }) => pattern.test(name));
  if (matching(/^(\[Content_Types\]|content)\.xml$/).length) throw new UserError(WORKBOOK);
  const tables = PERHAPS_DATA.flatMap((kind) => matching(kind).sort((a, b) => b.size - a.size));
  const data = matching(DATA_FILE);
  const chosen = data.length ? data : tables.splice(0, 1);
  if (!chosen.length) throw new UserError(`This zip holds no features. Unzip it. ${READABLE}`);
  for (const { name } of [...tables, ...matching(/\.(pdf|tiff?)$/i)])
    session.harvest.leaveOut(name, 'Other files in the zip; import them by themselves');
  spent.bytes += [...chosen, ...matching(/\.dbf$/i)].reduce((sum, { size }) => sum + size, 0);
  requireWithin('dataMb', spent.bytes / 1e6);

  const find = finder(entries);
  for (const [index, entry] of chosen.entries()) {
    const fileName = entry.name.replace(/.*\//, '');
    const each: Session = {
      ...session,
      name: /^doc\.kml$/i.test(fileName) ? session.name : nameFromFile(fileName),
      progress: (fraction) => session.progress((index + fraction) / chosen.length),
      beside: (path) => find(entry.name, path),
    };
    if (/\.shp$/i.test(fileName)) {
      await session.announce('shp');
      await readShapefile((ending) => each.beside(fileName.slice(0, -3) + ending)?.read(), each);
      continue;
    }
    const bytes = await entry.read();
    const read = async (at: number, length: number) => bytes.subarray(at, at + length);
    if (!isZip(bytes)) await readBytes(bytes, each);
    else if (!inner) await readZip({ size: bytes.length, read }, each, spent, true);
    else session.harvest.leaveOut(entry.name, 'Zips nested more than two deep');
  }
}

/** Tells the kind of file from its content, because shared files often arrive with no name. */
export async function readSource(source: ByteSource, session: Session): Promise<void> {
  if (isZip(await source.read(0, 4))) return readZip(source, session, { bytes: 0 });
  requireWithin('dataMb', source.size / 1e6);
  return readBytes(await source.read(0, source.size), session);
}
