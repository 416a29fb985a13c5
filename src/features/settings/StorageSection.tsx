import { useFocusEffect } from 'expo-router';
import prettyBytes from 'pretty-bytes';
import { useCallback, useState } from 'react';

import { formatCount } from '@core/units/number';
import { UNKNOWN } from '@core/units/quantity';
import { useApp } from '@features/shell/appContext';
import { type StorageUse, storageUse } from '@state/storageUse';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';

const size = (bytes: number | undefined, rough = false) => (
  <Text kind="strong">
    {bytes === undefined
      ? UNKNOWN.value
      : rough && bytes
        ? `about ${prettyBytes(Number(bytes.toPrecision(1)))}`
        : prettyBytes(bytes)}
  </Text>
);

export function StorageSection() {
  const app = useApp();
  const [used, setUsed] = useState<StorageUse>();
  useFocusEffect(
    useCallback(() => void app.notices.attempt(async () => setUsed(await storageUse(app))), [app]),
  );
  return (
    <Section title="Storage used">
      <ListRow
        title="Maps"
        detail={used && formatCount(used.maps, 'map')}
        trailing={size(used?.mapBytes)}
      />
      <ListRow
        title="Photos"
        detail={used && formatCount(used.photos, 'photo')}
        trailing={size(used?.photoBytes)}
      />
      <ListRow
        title="Field data"
        detail={
          used && `${formatCount(used.features, 'feature')} · ${formatCount(used.tracks, 'track')}`
        }
        trailing={size(used?.recordBytes, true)}
      />
      <ListRow title="Free on this phone" trailing={size(used?.freeBytes)} />
    </Section>
  );
}
