import type { LocationPermit } from '@platform/positioning';

import { createKnobs } from '../browser/knobs';
import { PRACTICE_CENTRE } from '../practice/place';

export const gps = createKnobs('gps', {
  at: PRACTICE_CENTRE,
  /** From true north. */
  headingDeg: 30,
  accuracyM: 5,
  speedMps: 0,
  /** How far fixes stray from `at`. */
  noiseM: 0,
  /** Set this to walk that far at once, as if the time had passed with the screen off. */
  skipM: 0,
  /** How far those walks have put the satellites' clock ahead. */
  skippedMs: 0,
  signal: true,
  compass: 'good' as 'good' | 'uncalibrated' | 'none',
  access: 'granted' as LocationPermit['access'],
  background: 'granted' as LocationPermit['access'],
  approximate: false,
  switchedOn: true,
});

export const receiver = createKnobs('receiver', {
  bluetooth: 'on' as 'on' | 'off' | 'denied',
  power: 'streaming' as 'streaming' | 'silent' | 'off',
  quality: 4,
  gst: true,
});

export const notifications = createKnobs('notifications', {
  access: 'granted' as LocationPermit['access'],
  /** The lasting one of the background task. */
  ongoing: null as string | null,
  shown: [] as { title: string; body: string }[],
});
