import type { Offer } from '@core/crs/landing';
import { distanceM } from '@core/geo/sphere';
import { formatDistance } from '@core/units/distance';
import { useUnits } from '@features/settings/useUnits';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';

import type { KnownPlace } from './useKnownPlace';

interface Props {
  offer: Offer;
  known: KnownPlace | undefined;
  onPress?: () => void;
}

export function OfferRow({ offer: { system, landing }, known, onPress }: Props) {
  const units = useUnits();

  function verdict(): string {
    if (!landing) return 'The file’s numbers do not fit this system';
    if (!landing.inArea) return 'Lands outside the area that it is meant for';
    if (!known) return 'Lands inside the area that it is meant for';
    return `Lands ${formatDistance(distanceM(known.at, landing.centre), units)} from ${known.mapName ?? 'you'}`;
  }

  return (
    <ListRow title={system.name} detail={`${system.code} · ${system.unit.name}`} onPress={onPress}>
      <Text kind="smallStrong" tone={landing?.inArea ? 'good' : 'danger'}>
        {verdict()}
      </Text>
    </ListRow>
  );
}
