import type { Map as GlMap } from 'maplibre-gl';
import { useStore } from 'zustand';

import { readCoordinate } from '@core/coordinates/read';
import { messageOf, UserError } from '@core/errors';
import { travel } from '@core/geo/sphere';

import { Line } from '../panel/controls';
import { PRACTICE_CENTRE } from '../practice/place';
import { gps } from './knobs';

const NUDGE_M = 10;

function goToTyped(input: HTMLInputElement): void {
  try {
    const [reading] = readCoordinate(input.value, { plan: 'pro', here: gps.getState().at });
    if (!reading) throw new UserError('Type a latitude and a longitude, UTM or MGRS.');
    gps.setState({ at: reading.at });
    input.value = '';
  } catch (error) {
    input.setCustomValidity(messageOf(error));
    input.reportValidity();
  }
}

function goToMapCentre(): void {
  const map = (frames[0] as { glMap?: GlMap } | undefined)?.glMap;
  if (map?.getContainer().isConnected) gps.setState({ at: map.getCenter().wrap().toArray() });
  else alert('Open a map in the app first.');
}

export function PlaceControls() {
  const { at, speedMps } = useStore(gps);
  return (
    <>
      <Line label="Coordinate">
        <input
          aria-label="Coordinate"
          title="Type or paste a coordinate, then press Enter"
          placeholder={`${at[1].toFixed(6)}, ${at[0].toFixed(6)}`}
          onInput={(event) => event.currentTarget.setCustomValidity('')}
          onKeyDown={(event) => event.key === 'Enter' && goToTyped(event.currentTarget)}
        />
      </Line>
      <Line label="Jump to">
        <button onClick={goToMapCentre}>Centre of the map</button>
        <button onClick={() => gps.setState({ at: PRACTICE_CENTRE })}>Practice sheet</button>
      </Line>
      <Line label={`Nudge ${NUDGE_M} m`}>
        {['North', 'East', 'South', 'West'].map((name, quarter) => (
          <button
            key={name}
            onClick={() => gps.setState({ at: travel(at, 90 * quarter, NUDGE_M) })}
          >
            {name}
          </button>
        ))}
      </Line>
      <Line label="Walk">
        <button aria-pressed={speedMps > 0} onClick={() => gps.setState({ speedMps: 1.4 })}>
          Walk
        </button>
        <button aria-pressed={speedMps === 0} onClick={() => gps.setState({ speedMps: 0 })}>
          Stand
        </button>
        <button onClick={() => gps.setState({ skipM: 100 })}>100 m at once</button>
      </Line>
    </>
  );
}
