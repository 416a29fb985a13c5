import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { TYPE_NOUNS } from '@core/features/geometry';
import { searchFeatures } from '@core/features/search';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import { formatNumber } from '@core/units/number';
import { useGoToMap } from '@features/map/useGoToMap';
import { useProTool } from '@features/plans/useProTool';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { goBack } from '@ui/goBack';
import { IconButton } from '@ui/IconButton';
import { Screen } from '@ui/Screen';
import { SearchField } from '@ui/SearchField';
import { Text } from '@ui/Text';

import { FeatureList } from './FeatureList';
import { LayerMenu } from './LayerMenu';
import { useFeatures, useLayer } from './useFeatures';
import { useLayerSummary } from './useLayerSummary';
import { useZoomToLayer } from './useZoomToLayer';

/** The last results stay until the next are in. Null when there is no query. */
function useFound(features: readonly Feature[] | undefined, query: string) {
  const [found, setFound] = useState<{ query: string; features: Feature[] } | null>(null);
  if (found && !query) setFound(null);
  useEffect(() => {
    if (!features || !query) return;
    const search = new AbortController();
    searchFeatures(features, query, 'everything', search.signal).then(
      (results) => search.signal.aborted || setFound({ query, features: results }),
      () => {},
    );
    return () => search.abort();
  }, [features, query]);
  return found;
}

function LayerContents({ layer }: { layer: Layer }) {
  const goToMap = useGoToMap();
  const fields = useProTool('schemaEditing');
  const features = useFeatures(layer.id);
  const summary = useLayerSummary(layer);
  const [query, setQuery] = useState('');
  const found = useFound(features, query.trim());
  const nouns = `${TYPE_NOUNS[layer.geometryType]}s`;

  if (!features) return <EmptyState icon="busy" text={`Reading ${summary}`} />;
  if (!features.length) {
    const how = layer.geometryType === 'point' ? 'Tap Placemark' : 'Draw with Measure';
    return (
      <EmptyState
        icon="map-marker-plus-outline"
        text={`No ${nouns} yet.`}
        detail={`${how} on the map to add one.`}
      >
        <Button label="Open the map" onPress={() => goToMap({ tool: null })} />
        <Button
          kind="text"
          icon={fields.locked ? 'lock-outline' : 'form-select'}
          label="Attribute fields"
          onPress={fields.guard(() => router.push(`/layer/${layer.id}/schema`))}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <SearchField
        label="Search names, notes and attributes"
        value={query}
        onChangeText={setQuery}
      />
      <Text aria-live="polite" kind="smallStrong" tone="muted">
        {found
          ? `${formatNumber(found.features.length)} of ${formatNumber(features.length)}`
          : summary}
      </Text>
      {found?.features.length === 0 ? (
        <EmptyState icon="magnify" text={`No ${nouns} have those words.`} />
      ) : (
        <FeatureList key={found?.query} features={found?.features ?? features} layer={layer} />
      )}
    </>
  );
}

export function LayerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const layer = useLayer(id);
  const zoomTo = useZoomToLayer();
  const [menu, setMenu] = useState(false);
  const actions = layer && (
    <>
      <IconButton icon="map-outline" label="Show on map" onPress={() => zoomTo(id)} />
      <IconButton
        icon="dots-vertical"
        label={`Options for ${layer.name}`}
        onPress={() => setMenu(true)}
      />
    </>
  );
  return (
    <Screen title={layer?.name ?? 'Layer'} actions={actions} scroll={false}>
      {layer ? (
        <LayerContents layer={layer} />
      ) : (
        <EmptyState icon="layers-off-outline" text="This layer has been deleted." />
      )}
      {menu && <LayerMenu layerId={id} onClose={() => setMenu(false)} onDeleted={goBack} />}
    </Screen>
  );
}
