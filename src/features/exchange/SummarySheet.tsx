import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { LeftOut } from '@core/engine/vectorJobs';
import { TYPE_NOUNS } from '@core/features/geometry';
import { formatDistance } from '@core/units/distance';
import { formatCount, formatNumber } from '@core/units/number';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import type { ImportSummary } from '@state/exchange/summary';
import { Button } from '@ui/Button';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

const MOST_LISTED = 8;
const ICONS = {
  point: 'map-marker-outline',
  line: 'vector-polyline',
  polygon: 'vector-square',
} as const;

function Arrivals({ layerIds, trackIds }: ImportSummary) {
  const app = useApp();
  const [{ layers, tallies }, { byId }, units] = [
    useStore(app.layers),
    useStore(app.tracks),
    useUnits(),
  ];
  const rows = [
    ...layerIds
      .flatMap((id) => layers[id] ?? [])
      .map(({ id, name, geometryType }) => ({
        id,
        name,
        icon: ICONS[geometryType],
        detail: formatCount(tallies[id]?.count ?? 0, TYPE_NOUNS[geometryType]),
      })),
    ...trackIds
      .flatMap((id) => byId[id] ?? [])
      .map(({ id, name, distanceM }) => ({
        id,
        name,
        icon: 'map-marker-path' as const,
        detail: `Track · ${formatDistance(distanceM, units)}`,
      })),
  ];
  return (
    <View>
      {rows.slice(0, MOST_LISTED).map(({ id, name, icon, detail }) => (
        <ListRow key={id} title={name} detail={detail} leading={<Icon name={icon} />} />
      ))}
      {rows.length > MOST_LISTED && (
        <ListRow
          tone="muted"
          title={`And ${formatNumber(rows.length - MOST_LISTED)} more, under Data`}
        />
      )}
    </View>
  );
}

function Omission({ reason, count, items }: LeftOut) {
  const [whole, setWhole] = useState(false);
  const shown = whole ? items : items.slice(0, MOST_LISTED);
  const more = count > shown.length ? `, and ${formatNumber(count - shown.length)} more` : '';
  const folds = items.length > MOST_LISTED;
  return (
    <ListRow
      title={`${reason} (${formatNumber(count)})`}
      detail={shown.join(', ') + more}
      trailing={folds && <Icon name={whole ? 'chevron-up' : 'chevron-down'} />}
      onPress={folds ? () => setWhole(!whole) : undefined}
    />
  );
}

function sentenceOf({ fileName, counts, kept }: ImportSummary): string {
  const arrived = Object.entries(counts).flatMap(([noun, count]) =>
    count ? formatCount(count, noun) : [],
  );
  const already = kept
    ? ` ${formatCount(kept, 'item was', 'items were')} on this phone already.`
    : '';
  return `${arrived.join(', ') || 'Nothing new'} from ${fileName}.${already}`;
}

export function SummarySheet({
  summaries,
  onClose,
}: {
  summaries: ImportSummary[];
  onClose: () => void;
}) {
  return (
    <Sheet
      title={summaries.every(({ restored }) => restored) ? 'Restored' : 'Imported'}
      onClose={onClose}
      footer={<Button large label="Done" onPress={onClose} />}
    >
      {summaries.map((summary, index) => (
        <View key={index}>
          <Text role="status">{sentenceOf(summary)}</Text>
          <Arrivals {...summary} />
          {summary.leftOut.length > 0 && (
            <Section title="Left out">
              {summary.leftOut.map((each) => (
                <Omission key={each.reason} {...each} />
              ))}
            </Section>
          )}
        </View>
      ))}
    </Sheet>
  );
}
