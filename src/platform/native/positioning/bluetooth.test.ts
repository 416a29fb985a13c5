import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { BLUETOOTH_PROBLEMS } from '@platform/positioning';

import { nativeBluetooth } from './bluetooth';

jest.mock('react-native-ble-plx', () => ({
  State: jest.requireActual('react-native-ble-plx').State,
  BleManager: jest.fn(),
}));

const subscription = () => ({ remove: jest.fn() });
const stream = (uuid) => ({ uuid, isNotifiable: true, monitor: jest.fn<any, any>(subscription) });
const service = (uuid, ...characteristics) => ({
  uuid,
  characteristics: async () => characteristics,
});
const BATTERY = service(
  '0000180f-0000-1000-8000-00805f9b34fb',
  stream('00002a19-0000-1000-8000-00805f9b34fb'),
);

function radio(state, ...services) {
  const manager = {
    onStateChange(listener) {
      void Promise.resolve().then(() => ['Unknown', state].forEach((each) => listener(each)));
      return subscription();
    },
    connectToDevice: async () => ({
      discoverAllServicesAndCharacteristics: async () => {},
      services: async () => services,
    }),
    onDeviceDisconnected: jest.fn<any, any>(subscription),
    cancelDeviceConnection: jest.fn(async () => {}),
  };
  jest
    .mocked(BleManager)
    .mockClear()
    .mockImplementation(() => manager as any);
  return manager;
}

const listener = { onBytes: jest.fn(), onLost: jest.fn() };

test('starts the radio only when asked, and streams from the serial service', async () => {
  const uart = stream('6e400003-b5a3-f393-e0a9-e50e24dcca9e');
  const manager = radio(
    'PoweredOn',
    BATTERY,
    service('f0', stream('f1')),
    service('6e400001', uart),
  );
  const bluetooth = nativeBluetooth();
  expect(BleManager).not.toHaveBeenCalled();

  const hangUp = await bluetooth.connect('rover', listener);
  uart.monitor.mock.lastCall[0](null, { value: btoa('$GP') });
  expect([...listener.onBytes.mock.lastCall[0]]).toEqual([36, 71, 80]);
  manager.onDeviceDisconnected.mock.lastCall[1]();
  expect(listener.onLost).toHaveBeenCalledTimes(1);
  hangUp();
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('rover');
});

test('says why it cannot connect, and leaves no link open', async () => {
  const connect = () => nativeBluetooth().connect('rover', listener);
  radio('PoweredOff');
  await expect(connect()).rejects.toThrow(BLUETOOTH_PROBLEMS.off);

  const manager = radio('PoweredOn', BATTERY);
  await expect(connect()).rejects.toThrow(BLUETOOTH_PROBLEMS.notSerial);
  expect(manager.cancelDeviceConnection).toHaveBeenCalled();

  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  await expect(connect()).rejects.toThrow(BLUETOOTH_PROBLEMS.denied);
});
