import type { TiledMap, TileMapInput } from '@core/engine/mapJobs';
import { messageOf, UserError } from '@core/errors';
import { bboxCentre, gapToBboxM } from '@core/geo/bbox';
import { distanceM } from '@core/geo/sphere';
import type { MapDoc, TiledFrame } from '@core/model/mapDoc';
import type { Placement } from '@core/model/placement';
import type { Frame } from '@core/model/sheet';
import { mapFolder, originalPath } from '@data/maps/mapShelf';
import { SCRATCH } from '@platform/files';
import type { Base } from '@state/base';

import type { Library, Work } from './library';
import type { Questions } from './questions';

export type Tiling = ReturnType<typeof createTiling>;

/** Whether one frame's middle lies within the other's own span of it. */
const isNear = (frame: Frame, { bbox }: Frame) =>
  gapToBboxM(bbox, bboxCentre(frame.bbox)) <= distanceM([bbox[0], bbox[1]], [bbox[2], bbox[3]]);

/** Makes the tiles of a map whose original is in the library. */
export function createTiling(
  { engine, platform: { files, device } }: Base,
  library: Library,
  questions: Questions,
) {
  /**
   * Tiles one frame in scratch space, where a kill leaves nothing for long, and moves it into the
   * map's folder. The map changes only with the one write of what `settle` returns.
   */
  async function tile(
    id: string,
    source: string,
    input: TileMapInput,
    { signal, report }: Work,
    settle: (made: Pick<MapDoc, 'tiled' | 'frames'>) => Promise<Partial<MapDoc>> | Partial<MapDoc>,
  ): Promise<void> {
    // The map view caches archives by address, so no path is used twice.
    const name = device.newId();
    const scratch = `${SCRATCH}/tiling/${name}`;
    const paths = {
      source,
      preview: `${scratch}/preview.pmtiles`,
      tiles: `${scratch}/tiles.pmtiles`,
      thumbnail: `${scratch}/thumbnail.jpg`,
    };
    const frameOf = ({ sheet, pyramid }: TiledMap, tilesPath: string): TiledFrame => ({
      sheet,
      pyramid,
      tilesPath,
      thumbnailPath: `${mapFolder(id)}/${name}.jpg`,
    });
    try {
      const { result, crs = input.crs } = await questions.settle(
        library.get(id),
        signal,
        (answers) =>
          engine.run(
            'tileMap',
            { ...input, password: answers.password, crs: answers.crs ?? input.crs },
            {
              paths,
              signal,
              async onEvent(event) {
                if (library.get(id).state === 'queued')
                  await library.update(id, { state: 'processing' });
                if (event.type === 'progress') report({ fraction: event.fraction });
                if (event.type === 'preview') report({ preview: frameOf(event, paths.preview) });
              },
            },
          ),
      );
      const frame = frameOf(result, `${mapFolder(id)}/${name}.pmtiles`);
      await files.move(paths.tiles, frame.tilesPath);
      await files.move(paths.thumbnail, frame.thumbnailPath);
      const made = {
        tiled: [frame],
        frames: result.frames,
        fileType: result.fileType,
        chosenCrs: crs ?? null,
      };
      const change = { ...made, localPath: source, ...(await settle(made)) };
      let sizeBytes = 0;
      for (const path of [
        change.localPath ?? source,
        ...change.tiled.map((each) => each.tilesPath),
      ]) {
        sizeBytes += (await files.size(path)) ?? 0;
      }
      await library.update(id, { ...change, sizeBytes, state: 'ready', error: null });
    } finally {
      report({ preview: undefined });
      await Promise.allSettled([files.remove(scratch), library.tidy(id)]);
    }
  }

  /** Work that leaves the map as it was if it fails. False if the user stopped it. */
  const revise = (id: string, task: (work: Work) => Promise<void>) =>
    library.work(id, async (work) => {
      try {
        await task(work);
        return true;
      } catch (error) {
        if (work.signal.aborted) return false;
        throw error;
      }
    });

  /** The sharp old tiles serve better than a preview of the new. */
  const withoutPreview = ({ signal, report }: Work): Work => ({
    signal,
    report: (progress) => report({ ...progress, preview: undefined }),
  });

  function addFrame(id: string, frameKey: string | undefined, work: Work) {
    const { chosenCrs, placement, tiled: before } = library.get(id);
    const input = { frameKey, crs: chosenCrs ?? undefined, placement: placement ?? undefined };
    return tile(id, library.fileOf(id), input, work, ({ tiled }) => ({
      tiled: frameKey ? [...tiled, ...before] : tiled,
    }));
  }

  return {
    /** Leaves the map `ready` or `failed`, and rejects with the reason unless it was stopped. */
    prepare: (id: string) =>
      library.work(id, async (work) => {
        try {
          await library.update(id, { state: 'queued', error: null });
          await addFrame(id, undefined, work);
        } catch (error) {
          await library.markFailed(id, work.signal.aborted ? 'Cancelled.' : messageOf(error));
          if (!work.signal.aborted) throw error;
        }
      }),

    /** Turns to another page or inset, which is tiled the first time. */
    async showFrame(id: string, frameKey: string): Promise<void> {
      const { tiled } = library.get(id);
      const made = tiled.find(({ sheet }) => sheet.frameKey === frameKey);
      // A map that is busy may be about to lose these tiles, and `revise` refuses it.
      if (made && !library.getState().progress[id]) {
        return library.update(id, { tiled: [made, ...tiled.filter((each) => each !== made)] });
      }
      await revise(id, (work) => addFrame(id, frameKey, work));
    },

    /** Puts a picture where the user's points say, for the first time or again. */
    place: (id: string, placement: Placement) =>
      revise(id, (work) =>
        tile(id, library.fileOf(id), { placement }, withoutPreview(work), () => ({
          placement,
          draftPlacement: null,
        })),
      ),

    /** Makes the file at `path` the map's original. The old edition stays until the new one is whole. */
    replace: (id: string, path: string, fileName: string) =>
      revise(id, (work) =>
        tile(id, path, {}, withoutPreview(work), async ({ frames }) => {
          // A slip in the file picker must not cost the only copy of a map.
          const { frames: before } = library.get(id);
          if (!frames.some((now) => before.some((old) => isNear(now, old) || isNear(old, now)))) {
            throw new UserError('This file shows another place. Import it as a map of its own.');
          }
          const localPath = `${originalPath(id)}-${device.newId()}`;
          await files.move(path, localPath);
          const edition = { fileName, addedAt: Date.now() };
          return { localPath, edition, placement: null, draftPlacement: null };
        }),
      ),
  };
}
