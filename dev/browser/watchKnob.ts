import type { StoreApi } from 'zustand/vanilla';

/** A `Watch` over one value of the knobs. */
export const watchKnob =
  <State, Value>(knobs: StoreApi<State>, pick: (state: State) => Value) =>
  (listener: (value: Value) => void) => {
    listener(pick(knobs.getState()));
    return knobs.subscribe((now, before) => {
      if (JSON.stringify(pick(now)) !== JSON.stringify(pick(before))) listener(pick(now));
    });
  };
