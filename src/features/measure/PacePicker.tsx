import { useState } from 'react';
import { useStore } from 'zustand';

import { PRESET_MPS, readSpeedMps, speedMpsOf } from '@core/measure/speeds';
import { durationParts } from '@core/units/duration';
import { type Quantity, UNKNOWN } from '@core/units/quantity';
import { formatSpeed, speedUnit } from '@core/units/speed';
import { useApp } from '@features/shell/appContext';
import { PromptSheet } from '@ui/PromptSheet';
import { Segmented } from '@ui/Segmented';

/** How long a distance takes at the chosen speed. */
export function useTravelTime(lengthM: number | null): Quantity {
  const speedMps = useStore(useApp().settings, speedMpsOf);
  return lengthM === null ? UNKNOWN : durationParts(lengthM / speedMps);
}

export function PacePicker() {
  const { settings, notices } = useApp();
  const { pace, customSpeedMps, units } = useStore(settings);
  const [asking, setAsking] = useState(false);
  const unit = speedUnit(units);
  const custom = pace === 'custom' && customSpeedMps && formatSpeed(customSpeedMps, units);
  return (
    <>
      <Segmented<typeof pace>
        label="Speed"
        value={pace}
        options={[
          { value: 'walk', label: `Walk ${formatSpeed(PRESET_MPS.walk, units)}` },
          { value: 'bike', label: `Bike ${formatSpeed(PRESET_MPS.bike, units)}` },
          { value: 'custom', label: custom ? `Custom ${custom}` : 'Custom' },
        ]}
        onChange={(chosen) =>
          chosen === 'custom'
            ? setAsking(true)
            : notices.attempt(() => settings.save({ pace: chosen }))
        }
      />
      {asking && (
        <PromptSheet
          title="Custom speed"
          field={{ label: `Speed (${unit.name})`, keyboardType: 'decimal-pad' }}
          initial={customSpeedMps ? `${Number((customSpeedMps / unit.size).toFixed(1))}` : ''}
          confirmLabel="Use this speed"
          onConfirm={(typed) =>
            settings.save({ pace: 'custom', customSpeedMps: readSpeedMps(typed, units) })
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
