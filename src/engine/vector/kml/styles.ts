import { shapeOfIcon } from '@core/exchange/kmlIcons';
import type { GeometryType } from '@core/model/layer';

import type { Look } from '../harvest';
import { child, childText, descendants, type XmlElement } from '../xml';

const ICON_COLOURS: [RegExp, string][] = [
  [/\/red[-_.]/, '#d32f2f'],
  [/\/(ylw|yellow)[-_.]/, '#f9c80e'],
  [/\/(blue?|ltblu)[-_.]/, '#1d6fd6'],
  [/\/(grn|green)[-_.]/, '#2e7d32'],
  [/\/(pink|purple)[-_.]/, '#8e24aa'],
  [/\/orange[-_.]/, '#ef6c00'],
];

/** KML writes alpha, blue, green, red. White means untinted, and would not show on a sheet. */
function colourOf(style: XmlElement | undefined): string | undefined {
  const text = childText(style, 'color').toLowerCase();
  const [, alpha, blue, green, red] = /^#?(..)?(..)(..)(..)$/.exec(text) ?? [];
  const colour = `#${red}${green}${blue}`;
  return /^#(?!ffffff)[\da-f]{6}$/.test(colour) && alpha !== '00' ? colour : undefined;
}

function looksOf(style: XmlElement): Record<GeometryType, Look> {
  const [icon, line, area] = ['iconstyle', 'linestyle', 'polystyle'].map((tag) =>
    child(style, tag),
  );
  const href = childText(child(icon, 'icon'), 'href');
  const fill = childText(area, 'fill') === '0' ? undefined : colourOf(area);
  return {
    point: {
      color: colourOf(icon) ?? ICON_COLOURS.find(([name]) => name.test(href))?.[1],
      shape: shapeOfIcon(href),
    },
    line: { color: colourOf(line) },
    polygon: { color: fill ?? colourOf(line) },
  };
}

/** Finds a placemark's colour and shape through shared styles, wherever the file defines them. */
export function openStyles(top: XmlElement) {
  const shared = new Map<string | undefined, XmlElement>();
  for (const tag of ['style', 'stylemap', 'cascadingstyle'])
    for (const element of descendants(top, tag)) shared.set(element.attributes.id, element);
  const known = new WeakMap<XmlElement, Record<GeometryType, Look>>();

  function lookOf(holder: XmlElement | undefined, kind: GeometryType, hops = 0): Look | undefined {
    if (!holder || hops > 6) return undefined;
    if (holder.tag === 'style') {
      if (!known.has(holder)) known.set(holder, looksOf(holder));
      return known.get(holder)?.[kind];
    }
    const inner = holder.children.find(
      (each) =>
        each.tag === 'style' ||
        each.tag === 'stylemap' ||
        (each.tag === 'pair' && childText(each, 'key') === 'normal'),
    );
    const url = childText(holder, 'styleurl');
    const linked = lookOf(shared.get(url.slice(url.indexOf('#') + 1)), kind, hops + 1);
    const own = lookOf(inner, kind, hops + 1);
    return own ? { color: own.color ?? linked?.color, shape: own.shape ?? linked?.shape } : linked;
  }
  return lookOf;
}
