import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { ShownPicture } from '@core/engine/pictureJobs';
import { messageOf, UserError } from '@core/errors';
import type { ControlPoint, Placement } from '@core/model/placement';
import { SCRATCH } from '@platform/files';
import type { Base } from '@state/base';

import type { Library } from './library';
import type { Questions } from './questions';
import type { Tiling } from './tiling';

const MAX_POINTS = 50;
const PICTURES = `${SCRATCH}/placing`;

/** A spot on the picture that awaits its position, and the point that it will be. */
export interface Match {
  index: number;
  spot: ControlPoint['spot'];
}

interface State {
  mapId: string | null;
  /** Null while it is being drawn. */
  picture: (ShownPicture & { path: string }) | null;
  error: string | null;
  /** The one that the user last went to find on another map. */
  seeking: Match | null;
}

const CLOSED: State = { mapId: null, picture: null, error: null, seeking: null };

/** Ties a picture to the ground. Each point is stored at once, as the next may be a long walk away. */
export function createPlacing(
  { engine, platform: { files, device } }: Base,
  library: Library,
  tiling: Tiling,
  questions: Questions,
) {
  const store = createStore<State>(() => CLOSED);
  const inTurn = pLimit(1);
  let drawing = new AbortController();

  function current() {
    const map = library.get(store.getState().mapId ?? '');
    const draft = map.draftPlacement ?? map.placement;
    if (!draft) throw new UserError('This map has location data of its own.');
    return { map, draft };
  }

  const edit = (change: (draft: Placement) => Partial<Placement>) =>
    inTurn(() => {
      const { map, draft } = current();
      return library.update(map.id, { draftPlacement: { ...draft, ...change(draft) } });
    });

  /** Never rejects: the screen shows the failure. */
  async function open(mapId: string): Promise<void> {
    drawing.abort();
    const { signal } = (drawing = new AbortController());
    store.setState({ ...CLOSED, mapId });
    try {
      const { map, draft } = current();
      const paths = { source: library.fileOf(mapId), picture: `${PICTURES}/${device.newId()}.jpg` };
      await files.remove(PICTURES);
      const { result } = await questions.settle(map, signal, ({ password }) =>
        engine.run('showPicture', { password, pageIndex: draft.pageIndex }, { paths, signal }),
      );
      if (!signal.aborted) store.setState({ picture: { ...result, path: paths.picture } });
    } catch (error) {
      if (!signal.aborted) store.setState({ error: messageOf(error) });
    }
  }

  return {
    ...store,
    open,
    seek: (seeking: Match) => store.setState({ seeking }),
    setPhotograph: (photograph: boolean) => edit(() => ({ photograph })),
    removePoint: (index: number) =>
      edit(({ points }) => ({ points: points.filter((_, at) => at !== index) })),

    /** An index past the last adds a point. */
    setPoint: (index: number, point: ControlPoint) =>
      edit(({ points }) => {
        if (index >= MAX_POINTS) throw new UserError(`A map takes at most ${MAX_POINTS} points.`);
        return { points: [...points.slice(0, index), point, ...points.slice(index + 1)] };
      }),

    async turnTo(pageIndex: number): Promise<void> {
      await edit(() => ({ pageIndex, points: [] }));
      await open(current().map.id);
    },

    /** Tiles the map by its points. False if the user stopped it. */
    async finish(): Promise<boolean> {
      const { map, draft } = await inTurn(current);
      return tiling.place(map.id, draft);
    },

    /** Drops corrections to a placed map, and a picture with no points. Other work waits in the library. */
    async leave(): Promise<void> {
      drawing.abort();
      const { map, draft } = await inTurn(current);
      await Promise.all([library.stopWork(map.id), files.remove(PICTURES)]);
      if (map.placement) await library.update(map.id, { draftPlacement: null });
      else if (!draft.points.length) await library.remove(map.id);
    },
  };
}
