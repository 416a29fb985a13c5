import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { Target } from '@core/model/target';
import { PacePicker } from '@features/measure/PacePicker';
import { useApp } from '@features/shell/appContext';
import { Stakeout } from '@features/stakeout/Stakeout';
import { StakeoutRound } from '@features/stakeout/StakeoutRound';
import { Button } from '@ui/Button';
import { Figures } from '@ui/Figures';
import { IconButton } from '@ui/IconButton';
import { SheetHeader } from '@ui/SheetHeader';
import { Text } from '@ui/Text';
import { space } from '@ui/tokens';

import { useLeg } from './useLeg';
import { useStopGoing } from './useStopGoing';

/** The rest of the panel, the coordinate bar and a strip of map. */
const AROUND_BULLSEYE = 600;

export function GoToPanel({ target }: { target: Target }) {
  const { mapView, stakeout } = useApp();
  const approach = useStore(stakeout, (state) => state.approach);
  const { figures, awayM, caution } = useLeg(target.at);
  const { height } = useWindowDimensions();
  const stop = useStopGoing();
  const actions = (
    <>
      <Button kind="text" label="Stop" onPress={stop} />
      <IconButton
        icon="compass-outline"
        label="Compass"
        onPress={() => router.navigate('/compass')}
      />
    </>
  );
  return (
    <>
      <SheetHeader
        title={approach ? 'Stakeout' : 'Go to'}
        actions={actions}
        onClose={() => mapView.setTool(null)}
      />
      <Text kind="strong" numberOfLines={2} style={{ marginTop: -space.md }}>
        {target.name}
      </Text>
      {approach ? (
        <Stakeout
          approach={approach}
          size={Math.max(140, Math.min(320, height - AROUND_BULLSEYE))}
        />
      ) : (
        <>
          <Figures figures={figures} />
          {caution && <Text kind="smallStrong">{caution}</Text>}
          <PacePicker />
        </>
      )}
      <StakeoutRound target={target} awayM={awayM} />
    </>
  );
}
