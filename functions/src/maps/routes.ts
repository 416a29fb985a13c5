import { listOnlineSources } from '@core/api/catalogue';
import { findThreeWords, getThreeWords, searchPlaces } from '@core/api/search';

import { type Route, route } from '../http/route';
import { catalogueRoutes } from './catalogue/routes';
import { searchGazetteer } from './gazetteer/search';
import { curatedSources } from './onlineSources';
import { wordsAt } from './words/address';
import { lookUpWords } from './words/lookUp';

export const mapRoutes: Route[] = [
  ...catalogueRoutes,
  route(listOnlineSources, (_, { db }) => curatedSources(db)),
  route(searchPlaces, ({ text, near }, { db }) => searchGazetteer(db, text, near)),
  route(findThreeWords, async ({ words, near }) => lookUpWords(words, near)),
  route(getThreeWords, async ({ at }) => wordsAt(at)),
];
