import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { UserError } from '@core/errors';
import { type Track, trackSchema } from '@core/model/track';
import type { Fix } from '@core/position/fix';
import { formatMoment } from '@core/text/dates';
import { type Advance, createSegmentFilter } from '@core/tracks/segmentFilter';
import { extendedBy } from '@core/tracks/tally';
import { EMPTY_TRAIL, extendTrail, type Trail } from '@core/tracks/trail';
import { toRows, toRuns } from '@data/tracks/rows';
import type { TrackHead, TrackShelf } from '@data/tracks/trackShelf';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Position } from '@state/position';

import type { Tracks } from './tracks';

interface State {
  /** Its duration is as of its `updatedAt`. */
  track: Track | null;
  /** Null until the map asks for it, after a relaunch. */
  trail: Trail | null;
  /** The app was closed while it recorded, and the user has yet to say what happens next. */
  interrupted: boolean;
  /** The last write failed. What it held is kept in memory, and goes with the next. */
  unsaved: boolean;
}

/** The fixes taken between two moments of the phone's clock, even those that arrive later. */
interface Segment {
  filter: ReturnType<typeof createSegmentFilter>;
  from: number;
  until: number;
  begun: boolean;
}

const IDLE: State = { track: null, trail: null, interrupted: false, unsaved: false };

/** Each write holds at most this many points, however long the track. */
const PAGE_ROWS = 120;
/** While the user stands still, the time is written this often. */
const HEARTBEAT_MS = 30_000;
const LATENCY_MS = 2000;

export const elapsedS = ({ state, durationS, updatedAt }: Track, now: number): number =>
  durationS + (state === 'recording' ? Math.max(0, now - updatedAt) / 1000 : 0);

/** The one track that is being recorded. It needs no screen. */
export async function openRecorder(
  { position, ownerId, platform: { device } }: Base & Account & Position,
  shelf: TrackShelf,
  tracks: Tracks,
) {
  const store = createStore<State>(() => IDLE);
  const inTurn = pLimit(1);
  let head = await shelf.recording.load();
  let segment: Segment | undefined;

  function current(): TrackHead {
    if (!head) throw new UserError('No track is being recorded.');
    return head;
  }

  function clock(state = current().track.state): void {
    const { track } = current();
    const updatedAt = Date.now();
    head = {
      ...current(),
      track: { ...track, state, updatedAt, durationS: elapsedS(track, updatedAt) },
    };
  }

  function advance(on: Segment, { points, distanceM }: Advance): void {
    if (!points.length) return;
    const { track, tail } = current();
    head = {
      ...current(),
      tail: [...tail, ...toRows(points, !on.begun && track.pointCount > 0)],
      track: { ...track, ...extendedBy(track, points), distanceM: track.distanceM + distanceM },
    };
    store.setState(({ trail }) => ({ trail: trail && extendTrail(trail, points, !on.begun) }));
    on.begun = true;
  }

  function feed(on: Segment, fixes: readonly Fix[]): void {
    const within = (fix: Fix) =>
      position.takenAt(fix) >= on.from && position.takenAt(fix) <= on.until;
    advance(on, on.filter.push(fixes.filter(within)));
    if (on.until < Infinity) advance(on, on.filter.flush());
  }

  async function write(): Promise<void> {
    let unsaved = true;
    try {
      // The last point stays in the head, where a relaunch finds its time.
      head = await shelf.seal(current(), PAGE_ROWS, PAGE_ROWS + 1);
      await shelf.recording.save(head);
      unsaved = false;
    } finally {
      store.setState({ track: current().track, unsaved });
    }
  }

  async function take(fixes: readonly Fix[]): Promise<void> {
    if (!head || !segment) return;
    const { pointCount, state, updatedAt } = head.track;
    // The phone's clock was set back, after which every new fix would look like a repeat.
    if (state === 'recording' && Date.now() < updatedAt - LATENCY_MS) {
      halt();
      return carryOn();
    }
    feed(segment, fixes);
    const due = state === 'recording' && Date.now() - updatedAt >= HEARTBEAT_MS;
    if (!due && head.track.pointCount === pointCount) return;
    const told = store.getState().unsaved;
    clock();
    await write().catch((error: unknown) => told || Promise.reject(error));
  }

  function carryOn(): Promise<void> {
    const { fix } = position.getState();
    clock('recording');
    const from = Date.now() - LATENCY_MS;
    segment = { filter: createSegmentFilter(), from, until: Infinity, begun: false };
    feed(segment, fix ? [fix] : []);
    store.setState({ interrupted: false });
    return write();
  }

  function halt(): void {
    clock('paused');
    if (!segment) return;
    segment.until = Math.min(segment.until, Date.now());
    feed(segment, []);
  }

  async function letGo(): Promise<void> {
    await shelf.recording.clear();
    head = segment = undefined;
    store.setState(IDLE);
  }

  if (head?.track.state === 'recording') {
    // A user who opens the app may be far away by now. The system relaunches it unseen, to go on.
    const interrupted = position.isOnScreen();
    const [from, last] = [head.track.updatedAt - LATENCY_MS, toRuns(head.tail).flat().at(-1)];
    const joined = !interrupted && Date.now() - from < 2 * HEARTBEAT_MS;
    segment = {
      from,
      until: interrupted ? Date.now() - LATENCY_MS : Infinity,
      filter: createSegmentFilter(last, joined),
      begun: joined && last !== undefined,
    };
    if (interrupted) head = { ...head, track: { ...head.track, state: 'paused' } };
    else if (!joined) head = { ...head, track: { ...head.track, updatedAt: Date.now() } };
    store.setState({ interrupted });
  }
  store.setState({ track: head?.track ?? null });
  position.onFixes((fixes) => head && inTurn(() => take(fixes)));

  return {
    ...store,

    start: () =>
      inTurn(async () => {
        if (head) return;
        const [id, now] = [device.newId(), Date.now()];
        const name = `Track ${formatMoment(now)}`;
        const times = { startedAt: now, createdAt: now, updatedAt: now };
        const track = trackSchema.parse({
          id,
          name,
          ...times,
          ownerId: ownerId(),
          state: 'paused',
          recorded: true,
        });
        const empty = { track, key: id, pages: 0, tail: [] };
        await shelf.recording.save(empty);
        head = empty;
        store.setState({ trail: EMPTY_TRAIL });
        await carryOn();
      }),

    pause: () =>
      inTurn(() => {
        halt();
        store.setState({ interrupted: false });
        return write();
      }),

    resume: () =>
      inTurn(async () => void (current().track.state === 'paused' && (await carryOn()))),

    /** Saves the track and gives it. One with no points is not worth keeping, and gives null. */
    finish: () =>
      inTurn(async (): Promise<Track | null> => {
        halt();
        store.setState({ track: current().track });
        const sealed = await shelf.seal(current(), PAGE_ROWS, 1);
        const durationS = Math.round(sealed.track.durationS);
        const track: Track = { ...sealed.track, state: 'done', durationS };
        if (track.pointCount) await tracks.adopt({ ...sealed, track });
        await letGo();
        return track.pointCount ? track : null;
      }),

    loadTrail: () =>
      inTurn(async () => {
        if (!head || store.getState().trail) return;
        let trail = EMPTY_TRAIL;
        await shelf.read(head, (points, starts) => (trail = extendTrail(trail, points, starts)));
        store.setState({ trail });
      }),
  };
}
