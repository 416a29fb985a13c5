import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { CatalogueItem } from '@core/model/catalogueItem';
import type { MapDoc } from '@core/model/mapDoc';
import { useGoToMap } from '@features/map/useGoToMap';
import { CheckoutSheet } from '@features/plans/CheckoutSheet';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { ProgressBar } from '@ui/ProgressBar';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';
import { space, touch } from '@ui/tokens';

import { CATALOGUE_OFFLINE } from './ItemList';
import { useOffer } from './useOffer';

function LibraryActions({ map: { id, name, state, error } }: { map: MapDoc }) {
  const { library, downloads, notices } = useApp();
  const goToMap = useGoToMap();
  const fraction = useStore(library, ({ progress }) => progress[id]?.fraction ?? 0);

  if (state === 'ready')
    return (
      <Button large icon="map-outline" label="Open map" onPress={() => goToMap({ mapId: id })} />
    );
  if (state === 'failed') {
    return (
      <>
        <Banner tone="danger" text={`Download failed. ${error ?? ''}`} />
        <Button large label="Retry" onPress={() => notices.attempt(() => downloads.retry(id))} />
      </>
    );
  }
  return (
    <Row gap="lg" style={{ minHeight: touch.walking }}>
      <View style={{ flex: 1, gap: space.sm }}>
        <Text kind="strong">
          {state === 'downloading' ? 'Downloading' : 'Preparing'}, {Math.round(fraction * 100)}%
        </Text>
        <ProgressBar label={name} fraction={fraction} />
      </View>
      <Button
        kind="outline"
        label="Cancel"
        onPress={() => notices.attempt(() => library.remove(id))}
      />
    </Row>
  );
}

/** The next step towards having a map: buy it, download it, wait for it or open it. */
export function ItemActions({ item }: { item: CatalogueItem }) {
  const { downloads, connection, notices } = useApp();
  const { map, bought, pending, price } = useOffer(item);
  const online = useStore(connection, (state) => state.online);
  const [buying, setBuying] = useState(false);

  function step() {
    if (map) return <LibraryActions map={map} />;
    if (!online) return <Banner icon="cloud-off-outline" text={CATALOGUE_OFFLINE} />;
    if (bought || item.priceCents === 0) {
      const download = () => notices.attempt(() => downloads.start(item));
      return <Button large icon="tray-arrow-down" label="Download" onPress={download} />;
    }
    if (pending)
      return (
        <Banner icon="clock-outline" text="Payment pending. The download starts when it clears." />
      );
    return <Button large label={`Buy for ${price}`} onPress={() => setBuying(true)} />;
  }

  return (
    <>
      {step()}
      {buying && <CheckoutSheet item={item} onClose={() => setBuying(false)} />}
    </>
  );
}
