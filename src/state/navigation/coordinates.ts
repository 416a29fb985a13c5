import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { formatCoordinate, FORMATS, type Notation } from '@core/coordinates/format';
import { readCoordinate } from '@core/coordinates/read';
import type { LonLat } from '@core/geo/types';
import type { CoordinateFormat } from '@core/model/settings';
import { hasProTools } from '@core/plans';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Maps } from '@state/maps';
import { shownFrame } from '@state/maps/library';
import type { Position } from '@state/position';

/** How positions are written and read just now: by the settings, the plan and the open map. */
export function createCoordinates(stores: Base & Account & Position & Maps) {
  const { settings, entitlement, position, library, mapView } = stores;
  const sheet = () => shownFrame(library.getState(), mapView.getState().mapId)?.sheet;

  function notation(): Notation {
    const { coordinateFormat: chosen, mapDatum, fineDigits } = settings.getState();
    const lapsed = FORMATS[chosen].pro && !hasProTools(entitlement.getState().plan);
    return { format: lapsed ? 'utm' : chosen, crs: sheet()?.crs, mapDatum, fineDigits };
  }

  const store = createStore(notation);
  function update(): void {
    const next = notation();
    if (!shallow(next, store.getState())) store.setState(next, true);
  }
  for (const source of [settings, entitlement, library, mapView]) source.subscribe(update);

  return {
    ...store,
    format: (at: LonLat) => formatCoordinate(at, store.getState()),
    read: (text: string) =>
      readCoordinate(text, {
        plan: entitlement.getState().plan,
        format: store.getState().format,
        sheet: sheet(),
        here: position.getState().fix?.at,
      }),
    async setFormat(coordinateFormat: CoordinateFormat): Promise<void> {
      if (FORMATS[coordinateFormat].pro) entitlement.require('proCoordinates');
      await settings.save({ coordinateFormat });
    },
  };
}
