import { UserError } from '@core/errors';
import { type Fix, phoneFix } from '@core/position/fix';
import {
  type Bluetooth,
  BLUETOOTH_PROBLEMS,
  type Location,
  type LocationPermit,
  type Notifier,
} from '@platform/positioning';

type Known = Partial<Fix> & Pick<Fix, 'at'>;

const whole = (fix: Known) => phoneFix({ accuracyM: 5, time: Date.now(), ...fix });

function listeners<Listener>() {
  const all = new Set<Listener>();
  const watch = (listener: Listener) => {
    all.add(listener);
    return () => void all.delete(listener);
  };
  return { all, watch };
}

export function testPositioning() {
  const fixes = listeners<(fix: Fix) => void>();
  const compass = listeners<Parameters<Location['watchCompass']>[0]>();
  const permits = listeners<() => void>();
  const links = listeners<Parameters<Bluetooth['connect']>[1]>();
  let handleBatch: (batch: Fix[]) => Promise<void>;

  const gps = {
    permit: {
      access: 'granted',
      approximate: false,
      background: true,
      switchedOn: true,
    } as LocationPermit,
    /** The text of the lasting notification, while the background task runs. */
    backgroundPurpose: null as string | null,
    notifications: [] as { title: string; body: string }[],
    receiver: { id: 'receiver-1', name: 'Test receiver' },
    receiverInRange: true,
    running: () => ({
      fixes: fixes.all.size > 0,
      compass: compass.all.size > 0,
      receiver: links.all.size > 0,
    }),
    setPermit(change: Partial<LocationPermit>) {
      gps.permit = { ...gps.permit, ...change };
      permits.all.forEach((listener) => listener());
    },
    sendBatch: (batch: Known[]) => handleBatch(batch.map(whole)),
    sendCompass: (magneticDeg: number, needsCalibration = false) =>
      compass.all.forEach((listener) => listener({ magneticDeg, needsCalibration })),
    sendNmea: (text: string) =>
      links.all.forEach((link) => link.onBytes(new TextEncoder().encode(text))),
    dropReceiver: () => links.all.forEach((link) => link.onLost()),
  };

  const location: Location = {
    permit: async () => gps.permit,
    onPermitChange: permits.watch,
    async requestAccess() {
      if (gps.permit.access === 'unasked') gps.permit = { ...gps.permit, access: 'granted' };
    },
    requestBackground: async () => {},
    watchFixes: fixes.watch,
    watchCompass: compass.watch,
    startBackground: async (purpose) => void (gps.backgroundPurpose = purpose),
    stopBackground: async () => void (gps.backgroundPurpose = null),
    onBackgroundFixes: (handler) => void (handleBatch = handler),
  };
  const notifier: Notifier = {
    allowed: async () => true,
    requestAccess: async () => {},
    notify: async (title, body) => void gps.notifications.push({ title, body }),
  };
  const bluetooth: Bluetooth = {
    async scan(onFound) {
      onFound(gps.receiver);
      return () => {};
    },
    async connect(_id, listener) {
      if (!gps.receiverInRange) throw new UserError(BLUETOOTH_PROBLEMS.unreachable);
      return links.watch(listener);
    },
  };
  return {
    location,
    notifier,
    bluetooth,
    gps,
    sendFix: (fix: Known) => fixes.all.forEach((listener) => listener(whole(fix))),
  };
}
