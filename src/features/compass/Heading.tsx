import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { bearingDeg } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { formatBearing, formatDeclination } from '@core/units/bearing';
import { UNKNOWN } from '@core/units/quantity';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Segmented } from '@ui/Segmented';
import { Text } from '@ui/Text';

import { Dial } from './Dial';

/** The dial, with the choice of north. Until a position gives the declination, it is magnetic. */
export function Heading({ size, toward }: { size: number; toward: LonLat | undefined }) {
  const { position, settings, notices } = useApp();
  const { fix, headingDeg, magneticDeg, declinationDeg, needsCalibration } = useStore(position);
  const wanted = useStore(settings, (state) => state.north);
  const north = headingDeg === null && magneticDeg !== null ? 'magnetic' : wanted;
  const shownDeg = north === 'true' ? headingDeg : magneticDeg;
  const skewDeg = north === 'true' ? 0 : (declinationDeg ?? 0);
  const declination = declinationDeg === null ? '' : ` (${formatDeclination(declinationDeg)})`;

  return (
    <>
      <Segmented<typeof wanted>
        label="North"
        value={wanted}
        options={[
          { value: 'true', label: 'True' },
          { value: 'magnetic', label: `Magnetic${declination}` },
        ]}
        onChange={(chosen) => notices.attempt(() => settings.save({ north: chosen }))}
      />
      <Dial
        size={size}
        headingDeg={shownDeg}
        targetDeg={fix && toward ? bearingDeg(fix.at, toward) - skewDeg : undefined}
      >
        <View accessible testID="heading" style={styles.reading}>
          <Text
            kind="title"
            allowFontScaling={false}
            style={{ fontSize: size / 6.5, lineHeight: size / 5.5 }}
          >
            {shownDeg === null ? UNKNOWN.value : formatBearing(shownDeg)}
          </Text>
          <Text kind="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {shownDeg === null ? 'no heading' : `${north} north`}
          </Text>
        </View>
      </Dial>
      {needsCalibration && (
        <Banner text="The compass is unsure. Step away from metal and wave the phone in a figure of eight." />
      )}
    </>
  );
}

const styles = StyleSheet.create({ reading: { alignItems: 'center' } });
