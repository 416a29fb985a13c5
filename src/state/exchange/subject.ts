import { UserError } from '@core/errors';
import type { Bundle, ExportLayer, ExportTrack } from '@core/exchange/write/bundle';
import { bboxOf } from '@core/features/geometry';
import { bboxCentre, joinBoxes } from '@core/geo/bbox';
import type { Bbox } from '@core/geo/types';
import { bestMapAt, sheetCovers } from '@core/library/coverage';

import type { Sources } from './sources';

export type ExportSubject =
  | { kind: 'layer'; layerId: string }
  | { kind: 'features'; layerId: string; featureIds: readonly string[] }
  | { kind: 'track'; trackId: string }
  | { kind: 'everything' };

function piecesOf(
  { layers, features, tracks }: Sources,
  subject: ExportSubject,
): ({ bbox: Bbox | null; photos?: number } | undefined)[] {
  const [{ tallies }, { byId }] = [layers.getState(), tracks.getState()];
  if (subject.kind === 'layer') return [tallies[subject.layerId]];
  if (subject.kind === 'track') return [byId[subject.trackId]];
  if (subject.kind === 'everything') return [...Object.values(tallies), ...Object.values(byId)];
  return subject.featureIds.map((id) => {
    const feature = features.get(id);
    return feature && { bbox: bboxOf(feature.geometry), photos: feature.photos.length };
  });
}

export function nameOf({ layers, features, tracks }: Sources, subject: ExportSubject): string {
  if (subject.kind === 'everything') return 'Field data';
  if (subject.kind === 'track') return tracks.getState().byId[subject.trackId]?.name ?? 'Track';
  const alone =
    subject.kind === 'features' &&
    subject.featureIds.length === 1 &&
    features.get(subject.featureIds[0]!)?.name;
  return alone || (layers.getState().layers[subject.layerId]?.name ?? 'Layer');
}

/** The sheet that the data lies on: the open one if it does, or else the most detailed. */
function sheetUnder({ library, mapView }: Sources, bbox: Bbox) {
  const [{ maps }, centre] = [library.getState(), bboxCentre(bbox)];
  for (const map of [
    maps[mapView.getState().mapId ?? ''],
    bestMapAt(Object.values(maps), centre),
  ]) {
    const frame = map?.tiled.find(({ sheet }) => sheetCovers(sheet, centre));
    if (map && frame) return { mapName: map.name, frame };
  }
  return undefined;
}

/** What can be said of a subject at once, without reading its features. */
export function describe(stores: Sources, subject: ExportSubject) {
  let [bbox, photos]: [Bbox | null, number] = [null, 0];
  for (const piece of piecesOf(stores, subject)) {
    photos += piece?.photos ?? 0;
    if (piece?.bbox) bbox = joinBoxes(bbox, piece.bbox);
  }
  return {
    name: nameOf(stores, subject),
    photos,
    bbox,
    sheet: bbox ? sheetUnder(stores, bbox) : undefined,
  };
}

/** Reads all that a subject holds. Its photos are not yet named. */
export async function gather(stores: Sources, subject: ExportSubject): Promise<Bundle> {
  const { kind } = subject;
  const everything = kind === 'everything';
  const layerIds = everything
    ? Object.keys(stores.layers.getState().layers)
    : kind === 'track'
      ? []
      : [subject.layerId];
  const chosen = kind === 'features' && new Set(subject.featureIds);
  const layers: ExportLayer[] = [];
  for (const layerId of layerIds) {
    const all = await stores.features.load(layerId);
    const features = chosen ? all.filter(({ id }) => chosen.has(id)) : all;
    if (features.length) layers.push({ ...stores.layers.get(layerId), features });
  }

  const heads = everything
    ? await stores.tracks.list()
    : kind === 'track'
      ? [await stores.tracks.get(subject.trackId)]
      : [];
  const tracks: ExportTrack[] = [];
  for (const track of heads)
    if (track.pointCount)
      tracks.push({ ...track, segments: await stores.tracks.segments(track.id) });

  if (!layers.length && !tracks.length) throw new UserError('There is nothing to export yet.');
  return { name: nameOf(stores, subject), layers, tracks, photoPaths: new Map() };
}
