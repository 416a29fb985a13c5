import { createStore } from 'zustand/vanilla';

import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { nearestGap, type Shape } from '@core/measure/shape';

export type Sketch = ReturnType<typeof createSketch>;

interface State extends Shape {
  selected: number | null;
  past: Shape[];
}

const MOST_UNDONE = 100;

/** A line or area that is being drawn or edited, with its undo. */
export function createSketch() {
  const store = createStore<State>(() => ({
    vertices: [],
    closed: false,
    selected: null,
    past: [],
  }));
  /** An area begun empty takes corners in the order given. A finished one takes each on a side. */
  let inOrder = false;

  function change(next: Partial<Shape>): void {
    const { vertices, closed, past } = store.getState();
    // The first is always kept, so an empty past means that nothing has changed.
    const kept = past.filter((_, index) => index !== 1 || past.length < MOST_UNDONE);
    store.setState({ ...next, selected: null, past: [...kept, { vertices, closed }] });
  }

  function splice(index: number, removed: number, ...added: LonLat[]): void {
    const vertices = store.getState().vertices.slice();
    vertices.splice(index, removed, ...added);
    change({ vertices });
  }

  return {
    ...store,
    reset(vertices: LonLat[] = [], closed = false): void {
      inOrder = vertices.length < 3;
      store.setState({ vertices, closed, selected: null, past: [] });
    },
    add(at: LonLat): void {
      const { vertices, closed } = store.getState();
      const last = vertices.at(-1);
      if (last && distanceM(last, at) === 0) return;
      splice(closed && !inOrder ? nearestGap(vertices, at) : vertices.length, 0, at);
    },
    insert: (index: number, at: LonLat) => splice(index, 0, at),
    move: (index: number, at: LonLat) => splice(index, 1, at),
    remove: (index: number) => splice(index, 1),
    select: (selected: number | null) => store.setState({ selected }),
    setClosed(closed: boolean): void {
      inOrder = store.getState().vertices.length < 3;
      change({ closed });
    },
    undo(): void {
      const { past } = store.getState();
      store.setState({ ...past.at(-1), selected: null, past: past.slice(0, -1) });
    },
  };
}
