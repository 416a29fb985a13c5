import { portOf } from '../ports';
import { PROJECT_ID } from './project';

/** Points Google's libraries at the emulators, and keeps them from probing for a cloud machine. */
export const EMULATOR_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${portOf('firestore')}`,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${portOf('auth')}`,
};
