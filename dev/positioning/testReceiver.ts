import { UserError } from '@core/errors';
import { type Bluetooth, BLUETOOTH_PROBLEMS } from '@platform/positioning';

import { watchKnob } from '../browser/watchKnob';
import { groundHeightM, strayFrom } from './ground';
import { gps, receiver } from './knobs';
import { sentencesAt } from './nmeaText';

const PIECE_BYTES = 20;
const ACCURACY_M: Record<number, number> = { 2: 0.6, 4: 0.02, 5: 0.25 };

function requireRadio(): void {
  const { bluetooth } = receiver.getState();
  if (bluetooth !== 'on') throw new UserError(BLUETOOTH_PROBLEMS[bluetooth]);
}

function epochNow(): Uint8Array {
  const { at, speedMps } = gps.getState();
  const { quality, gst } = receiver.getState();
  const accuracyM = ACCURACY_M[quality] ?? 2;
  const text = sentencesAt({
    at: strayFrom(at, accuracyM),
    time: Date.now(),
    heightM: groundHeightM(at),
    quality,
    speedMps,
    ...(gst && { accuracyM }),
  });
  return new TextEncoder().encode(text);
}

/** A receiver at the simulated position, which streams NMEA in pieces as Bluetooth LE does. */
export const testReceiver: Bluetooth = {
  async scan(onFound) {
    requireRadio();
    const watchPower = watchKnob(receiver, ({ power }) => power !== 'off');
    return watchPower((on) => on && onFound({ id: 'test-receiver', name: 'Test receiver' }));
  },
  async connect(_id, { onBytes, onLost }) {
    requireRadio();
    if (receiver.getState().power === 'off') throw new UserError(BLUETOOTH_PROBLEMS.unreachable);
    const timer = setInterval(() => {
      const { power, bluetooth } = receiver.getState();
      if (power === 'off' || bluetooth !== 'on') return onLost();
      if (power === 'silent') return;
      const bytes = epochNow();
      for (let start = 0; start < bytes.length; start += PIECE_BYTES)
        onBytes(bytes.subarray(start, start + PIECE_BYTES));
    }, 200);
    return () => clearInterval(timer);
  },
};
