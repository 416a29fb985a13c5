import { createStore } from 'zustand/vanilla';

import type { Base } from '@state/base';
import type { Position } from '@state/position';

/** Asks for what recording and geofences need from the system, just before they first need it. */
export function createBackgroundConsent({ position, platform: { notifier } }: Base & Position) {
  /** While `answer` is set, the user is being warned. */
  const store = createStore<{ answer: ((goOn: boolean) => void) | null }>(() => ({ answer: null }));
  let accepted = false;

  async function warn(): Promise<boolean> {
    store.getState().answer?.(false);
    accepted = await new Promise<boolean>((answer) => store.setState({ answer }));
    store.setState({ answer: null });
    return accepted;
  }

  return {
    ...store,

    /** False if the user, once warned, would rather not go on. */
    async obtain(): Promise<boolean> {
      if (position.getState().access !== 'granted') await position.requestAccess();
      const { access, background } = position.getState();
      if (access === 'granted' && !background && !accepted && !(await warn())) return false;
      await notifier.requestAccess();
      return true;
    },
  };
}
