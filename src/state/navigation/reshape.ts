import { createStore } from 'zustand/vanilla';

import { conflictingCopy } from '@core/backup/reconcile';
import { pathsOf } from '@core/features/geometry';
import { partOf, withPart } from '@core/measure/geometry';
import { type Feature, type Geometry, placedAt } from '@core/model/feature';
import { isSame } from '@core/model/stamps';
import type { Base } from '@state/base';
import type { FieldData } from '@state/fieldData';

import { createSketch } from './sketch';

interface Editing {
  feature: Feature;
  /** With the changes to every part but the one in the sketch. */
  geometry: Geometry;
  part: number;
}

/** Edits the vertices of a saved line or area, one part or hole at a time. */
export function createReshape({ features, platform }: Base & FieldData) {
  const store = createStore<{ editing: Editing | null }>(() => ({ editing: null }));
  const sketch = createSketch();

  function open(editing: Editing): void {
    const { vertices, closed } = partOf(editing.geometry, editing.part);
    sketch.reset(vertices, closed);
    store.setState({ editing });
  }

  function stop(): void {
    store.setState({ editing: null });
    sketch.reset();
  }

  const drawn = ({ geometry, part }: Editing): Geometry =>
    sketch.getState().past.length ? withPart(geometry, part, sketch.getState()) : geometry;

  return {
    ...store,
    sketch,
    stop,
    /** Changes that were left unsaved are taken up again. */
    start(feature: Feature): void {
      if (store.getState().editing?.feature.geometry !== feature.geometry)
        open({ feature, geometry: feature.geometry, part: 0 });
    },
    nextPart(): void {
      const { editing } = store.getState();
      if (!editing) return;
      const part = (editing.part + 1) % pathsOf(editing.geometry).length;
      open({ ...editing, geometry: drawn(editing), part });
    },
    /** Gives the way to undo it. */
    async save() {
      const { editing } = store.getState();
      if (!editing) return undefined;
      const geometry = drawn(editing);
      const { id, geometry: opened } = editing.feature;
      const undo = await features.change(() => {
        const now = features.get(id);
        if (now && isSame(now.geometry, opened)) return { update: [placedAt(now, { geometry })] };
        // Another phone has redrawn or deleted it meanwhile.
        const own = placedAt({ ...editing.feature, photos: [] }, { geometry });
        return { update: [now ? conflictingCopy(own, platform.device.newId()) : own] };
      });
      stop();
      return undo;
    },
  };
}
