import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { offerSystems, type Extent, type Offer } from '@core/crs/landing';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { Row } from '@ui/Row';
import { SearchField } from '@ui/SearchField';
import { Text } from '@ui/Text';
import { space } from '@ui/tokens';
import { useHardwareBack } from '@ui/useHardwareBack';

import { LandingPreview } from './LandingPreview';
import { OfferRow } from './OfferRow';
import { useKnownPlace } from './useKnownPlace';

interface Props {
  extent: Extent;
  onChoose: (code: string) => void;
}

/** Asks which system a file's coordinates are in. It fills a screen or a full-height sheet. */
export function CrsPicker({ extent, onChoose }: Props) {
  const known = useKnownPlace();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Offer | null>(null);
  const query = useDeferredValue(typed.trim());
  const offers = useMemo(() => offerSystems(query, extent, known?.at), [query, extent, known]);
  useHardwareBack(() => setChosen(null), chosen !== null);

  if (chosen?.landing) {
    return (
      <View style={styles.fill}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.preview}>
          <OfferRow offer={chosen} known={known} />
          <LandingPreview system={chosen.system} landing={chosen.landing} known={known} />
        </ScrollView>
        <Row>
          <Button large grow kind="outline" label="Back" onPress={() => setChosen(null)} />
          <Button large grow label="Use this system" onPress={() => onChoose(chosen.system.code)} />
        </Row>
      </View>
    );
  }
  return (
    <View style={styles.fill}>
      <SearchField label="Name, place or EPSG code" value={typed} onChangeText={setTyped} />
      {!query && offers.length > 0 && (
        <Text kind="label" tone="muted">
          Likely systems
        </Text>
      )}
      <FlashList
        key={query}
        data={offers}
        keyExtractor={({ system }) => system.code}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <OfferRow
            offer={item}
            known={known}
            onPress={item.landing ? () => setChosen(item) : undefined}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            text={query ? 'No system that Backsight can use matches.' : 'Search for the system.'}
            detail="Its name or code is often in the map’s margin. Try “UTM 10N”, “Oregon North” or “27700”."
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, gap: space.md },
  preview: { flexGrow: 1, gap: space.md },
});
