import { toByteArray } from 'base64-js';

import { noParts } from '@core/exchange/parts';
import { KML_NOTE_KEY } from '@core/exchange/recorded';

import type { Reading, Row } from '../harvest';
import { toTime } from '../text';
import { childText, descendants, type XmlElement } from '../xml';
import { isHtml, readBalloon } from './balloon';
import { addGeometry, type Shapes } from './geometry';

export interface Placemark extends Shapes {
  name: string;
  note: string;
  time?: number;
  values: Map<string, string>;
  schemaId?: string;
  images: string[];
}

/** Children with text that only steer Google Earth's display. */
const DISPLAY = new Set(['styleurl', 'visibility', 'open', 'balloonvisibility', 'draworder']);
export const AVENZA_PHOTOS = 'pdfmaps_photos';

function addValues(element: XmlElement, placemark: Placemark): void {
  const { tag, attributes, children, spelling } = element;
  if (tag === 'schemadata') placemark.schemaId = attributes.schemaUrl?.replace(/.*#/, '');
  if (tag !== 'data' && children.length) {
    for (const each of children) addValues(each, placemark);
    return;
  }
  const key = attributes.name ?? (childText(element, 'displayname') || spelling);
  let text = tag === 'data' ? childText(element, 'value') : element.text;
  if (key === AVENZA_PHOTOS || (/^<(img|a)\s/i.test(text) && /photo|image|picture/i.test(key))) {
    const balloon = readBalloon(text);
    placemark.images.push(...balloon.images);
    text = balloon.text;
  }
  if (text || key === KML_NOTE_KEY) placemark.values.set(key, text);
}

function addDescription(description: string, placemark: Placemark): void {
  const { values } = placemark;
  const ownNote = values.get(KML_NOTE_KEY);
  values.delete(KML_NOTE_KEY);
  placemark.note = ownNote ?? description;
  if (ownNote === undefined ? !isHtml(description) : !description.includes('<img')) return;
  const { text, images, pairs } = readBalloon(description);
  placemark.images.push(...images);
  if (ownNote !== undefined) return;
  placemark.note = text;
  for (const [key, value] of pairs) {
    if (!values.has(key)) values.set(key, value);
    else if (value && values.get(key) !== value) placemark.note += `\n${key}: ${value}`;
  }
}

export function readPlacemark(element: XmlElement): Placemark {
  const values = new Map<string, string>();
  const placemark: Placemark = {
    name: '',
    note: '',
    values,
    parts: noParts(),
    segments: [],
    images: [],
  };
  let description = '';
  for (const each of element.children) {
    const { tag, text } = each;
    if (tag === 'name') placemark.name = text;
    else if (tag === 'description') description = text;
    else if (tag === 'extendeddata' || tag === 'timespan') addValues(each, placemark);
    else if (tag === 'timestamp') {
      const when = childText(each, 'when');
      placemark.time = toTime(when);
      if (placemark.time === undefined) values.set('when', when);
    } else if (tag === 'carousel')
      placemark.images.push(...descendants(each, 'imageurl').map((url) => url.text));
    else if (!addGeometry(each, placemark) && text && !DISPLAY.has(tag))
      values.set(each.spelling, text);
  }
  addDescription(description, placemark);
  return placemark;
}

/** The pictures that travel in the file. The address of one on the web is kept in the note. */
export function photosOf(placemark: Placemark, reading: Reading): Row['photos'] {
  if (!placemark.images.length) return undefined;
  const photos = new Set<NonNullable<Row['photos']>[number]>();
  for (const image of new Set(placemark.images)) {
    const inline = /^data:[^,]*;base64,([^]*)/.exec(image)?.[1]?.replace(/\s/g, '');
    const entry = inline ? undefined : reading.beside(image);
    if (entry) photos.add(entry);
    else if (inline) {
      const padded = inline.padEnd(Math.ceil(inline.length / 4) * 4, '=');
      photos.add({
        name: `A picture of “${placemark.name}”`,
        read: async () => toByteArray(padded),
      });
    } else if (/^https?:/i.test(image)) placemark.note = `${placemark.note}\n${image}`.trim();
    else if (image)
      reading.harvest.leaveOut(image.slice(0, 200), 'Photos that are not in the file');
  }
  return [...photos];
}
