import { useEffect } from 'react';

import type { Approach } from '@core/measure/stakeout';
import { formatAccuracy, LENGTH_UNITS } from '@core/units/distance';
import { formatNumber } from '@core/units/number';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Figures } from '@ui/Figures';
import { Text } from '@ui/Text';

import { Bullseye } from './Bullseye';

function verdict({ accuracyM, onPoint }: Approach): string {
  if (accuracyM === null) return 'The accuracy of your position is not known.';
  const within = formatAccuracy(accuracyM);
  return onPoint ? `On the point, within ${within}.` : `Move as shown. Your position is ${within}.`;
}

/** The last metres to a target: which way to move, and how far. */
export function Stakeout({ approach, size }: { approach: Approach; size: number }) {
  const { device } = useApp().platform;
  const unit = LENGTH_UNITS[useUnits()].short;
  const { northM, eastM, distanceM, decimals, onPoint } = approach;
  // Both hands are on the pole.
  useEffect(() => device.keepAwake(), [device]);

  const figure = (label: string, metres: number) => ({
    label,
    value: formatNumber(Math.abs(metres) / unit.size, decimals),
    unit: unit.name,
  });
  return (
    <>
      <Bullseye approach={approach} unit={unit} size={size} />
      <Figures
        figures={[
          figure(northM < 0 ? 'Go south' : 'Go north', northM),
          figure(eastM < 0 ? 'Go west' : 'Go east', eastM),
          figure('Distance', distanceM),
        ]}
      />
      <Text kind="smallStrong" tone={onPoint ? 'good' : 'muted'} style={{ textAlign: 'center' }}>
        {verdict(approach)}
      </Text>
    </>
  );
}
