import { createStore } from 'zustand/vanilla';

import type { LonLat } from '@core/geo/types';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Maps } from '@state/maps';

import { createDownloads } from './downloads';
import { createOnlineSources } from './onlineSources';

/** The search result that the map shows. */
export interface Found {
  name: string;
  detail: string;
  at: LonLat;
}

export function openOnline(stores: Base & Account & Maps) {
  return {
    downloads: createDownloads(stores),
    onlineSources: createOnlineSources(stores),
    search: createStore(() => ({ text: '', found: null as Found | null })),
  };
}
