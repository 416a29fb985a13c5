import { createStore } from 'zustand/vanilla';

import type { Epoch } from '@core/nmea/epochs';
import { hasProTools } from '@core/plans';
import type { Fix } from '@core/position/fix';
import type { NearbyDevice } from '@platform/positioning';
import type { Account } from '@state/account';
import type { Base } from '@state/base';

import type { GpsSettings } from './gpsSettings';
import { openReceiverLink } from './receiverLink';

const SILENCE_MS = 5000;

interface State {
  link: 'off' | 'connecting' | 'connected';
  /** Why the last call failed. */
  problem: string | null;
  /** What the receiver last said; null while it is silent. */
  epoch: Epoch | null;
  /** Whether it is the source of positions. */
  live: boolean;
}

const OFF: State = { link: 'off', problem: null, epoch: null, live: false };

export type Receiver = ReturnType<typeof createReceiver>;

/** The external receiver: pairing it, and whether its fixes or the phone's are the ones to use. */
export function createReceiver(
  { platform: { bluetooth }, entitlement, notices }: Base & Account,
  settings: GpsSettings,
) {
  const store = createStore<State>(() => OFF);
  let link: ReturnType<typeof openReceiverLink> | undefined;
  let deliver: ((fix: Omit<Fix, 'time'>) => void) | undefined;
  let awake = false;
  let [heardAt, fixedAt] = [0, 0];
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  const name = () => settings.getState().receiver?.name ?? 'Receiver';

  function checkSilence(): void {
    clearTimeout(watchdog);
    const { live, epoch } = store.getState();
    if (!epoch) return;
    const leftMs = (live ? fixedAt : heardAt) + SILENCE_MS - Date.now();
    if (leftMs > 0) {
      watchdog = setTimeout(checkSilence, leftMs);
    } else if (live) {
      store.setState({ live: false });
      const why = epoch.fix ? 'stopped sending' : 'lost its fix';
      notices.show(`${name()} ${why}. Using the internal GPS.`);
      checkSilence();
    } else {
      store.setState({ epoch: null });
    }
  }

  function remember({ quality: lastFixQuality, hdop: lastHdop }: Epoch): Promise<void> {
    return settings.save(({ receiver }) => ({
      receiver: receiver && { ...receiver, lastFixQuality, lastHdop },
    }));
  }

  function onEpoch(epoch: Epoch): void {
    const before = store.getState();
    heardAt = Date.now();
    store.setState({ epoch, live: before.live || epoch.fix !== null });
    if (epoch.fix) {
      fixedAt = heardAt;
      if (!before.live) notices.show(`Using ${name()} for your position.`);
      if (epoch.quality !== before.epoch?.quality) void notices.attempt(() => remember(epoch));
      deliver?.({ ...epoch.fix, source: name() });
    }
    checkSilence();
  }

  function settle(): void {
    const { receiver, useReceiver } = settings.getState();
    const wanted = awake && useReceiver && hasProTools(entitlement.getState().plan);
    const id = wanted ? receiver?.id : undefined;
    if (id === link?.id) return;
    link?.close();
    link = undefined;
    clearTimeout(watchdog);
    store.setState(id === undefined ? OFF : { ...OFF, link: 'connecting' });
    if (id === undefined) return;
    link = openReceiverLink(bluetooth, id, {
      onEpoch,
      onLink: ({ connected, problem }) =>
        store.setState({ link: connected ? 'connected' : 'connecting', problem }),
    });
  }

  settings.subscribe(settle);
  entitlement.subscribe(settle);

  return {
    ...store,
    onFix: (listener: typeof deliver) => void (deliver = listener),

    /** The link is kept only while the app is on screen or working in the background. */
    setAwake(next: boolean): void {
      awake = next;
      settle();
    },

    /** Goes by the clock, since no timer can be relied on in the background. */
    isLive(): boolean {
      link?.nudge();
      checkSilence();
      return store.getState().live;
    },

    async scan(onFound: (device: NearbyDevice) => void) {
      entitlement.require('externalReceiver');
      return bluetooth.scan(onFound);
    },

    /** With no device, it is the remembered one. */
    async connect(device?: NearbyDevice): Promise<void> {
      entitlement.require('externalReceiver');
      const unheard = { transport: 'bluetooth', lastFixQuality: 0, lastHdop: null } as const;
      await settings.save({
        useReceiver: true,
        ...(device && { receiver: { ...device, ...unheard } }),
      });
    },
    disconnect: () => settings.save({ useReceiver: false }),
    forget: () => settings.save({ useReceiver: false, receiver: null }),
  };
}
