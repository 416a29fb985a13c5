import type { LonLat } from '@core/geo/types';
import { Text } from '@ui/Text';

/** A position in the user's format, as the map's status bar shows it. */
export function CoordinateReadout({ at: [lon, lat] }: { at: LonLat }) {
  return (
    <Text kind="strong" tone="onControl" numberOfLines={1} adjustsFontSizeToFit>
      {lat.toFixed(5)}, {lon.toFixed(5)}
    </Text>
  );
}
