import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { LonLat } from '@core/geo/types';
import { CoordinateField, type Entry } from '@features/coordinates/CoordinateField';
import { LocationBanner } from '@features/gps/LocationBanner';
import { useLivePosition } from '@features/gps/useLivePosition';
import { useApp } from '@features/shell/appContext';
import { Stakeout } from '@features/stakeout/Stakeout';
import { StakeoutRound } from '@features/stakeout/StakeoutRound';
import { Button } from '@ui/Button';
import { Figures } from '@ui/Figures';
import { Row } from '@ui/Row';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';

import { Heading } from './Heading';
import { MyPosition } from './MyPosition';
import { useGoTo } from './useGoTo';
import { useLeg } from './useLeg';
import { useStopGoing } from './useStopGoing';

export function CompassScreen() {
  const { goTo, stakeout, coordinates } = useApp();
  const [entry, setEntry] = useState<Entry>('empty');
  const current = useStore(goTo, ({ target }) => (entry === 'empty' ? target : null));
  const approach = useStore(stakeout, (state) => state.approach);
  const [typed, setTyped] = useState<LonLat | null>(null);
  const target = typed ? { at: typed, name: coordinates.format(typed) } : current;
  const { figures, awayM } = useLeg(target?.at);
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.max(200, Math.min(400, 0.8 * width, height / 3)));
  const [go, stop] = [useGoTo(), useStopGoing()];
  const show = () => target && go(target);
  // The dial gives way, so that the keyboard cannot hide how the coordinate was read.
  const roomy = !useKeyboardState(({ isVisible }) => isVisible) && entry !== 'asking';
  useLivePosition({ heading: true });

  return (
    <Screen
      title="Compass"
      footer={<Button large label="Show on map" disabled={!target} onPress={show} />}
    >
      <LocationBanner floating={false} />
      {roomy &&
        (approach && current ? (
          <Stakeout approach={approach} size={size} />
        ) : (
          <>
            <Heading size={size} toward={target?.at} />
            <Figures figures={figures} />
          </>
        ))}
      {roomy && current && (
        <>
          <Row>
            <Text kind="strong" numberOfLines={2} style={{ flex: 1 }}>
              To {current.name}
            </Text>
            <Button kind="outline" label="Stop" onPress={stop} />
          </Row>
          <StakeoutRound target={current} awayM={awayM} />
        </>
      )}
      <MyPosition />
      <CoordinateField
        label="Go to coordinate"
        onChange={setTyped}
        onEntry={setEntry}
        onSubmit={show}
      />
    </Screen>
  );
}
