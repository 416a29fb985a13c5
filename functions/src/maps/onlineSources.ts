import type { Firestore } from 'firebase-admin/firestore';

import type { GoogleSource, OnlineSource, XyzSource } from '@core/model/onlineSource';

export const MOST_SOURCES = 100;

const google = (googleMapType: GoogleSource['googleMapType'], name: string): GoogleSource => ({
  id: `google.${googleMapType}`,
  name,
  googleMapType,
  attribution: 'Google Maps',
  minZoom: 0,
  maxZoom: 22,
});

const SHIPPED = [
  google('roadmap', 'Roads'),
  google('satellite', 'Satellite'),
  google('terrain', 'Terrain'),
];

export const sourcesIn = (db: Firestore) => db.collection('onlineSources');

/** Google's three, then those that the operator added. */
export async function curatedSources(db: Firestore): Promise<OnlineSource[]> {
  const { docs } = await sourcesIn(db).limit(MOST_SOURCES).get();
  return [...SHIPPED, ...docs.map((doc) => doc.data() as XyzSource)];
}
