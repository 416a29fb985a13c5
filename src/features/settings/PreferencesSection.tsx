import { useState } from 'react';
import { useStore } from 'zustand';

import { FORMATS } from '@core/coordinates/format';
import type { Settings } from '@core/model/settings';
import { FormatSheet } from '@features/coordinates/FormatSheet';
import { useExamplePlace } from '@features/coordinates/useExamplePlace';
import { useApp } from '@features/shell/appContext';
import type { ChoiceProps } from '@ui/choice';
import { ChoiceSheet, type RichOption } from '@ui/ChoiceSheet';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { ToggleRow } from '@ui/ToggleRow';

const UNITS: RichOption<Settings['units']>[] = [
  { value: 'metric', label: 'Metric', detail: 'Metres, kilometres and hectares' },
  { value: 'imperial', label: 'Imperial', detail: 'Feet, miles and acres' },
  { value: 'nautical', label: 'Nautical', detail: 'Metres, nautical miles and knots' },
];

const THEMES: RichOption<Settings['theme']>[] = [
  { value: 'system', label: 'Same as the phone' },
  { value: 'light', label: 'Light', detail: 'Easiest to read in sunlight' },
  { value: 'dark', label: 'Dark' },
];

function ChoiceRow<Value>(choice: ChoiceProps<Value, RichOption<Value>>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <ListRow title={choice.label} detail={chosen?.label} onPress={() => setOpen(true)} />
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

const Formats = ({ onClose }: { onClose: () => void }) => (
  <FormatSheet at={useExamplePlace()} onClose={onClose} />
);

export function PreferencesSection() {
  const { settings, coordinates, notices } = useApp();
  const { units, theme, mapDatum, fineDigits } = useStore(settings);
  const format = useStore(coordinates, (state) => state.format);
  const [choosing, setChoosing] = useState(false);
  const saving =
    <Key extends keyof Settings>(key: Key) =>
    (value: Settings[Key]) =>
      notices.attempt(() => settings.save({ [key]: value }));

  return (
    <Section title="Display">
      <ChoiceRow label="Theme" options={THEMES} value={theme} onChange={saving('theme')} />
      <ChoiceRow label="Units" options={UNITS} value={units} onChange={saving('units')} />
      <ListRow
        title="Coordinate format"
        detail={FORMATS[format].name}
        onPress={() => setChoosing(true)}
      />
      <ToggleRow
        label="Centimetre digits"
        detail="Two more decimals, for survey receivers"
        value={fineDigits}
        onChange={saving('fineDigits')}
      />
      <ToggleRow
        label="Use the map’s datum"
        detail="Matches the printed grid of a map that is not on WGS 84"
        value={mapDatum}
        onChange={saving('mapDatum')}
      />
      {choosing && <Formats onClose={() => setChoosing(false)} />}
    </Section>
  );
}
