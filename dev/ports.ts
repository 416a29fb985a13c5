const SERVICES = [
  'app',
  'auth',
  'firestore',
  'firestoreSocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'smtp',
  'inbox',
  'stores',
  'mapFiles',
  'tiles',
] as const;

// A page knows the first port from its own address.
const first = Number(globalThis.location?.port || process.env.BACKSIGHT_PORT || 8081);

/** Every dev server listens on loopback, on the ports from BACKSIGHT_PORT up. */
export const portOf = (service: (typeof SERVICES)[number]): number =>
  first + SERVICES.indexOf(service);

export const originOf = (service: (typeof SERVICES)[number]): string =>
  `http://${service === 'app' ? 'localhost' : '127.0.0.1'}:${portOf(service)}`;

export const PANEL_PATH = '/panel';
