import { useState } from 'react';
import { useStore } from 'zustand';

import type { FenceShape, FenceTerms } from '@core/model/geofence';
import { LENGTH_UNITS } from '@core/units/distance';
import { readNumber } from '@core/units/number';
import { AddPointButtons } from '@features/measure/AddPointButtons';
import { SketchButtons } from '@features/measure/SketchButtons';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Row } from '@ui/Row';
import { Segmented } from '@ui/Segmented';
import { SheetHeader } from '@ui/SheetHeader';
import { Text } from '@ui/Text';
import { TextField } from '@ui/TextField';
import { useSubmit } from '@ui/useSubmit';

import { FenceTermsSheet } from './FenceTermsSheet';

const KINDS = [
  { value: 'circle', label: 'Circle' },
  { value: 'polygon', label: 'Polygon' },
] as const;

const HINTS = {
  circle: 'Tap the map to move the centre.',
  polygon: 'Tap the map at each corner. Drag a corner to move it.',
  given: 'The fence lies this far outside the feature.',
};

function RadiusField({ label }: { label: string }) {
  const { fenceDraft } = useApp();
  const unit = LENGTH_UNITS[useUnits()].short;
  const [text, setText] = useState(() =>
    String(Math.round(fenceDraft.getState().radiusM / unit.size) || 0),
  );
  return (
    <TextField
      grow
      selectTextOnFocus
      label={`${label} (${unit.name})`}
      inputMode="decimal"
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        fenceDraft.setState({ radiusM: (readNumber(typed) ?? NaN) * unit.size });
      }}
    />
  );
}

export function FencePanel() {
  const { fenceDraft, geofences, backgroundConsent, mapView, notices } = useApp();
  const { id, kind, terms } = useStore(fenceDraft);
  const [drawn, setDrawn] = useState<FenceShape | null>(null);

  function close(): void {
    mapView.setTool(null);
    fenceDraft.discard();
  }

  const { submit, busy, error } = useSubmit(async () => {
    const shape = fenceDraft.shape();
    if (id !== null) await geofences.update(id, shape).then(close);
    else if (await backgroundConsent.obtain()) setDrawn(shape);
  });

  async function save(fence: FenceShape & FenceTerms): Promise<void> {
    const { name } = await geofences.add(fence);
    notices.show(`Watching ${name}.`);
    close();
  }

  return (
    <>
      <SheetHeader
        title={id === null ? 'New geofence' : 'Change shape'}
        actions={kind === 'polygon' && <SketchButtons sketch={fenceDraft.sketch} />}
        onClose={close}
      />
      {kind !== 'given' && (
        <Segmented
          label="Shape"
          options={KINDS}
          value={kind}
          onChange={(chosen) => fenceDraft.setState({ kind: chosen })}
        />
      )}
      <Text role={error ? 'alert' : undefined} kind="small" tone={error ? 'danger' : 'muted'}>
        {error ?? HINTS[kind]}
      </Text>
      <Row>
        {kind === 'polygon' && <AddPointButtons sketch={fenceDraft.sketch} />}
        {kind !== 'polygon' && <RadiusField label={kind === 'circle' ? 'Radius' : 'Margin'} />}
        <Button large grow label={id === null ? 'Next' : 'Save'} busy={busy} onPress={submit} />
      </Row>
      {drawn && (
        <FenceTermsSheet
          title="New geofence"
          initial={terms}
          onSave={(chosen) => save({ ...drawn, ...chosen })}
          onClose={() => setDrawn(null)}
        />
      )}
    </>
  );
}
