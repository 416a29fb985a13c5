import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';

import { LayerMenu } from './LayerMenu';
import { LayerRow } from './LayerRow';
import { useLayers } from './useFeatures';

export function LayerList({ onCreate }: { onCreate: () => void }) {
  const layers = useLayers();
  const [menuId, setMenuId] = useState<string | null>(null);
  return (
    <>
      {layers.length ? (
        <FlashList
          data={layers}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <LayerRow layer={item} onMenu={setMenuId} />}
        />
      ) : (
        <EmptyState
          icon="layers-plus"
          text="No layers yet."
          detail="Drop a placemark on a map, import a KML, GPX or CSV file, or start a layer here."
        >
          <Button label="New layer" onPress={onCreate} />
        </EmptyState>
      )}
      {menuId !== null && <LayerMenu layerId={menuId} onClose={() => setMenuId(null)} />}
    </>
  );
}
