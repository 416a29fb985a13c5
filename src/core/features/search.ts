import type { Feature } from '@core/model/feature';
import { forEachPaced, pacer } from '@core/pace';
import { matcherFor } from '@core/text/search';

const TEXTS = {
  name: ({ name }: Feature) => name,
  everything: ({ name, note, attributes }: Feature) =>
    `${name} ${note} ${Object.values(attributes).join(' ')}`,
};

/** The features that hold every word of the query. It yields to the screen as it goes. */
export async function searchFeatures(
  features: readonly Feature[],
  query: string,
  within: keyof typeof TEXTS,
  signal?: AbortSignal,
): Promise<Feature[]> {
  const matches = matcherFor(query);
  const found: Feature[] = [];
  await forEachPaced(
    features,
    (feature) => matches(TEXTS[within](feature)) && found.push(feature),
    pacer(signal),
  );
  return found;
}
