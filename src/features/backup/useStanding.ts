import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { standingOf } from '@state/backup/standings';

/** The signed-in user with their choices about backup; null while signed out. */
export function useStanding() {
  const { session, backup } = useApp();
  const user = useStore(session, (state) => state.user);
  const standing = useStore(backup.standings, (state) => user && standingOf(state, user.id));
  return user && standing && { user, ...standing };
}
