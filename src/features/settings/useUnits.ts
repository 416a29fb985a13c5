import { useStore } from 'zustand';

import type { Units } from '@core/model/settings';
import { useApp } from '@features/shell/appContext';

export const useUnits = (): Units => useStore(useApp().settings, ({ units }) => units);
