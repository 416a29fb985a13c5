import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import prettyBytes from 'pretty-bytes';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { getCatalogueItem } from '@core/api/catalogue';
import { bboxCentre, gapToBboxM } from '@core/geo/bbox';
import { distanceM } from '@core/geo/sphere';
import type { Bbox } from '@core/geo/types';
import { type CatalogueItem, CATEGORY_NAMES } from '@core/model/catalogueItem';
import { formatDistance } from '@core/units/distance';
import { useLivePosition } from '@features/gps/useLivePosition';
import { Unanswered } from '@features/online/Unanswered';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Badge } from '@ui/Badge';
import { Card } from '@ui/Card';
import { Details } from '@ui/Details';
import { Row } from '@ui/Row';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';

import { ExtentPreview } from './ExtentPreview';
import { ItemActions } from './ItemActions';
import { CATALOGUE_OFFLINE, itemQueryKey } from './ItemList';
import { useOffer } from './useOffer';

function sidesM(bbox: Bbox): number[] {
  const [lon, lat] = bboxCentre(bbox);
  return [distanceM([bbox[0], lat], [lon, lat]), distanceM([lon, bbox[1]], [lon, lat])].map(
    (half) => 2 * half,
  );
}

function ItemFacts({ item }: { item: CatalogueItem }) {
  const { bought, price, pictureUri } = useOffer(item);
  const units = useUnits();
  const [pictured, setPictured] = useState(true);
  const alone = useMemo(() => [item], [item]);
  const whereabouts = useStore(useApp().position, ({ fix, stale }) => {
    if (!fix || stale) return null;
    const awayM = gapToBboxM(item.bbox, fix.at);
    return awayM ? `${formatDistance(awayM, units)} away` : 'On this map';
  });
  return (
    <>
      {pictured && (
        <Card>
          <Image
            source={{ uri: pictureUri }}
            accessibilityLabel="The whole sheet"
            contentFit="contain"
            onError={() => setPictured(false)}
            style={{ height: 240 }}
          />
        </Card>
      )}
      <Row>
        <Badge label={CATEGORY_NAMES[item.category]} />
      </Row>
      <Text role="heading" kind="heading">
        {item.title}
      </Text>
      <Details
        rows={[
          ['Publisher', item.publisher],
          ['Scale', item.scale],
          ['Published', dayjs(item.publishedAt).format('MMMM YYYY')],
          ['Size', prettyBytes(item.sizeBytes)],
          ['Price', bought ? 'Bought' : price],
        ]}
      />
      <Section spaced title="Where it lies">
        <ExtentPreview maps={alone} />
      </Section>
      <Details
        rows={[
          ['Region', item.region],
          [
            'Covers',
            sidesM(item.bbox)
              .map((side) => formatDistance(side, units))
              .join(' × '),
          ],
          ['You are', whereabouts],
        ]}
      />
    </>
  );
}

export function CatalogueItemScreen() {
  const { api } = useApp();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({
    queryKey: itemQueryKey(id),
    queryFn: ({ signal }) => api.call(getCatalogueItem, { id }, { signal }),
  });
  useLivePosition({ ask: false });
  const item = query.data;
  return (
    <Screen title="Catalogue" footer={item && <ItemActions item={item} />}>
      {item ? (
        <ItemFacts item={item} />
      ) : (
        <Unanswered query={query} offlineText={CATALOGUE_OFFLINE} />
      )}
    </Screen>
  );
}
