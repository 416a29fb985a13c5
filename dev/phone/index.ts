import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Alert, Platform } from 'react-native';

import { mountApp } from '@features/shell/mountApp';
import { createNativePlatform } from '@platform/native';
import { launchApp } from '@state/app';

import { type CardOutcome, fakeBilling } from '../../test/billing/fakeBilling';
import { emulatedBackEnd } from '../services/emulatedBackEnd';

// Android's dialog holds three buttons.
const decide = (itemId: string) =>
  new Promise<CardOutcome>((resolve) =>
    Alert.alert('Test store', `${itemId}, on the test card. No money moves.`, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(null) },
      { text: 'Decline', onPress: () => resolve('declined') },
      { text: 'Approve', onPress: () => resolve('paid') },
    ]),
  );

const store = Platform.OS === 'ios' ? 'apple' : 'google';

mountApp(
  launchApp({
    ...createNativePlatform(),
    backEnd: emulatedBackEnd('phone', getReactNativePersistence(AsyncStorage)),
    billing: fakeBilling({ store, shopper: `${store}-phone`, decide }),
  }),
);
