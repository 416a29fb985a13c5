import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import { firebaseAuthClient } from '@platform/firebaseAuth';
import type { BackEnd } from '@platform/services';

// The package's React Native build exports this, and its default typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function connectFirebase(): BackEnd | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const functionsUrl = process.env.EXPO_PUBLIC_FUNCTIONS_URL;
  if (!apiKey || !projectId || !functionsUrl) return null;
  const auth = initializeAuth(initializeApp({ apiKey, projectId }), {
    persistence: getReactNativePersistence(AsyncStorage),
  });
  return { auth: firebaseAuthClient(auth), functionsUrl };
}
