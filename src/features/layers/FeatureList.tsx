import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

import { symbolOf } from '@core/features/symbols';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import { formatMoment } from '@core/text/dates';
import { formatCount } from '@core/units/number';
import { useApp } from '@features/shell/appContext';
import { SymbolMark } from '@features/symbols/SymbolMark';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';
import { Thumb } from '@ui/Thumb';

import { featureTitle } from './labels';
import { useShowFeature } from './useShowFeature';

/** The list lays out every row that it is given, so it is given more only as it is scrolled. */
const ROWS_AT_A_TIME = 500;

function FeatureRow({ feature, layer }: { feature: Feature; layer: Layer }) {
  const { files } = useApp().platform;
  const showFeature = useShowFeature();
  const { photos, note, createdAt } = feature;
  return (
    <ListRow
      title={featureTitle(feature)}
      detail={
        formatMoment(createdAt) + (photos.length ? ` · ${formatCount(photos.length, 'photo')}` : '')
      }
      leading={
        <Thumb size={48} uri={photos[0] && files.uri(photos[0].localPath)}>
          <SymbolMark symbol={symbolOf(feature, layer)} type={layer.geometryType} size={22} />
        </Thumb>
      }
      onPress={() => showFeature(feature)}
    >
      {note ? (
        <Text kind="small" numberOfLines={1}>
          {note.slice(0, 200)}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** Newest first. */
export function FeatureList({ features, layer }: { features: readonly Feature[]; layer: Layer }) {
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const shown = useMemo(() => features.slice(-rows).reverse(), [features, rows]);
  return (
    <FlashList
      testID="features"
      data={shown}
      extraData={layer}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={10}
      onEndReached={() => setRows(shown.length + ROWS_AT_A_TIME)}
      renderItem={({ item }) => <FeatureRow feature={item} layer={layer} />}
    />
  );
}
