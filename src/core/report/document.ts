import dayjs from 'dayjs';

import { formatCoordinate, hasGrid, type Notation } from '@core/coordinates/format';
import type { ExportFeature, ExportLayer } from '@core/exchange/write/bundle';
import { attributeOf, attributeText } from '@core/features/attributes';
import { anchorOf, TYPE_NOUNS } from '@core/features/geometry';
import { geometryAreaM2, geometryLengthM } from '@core/geo/measure';
import type { Photo } from '@core/model/photo';
import type { Units } from '@core/model/settings';
import { qualityName } from '@core/position/fix';
import type { Viewport } from '@core/scene/camera';
import { escapeMarkup } from '@core/text/markup';
import { formatArea } from '@core/units/area';
import { formatAccuracy, formatDistance, formatHeight } from '@core/units/distance';
import { formatCount } from '@core/units/number';

import { overviewSvg } from './overview';
import { REPORT_CSS } from './style';

/** Pictures are JPEGs in base64, because iOS lets a printed page read no file. */
export interface Report {
  layer: ExportLayer;
  view: Viewport;
  sheet?: { name: string; picture: string };
  pictures: Map<Photo, string>;
  units: Units;
  notation: Notation;
  marginPt: number;
}

type Fact = [label: string, value: string | false | undefined];

const formatTime = (time: number) => dayjs(time).format('D MMM YYYY, HH:mm [UTC]Z');
const image = (picture: string) => `<img alt="" src="data:image/jpeg;base64,${picture}">`;

/** The user's own words, which keep their direction of writing. */
const words = (tag: string, text: string, className = '') =>
  text && `<${tag} class="${className}" dir="auto">${escapeMarkup(text)}</${tag}>`;

function table(facts: Fact[]): string {
  const rows = facts.map(([label, value]) =>
    value ? `<tr>${words('th', label)}${words('td', value)}</tr>` : '',
  );
  return `<table>${rows.join('')}</table>`;
}

function factsOf(feature: ExportFeature, { layer, units, notation }: Report): Fact[] {
  const { geometry, accuracyM, averagedFixes, positionSource, fixQuality } = feature;
  const type = layer.geometryType;
  const heightM = geometry.type === 'Point' ? geometry.coordinates[2] : undefined;
  const accuracy = accuracyM === undefined ? 'Not recorded' : formatAccuracy(accuracyM);
  return [
    [
      geometry.type === 'Point' ? 'Position' : 'Middle',
      formatCoordinate(anchorOf(geometry), notation),
    ],
    ['Height', heightM !== undefined && formatHeight(heightM, units)],
    ['Area', type === 'polygon' && formatArea(geometryAreaM2(geometry), units)],
    [
      type === 'line' ? 'Length' : 'Perimeter',
      type !== 'point' && formatDistance(geometryLengthM(geometry), units),
    ],
    ['Accuracy', averagedFixes ? `${accuracy}, mean of ${averagedFixes} fixes` : accuracy],
    ['Source', [positionSource, fixQuality && qualityName(fixQuality)].filter(Boolean).join(', ')],
    ['Created', formatTime(feature.createdAt)],
  ];
}

function section(feature: ExportFeature, number: number, report: Report): string {
  const keys = new Set([
    ...report.layer.schema.map(({ key }) => key),
    ...Object.keys(feature.attributes),
  ]);
  const attributes = [...keys].map((key): Fact => [key, attributeText(attributeOf(feature, key))]);
  const figures = feature.photos.map((photo, index) => {
    const picture = report.pictures.get(photo);
    const caption = `${number}.${index + 1} · ${formatTime(photo.takenAt)}`;
    return picture ? `<figure>${image(picture)}<figcaption>${caption}</figcaption></figure>` : '';
  });
  return (
    `<section><div class="facts"><h2><span class="number">${number}</span>${words('span', feature.name || 'Unnamed')}</h2>` +
    `<div class="tables">${table(factsOf(feature, report))}${table(attributes)}</div>` +
    // The first row of photos stays on the page with its heading.
    `${words('p', feature.note, 'note')}${figures.slice(0, 3).join('')}</div>${figures.slice(3).join('')}</section>`
  );
}

/** The reader does not have the map, and its eastings and northings mean nothing without its grid. */
const systemNote = ({ format, crs }: Notation) =>
  format === 'grid' && hasGrid(crs)
    ? `Positions are in the grid ${[crs.name, crs.code].filter(Boolean).join(', ')}.`
    : 'Positions are on WGS 84 unless they name another datum.';

/** An overview with numbered features, then each feature, as one page for the printer. */
export function reportHtml(report: Report): string {
  const { layer, view, sheet, pictures, units, notation, marginPt } = report;
  const aside = [
    formatCount(layer.features.length, TYPE_NOUNS[layer.geometryType]),
    pictures.size && formatCount(pictures.size, 'photo'),
    dayjs().format('D MMMM YYYY'),
  ];
  const source = `${sheet ? `Map: ${sheet.name}. ` : ''}${systemNote(notation)}`;
  return [
    '<!doctype html><html lang="en"><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeMarkup(layer.name)}</title><style>${REPORT_CSS}`,
    `@page { margin: ${marginPt}pt; @bottom-right { content: counter(page) ' of ' counter(pages); font: 8pt sans-serif; } }</style>`,
    `<header><p class="kind">Field report</p>${words('h1', layer.name)}`,
    words('p', aside.filter(Boolean).join(' · '), 'aside'),
    `<div class="overview">${sheet ? image(sheet.picture) : ''}${overviewSvg(layer, view, units)}</div>`,
    `${words('p', source, 'aside')}</header>`,
    ...layer.features.map((feature, index) => section(feature, index + 1, report)),
  ].join('\n');
}
