import { useStore } from 'zustand';

import { formatPrice } from '@core/account/products';
import { getCataloguePicture } from '@core/api/catalogue';
import type { CatalogueItem } from '@core/model/catalogueItem';
import { useApp } from '@features/shell/appContext';
import { mapOfItem } from '@state/online/downloads';

/** How a catalogue item stands for this user on this phone. */
export function useOffer(item: CatalogueItem) {
  const { api, library, purchases, platform } = useApp();
  const { id, edition } = item;
  return {
    map: useStore(library, ({ maps }) => mapOfItem(maps, id)),
    bought: useStore(purchases, ({ owned }) => owned.includes(id)),
    pending: useStore(purchases, ({ pending }) => pending.includes(id)),
    price: formatPrice(item, platform.device.locale().languageTag),
    pictureUri: api.urlOf(getCataloguePicture, { id, edition }),
  };
}
