import type { Fix } from '@core/position/fix';

import type { Unsubscribe, Watch } from './device';

/** What the system lets the app know of its location. */
export interface LocationPermit {
  access: 'unasked' | 'denied' | 'granted';
  /** The user allowed only a position that is blurred by a kilometre or more. */
  approximate: boolean;
  /** "Always", which lets the system relaunch a closed app for a fix. */
  background: boolean;
  /** The phone's own location switch. */
  switchedOn: boolean;
}

export interface Location {
  permit(): Promise<LocationPermit>;
  /** Called whenever the permit may have been changed from outside the app. */
  onPermitChange(listener: () => void): void;
  requestAccess(): Promise<void>;
  requestBackground(): Promise<void>;
  /** Fixes while the app is on screen. The first may be an old one that the system kept. */
  watchFixes: Watch<Fix>;
  watchCompass: Watch<{ magneticDeg: number; needsCalibration: boolean }>;
  /**
   * Keeps fixes coming with the screen off, under a lasting notification with this text. It
   * outlives the app, and can be started only from the foreground.
   */
  startBackground(purpose: string): Promise<void>;
  stopBackground(): Promise<void>;
  /**
   * Batches wait for the one handler, and the system keeps the app running until it has settled.
   * They may come late and in any order, and repeat what `watchFixes` gave.
   */
  onBackgroundFixes(handler: (fixes: Fix[]) => Promise<void>): void;
}

export interface Notifier {
  allowed(): Promise<boolean>;
  /** Shows the system's question, if it may still be asked. */
  requestAccess(): Promise<void>;
  notify(title: string, body: string): Promise<void>;
}

export interface NearbyDevice {
  id: string;
  name: string;
}

/** Serial links over Bluetooth LE. Both calls reject with a `UserError` that says what to do. */
export interface Bluetooth {
  scan(onFound: (device: NearbyDevice) => void): Promise<Unsubscribe>;
  connect(
    id: string,
    listener: { onBytes(bytes: Uint8Array): void; onLost(): void },
  ): Promise<Unsubscribe>;
}

export const BLUETOOTH_PROBLEMS = {
  off: 'Bluetooth is off. Switch it on to use a receiver.',
  denied: 'Backsight may not use Bluetooth. Allow it in the phone’s settings.',
  absent: 'This phone has no Bluetooth LE.',
  unreachable: 'The receiver does not answer. Check that it is on and close by.',
  notSerial: 'This device sends no NMEA over Bluetooth LE.',
};

export interface Positioning {
  location: Location;
  notifier: Notifier;
  bluetooth: Bluetooth;
}
