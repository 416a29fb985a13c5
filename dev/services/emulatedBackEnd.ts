import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';

import { firebaseAuthClient } from '@platform/firebaseAuth';
import type { BackEnd } from '@platform/services';

import { FUNCTIONS_URL, PROJECT_ID } from '../backEnd/project';
import { originOf } from '../ports';

/** The app's side of the emulators. Each `name` is a phone with its own sign-in. */
export function emulatedBackEnd(name: string, persistence: Persistence): BackEnd {
  const app = initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID }, name);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, originOf('auth'), { disableWarnings: true });
  return { auth: firebaseAuthClient(auth), functionsUrl: FUNCTIONS_URL };
}
