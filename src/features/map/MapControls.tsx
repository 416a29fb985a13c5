import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FenceBanners } from '@features/geofences/FenceAlerts';
import { LocationBanner } from '@features/gps/LocationBanner';
import { MapSearchBar } from '@features/search/MapSearchBar';
import { goBack } from '@ui/goBack';
import { IconButton } from '@ui/IconButton';
import { space } from '@ui/tokens';

import { FramesButton } from './FramesButton';
import { LocateButton } from './LocateButton';
import { NorthButton } from './NorthButton';
import { OutsideBanner } from './OutsideBanner';
import { PreparingBanner } from './PreparingBanner';
import { ToolParts } from './ToolParts';
import { useOpenMap } from './useOpenMap';

/** What floats over the top of the map: its title, the banners and the camera's buttons. */
export function MapControls() {
  const { top, left, right } = useSafeAreaInsets();
  const { map } = useOpenMap();
  return (
    <View style={[styles.controls, styles.stack, { top, left, right }]}>
      <View style={styles.row}>
        <IconButton kind="floating" icon="arrow-left" label="Back" onPress={goBack} />
        <MapSearchBar title={map?.name ?? 'World'} />
      </View>
      <View style={styles.row}>
        <View style={[styles.stack, styles.banners]}>
          <FenceBanners />
          <LocationBanner />
          <OutsideBanner />
          <PreparingBanner />
          <ToolParts part="Banner" />
        </View>
        <View style={styles.stack}>
          <LocateButton />
          <NorthButton />
          <FramesButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', paddingHorizontal: space.md, paddingTop: space.sm },
  row: { flexDirection: 'row', gap: space.sm, pointerEvents: 'box-none' },
  stack: { gap: space.sm, pointerEvents: 'box-none' },
  banners: { flex: 1 },
});
