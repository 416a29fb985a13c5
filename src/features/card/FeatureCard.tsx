import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { anchorOf } from '@core/features/geometry';
import { symbolOf } from '@core/features/symbols';
import { distanceM } from '@core/geo/sphere';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import { formatDistance } from '@core/units/distance';
import { useFenceAround } from '@features/geofences/useFenceAround';
import { featureTitle } from '@features/layers/labels';
import { useFeature, useLayer } from '@features/layers/useFeatures';
import { WordAddressLine } from '@features/search/WordAddressLine';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { SymbolMark } from '@features/symbols/SymbolMark';
import { useFollowLine } from '@features/tracks/useFollowLine';
import { IconButton } from '@ui/IconButton';
import { MenuSheet } from '@ui/MenuSheet';
import { Row } from '@ui/Row';
import { Sheet } from '@ui/Sheet';
import { SheetHeader } from '@ui/SheetHeader';
import { Text } from '@ui/Text';
import { space } from '@ui/tokens';

import { FeatureActions } from './FeatureActions';
import { FeatureFacts } from './FeatureFacts';
import { MovePanel } from './MovePanel';

function Subtitle({ feature, layer }: { feature: Feature; layer: Layer }) {
  const units = useUnits();
  const { geometry } = feature;
  const at = useMemo(() => (geometry.type === 'Point' ? anchorOf(geometry) : null), [geometry]);
  const away = useStore(useApp().position, ({ fix }) =>
    fix && at ? ` · ${formatDistance(distanceM(fix.at, at), units)} away` : '',
  );
  return (
    <Row gap="xs" style={{ marginTop: -space.md }}>
      <SymbolMark symbol={symbolOf(feature, layer)} type={layer.geometryType} size={18} />
      <Text kind="small" tone="muted" numberOfLines={1} style={{ flex: 1 }}>
        {layer.name + away}
      </Text>
    </Row>
  );
}

export function FeatureCard() {
  const { selection, mapView } = useApp();
  const { featureId, moving } = useStore(selection);
  const feature = useFeature(featureId);
  const layer = useLayer(feature?.layerId);
  const [fenceAround, followLine] = [useFenceAround(), useFollowLine()];
  const { height } = useWindowDimensions();
  const [sheet, setSheet] = useState<'more' | 'words' | null>(null);
  if (!feature || !layer) return null;
  if (moving) return <MovePanel feature={feature} />;

  const { geometry } = feature;
  const name = featureTitle(feature);
  const isLine = geometry.type === 'LineString' || geometry.type === 'MultiLineString';
  return (
    <>
      <SheetHeader
        title={name}
        actions={<IconButton icon="dots-vertical" label="More" onPress={() => setSheet('more')} />}
        onClose={() => mapView.setTool(null)}
      />
      <Subtitle feature={feature} layer={layer} />
      <ScrollView
        key={feature.id}
        nestedScrollEnabled
        persistentScrollbar
        tabIndex={0}
        style={{ maxHeight: 0.26 * height }}
        contentContainerStyle={{ gap: space.sm }}
      >
        <FeatureFacts feature={feature} layer={layer} />
      </ScrollView>
      <FeatureActions feature={feature} />
      {sheet === 'more' && (
        <MenuSheet
          title={name}
          onClose={() => setSheet(null)}
          items={[
            // Only on request, because looking it up sends the point to the server.
            geometry.type === 'Point' && {
              icon: 'format-quote-close',
              title: 'Three-word address',
              onPress: () => setSheet('words'),
            },
            isLine && {
              icon: 'routes',
              title: 'Follow this line',
              onPress: () => followLine({ name, geometry }),
            },
            {
              icon: 'bell-ring-outline',
              title: 'Make a geofence',
              onPress: () => fenceAround({ name, geometry }),
            },
            {
              icon: 'format-list-bulleted',
              title: 'Open its layer',
              onPress: () => router.push(`/layer/${layer.id}`),
            },
          ]}
        />
      )}
      {sheet === 'words' && (
        <Sheet title={name} onClose={() => setSheet(null)}>
          <View style={{ paddingRight: space.md }}>
            <WordAddressLine at={anchorOf(geometry)} />
          </View>
        </Sheet>
      )}
    </>
  );
}
