import { nearby } from '@core/features/nearby';
import { sortBy } from '@core/sortBy';
import { openApp } from '@state/app';

import { testPlatform } from './platform';

export const point = (lon = 7, lat = 46) =>
  ({ geometry: { type: 'Point', coordinates: [lon, lat] } }) as any;

/** The app on a new phone, or launched again on the phone of an earlier one. */
export async function launch(before?, plan = 'pro') {
  const platform = testPlatform(
    before && { files: before.platform.files, keyValue: before.platform.keyValue },
  );
  platform.setPlan(plan as any);
  return { ...(await openApp(platform)), platform };
}

export const photoFiles = ({ platform }) =>
  [...platform.files.stored.keys()].filter((path) => path.startsWith('photos/')).sort();

/** Every layer by name, with its features. */
export function everything(app) {
  const layers = sortBy<any>(Object.values(app.layers.getState().layers), ({ name }) => name);
  return Promise.all(
    layers.map(async (layer) => ({ ...layer, features: await app.features.load(layer.id) })),
  );
}

/** What a tap would find, of any layer. */
export async function near(app, at, withinM) {
  await everything(app);
  return Object.values<any>(app.features.getState().contents).flatMap((contents) =>
    nearby(contents, at, withinM),
  );
}

export async function addPhoto({ drafts, features }, id, uri) {
  drafts.edit(features.get(id));
  await drafts.addTakenPhoto({ uri });
  await drafts.save();
}

/** Sends the app to the background, where it tidies its files, and back. */
export async function putAway({ platform }) {
  platform.phone.setState({ foreground: false });
  await new Promise((resolve) => setImmediate(resolve));
  platform.phone.setState({ foreground: true });
}
