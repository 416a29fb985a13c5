import { createContext, use } from 'react';

import type { App } from '@state/app';

export const AppContext = createContext<App | null>(null);

/** The app's stores and its Platform. Read a store's state with zustand's `useStore`. */
export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp is called outside the app');
  return app;
}
