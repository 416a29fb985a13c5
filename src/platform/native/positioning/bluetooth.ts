import { toByteArray } from 'base64-js';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, type Characteristic, type Device, State } from 'react-native-ble-plx';

import { UserError } from '@core/errors';
import { type Bluetooth, BLUETOOTH_PROBLEMS } from '@platform/positioning';

/** The characteristic that streams, in Nordic's, u-blox's, HM-10's and Microchip's serial services. */
const SERIAL_STREAMS = [
  '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  '2456e1b9-26e2-8f83-e744-f34f01e9d703',
  '0000ffe1-0000-1000-8000-00805f9b34fb',
  '49535343-1e4d-4bd9-ba61-23c647249616',
];

/** Battery level, device information and the Bluetooth SIG's other services. */
const STANDARD_SERVICE = /^000018/;

const RADIO_PROBLEMS: Partial<Record<State, string>> = {
  [State.PoweredOff]: BLUETOOTH_PROBLEMS.off,
  [State.Unauthorized]: BLUETOOTH_PROBLEMS.denied,
  [State.Unsupported]: BLUETOOTH_PROBLEMS.absent,
};

const ignore = () => {};

function androidPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= 31
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** iOS does not know the radio's state until it has started, and the user has answered. */
const radioOn = (manager: BleManager) =>
  new Promise<void>((resolve, reject) => {
    const watching = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      watching.remove();
      if (state === State.PoweredOn) resolve();
      else reject(new UserError(RADIO_PROBLEMS[state]));
    }, true);
  });

/** A known serial service if there is one, or else the maker's own first stream. */
async function serialStream(device: Device): Promise<Characteristic> {
  await device.discoverAllServicesAndCharacteristics();
  const services = (await device.services()).filter(({ uuid }) => !STANDARD_SERVICE.test(uuid));
  const streams = (await Promise.all(services.map((service) => service.characteristics())))
    .flat()
    .filter(({ isNotifiable, isIndicatable }) => isNotifiable || isIndicatable);
  const stream = streams.find(({ uuid }) => SERIAL_STREAMS.includes(uuid)) ?? streams[0];
  if (!stream) throw new UserError(BLUETOOTH_PROBLEMS.notSerial);
  return stream;
}

export function nativeBluetooth(): Bluetooth {
  // Making the manager shows iOS's permission question, so it waits until a receiver is wanted.
  let made: BleManager | undefined;
  async function ready(): Promise<BleManager> {
    const held = await Promise.all(
      androidPermissions().map((each) => PermissionsAndroid.check(each)),
    );
    if (held.includes(false)) throw new UserError(BLUETOOTH_PROBLEMS.denied);
    made ??= new BleManager();
    await radioOn(made);
    return made;
  }

  return {
    async scan(onFound) {
      // Only a scan asks: connecting also happens unbidden, and again after each failure.
      if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(androidPermissions());
      const manager = await ready();
      // Unfiltered, because receivers often leave their serial service out of what they advertise.
      await manager.startDeviceScan(null, null, (_error, device) => {
        const name = device?.localName ?? device?.name;
        if (device && name) onFound({ id: device.id, name });
      });
      return () => void manager.stopDeviceScan().catch(ignore);
    },

    async connect(id, { onBytes, onLost }) {
      const manager = await ready();
      const hangUp = () => manager.cancelDeviceConnection(id).catch(ignore);
      try {
        const device = await manager.connectToDevice(id, { requestMTU: 247, timeout: 15_000 });
        const stream = await serialStream(device);
        const subscriptions = [
          manager.onDeviceDisconnected(id, onLost),
          stream.monitor((error, changed) => {
            if (error) onLost();
            else if (changed?.value) onBytes(toByteArray(changed.value));
          }),
        ];
        return () => {
          subscriptions.forEach((subscription) => subscription.remove());
          void hangUp();
        };
      } catch (error) {
        await hangUp();
        throw error instanceof UserError ? error : new UserError(BLUETOOTH_PROBLEMS.unreachable);
      }
    },
  };
}
