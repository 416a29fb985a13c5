import { formatCount } from '@core/units/number';
import { createTrackShelf } from '@data/tracks/trackShelf';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { FieldData } from '@state/fieldData';
import type { Maps } from '@state/maps';
import type { Position } from '@state/position';

import { createBackgroundConsent } from './backgroundConsent';
import { createFenceAlerts } from './fenceAlerts';
import { createFenceArrivals } from './fenceArrivals';
import { createFenceDraft } from './fenceDraft';
import { createFollowing } from './following';
import { openGeofences } from './geofences';
import { openRecorder } from './recorder';
import { createTracks } from './tracks';
import { createTrackShapes } from './trackShapes';

export type Tracking = Awaited<ReturnType<typeof openTracking>>;

function backgroundPurpose(recording: boolean, watched: number): string | null {
  const fences = formatCount(watched, 'geofence');
  if (recording) return watched ? `Recording a track and watching ${fences}` : 'Recording a track';
  return watched ? `Watching ${fences}` : null;
}

export async function openTracking(stores: Base & Account & Position & Maps & FieldData) {
  const shelf = createTrackShelf(stores.records);
  const tracks = createTracks(stores, shelf);
  const [recorder, geofences] = await Promise.all([
    openRecorder(stores, shelf, tracks),
    openGeofences(stores),
  ]);
  const fenceAlerts = createFenceAlerts(stores, geofences);

  const statePurpose = () =>
    stores.position.setBackgroundPurpose(
      backgroundPurpose(
        recorder.getState().track?.state === 'recording',
        geofences.getState().watched.length,
      ),
    );
  recorder.subscribe(statePurpose);
  geofences.subscribe(statePurpose);
  statePurpose();

  return {
    tracks,
    recorder,
    geofences,
    fenceAlerts,
    fenceArrivals: createFenceArrivals(stores, geofences),
    fenceDraft: createFenceDraft(stores, geofences),
    shapeOfTrack: createTrackShapes(tracks),
    following: createFollowing(stores),
    backgroundConsent: createBackgroundConsent(stores),
  };
}
