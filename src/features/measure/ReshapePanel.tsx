import { useState } from 'react';
import { useStore } from 'zustand';

import { bboxOf, pathsOf } from '@core/features/geometry';
import { formatNumber } from '@core/units/number';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { Figures } from '@ui/Figures';
import { Row } from '@ui/Row';
import { SheetHeader } from '@ui/SheetHeader';
import { Text } from '@ui/Text';
import { useSubmit } from '@ui/useSubmit';

import { AddPointButtons } from './AddPointButtons';
import { SketchButtons } from './SketchButtons';
import { useShapeFigures } from './useShapeFigures';

export function ReshapePanel() {
  const { reshape, mapView, notices } = useApp();
  const { sketch } = reshape;
  const { editing } = useStore(reshape);
  const { vertices, past } = useStore(sketch);
  const { figures } = useShapeFigures(sketch);
  const [leaving, setLeaving] = useState(false);

  const { submit, busy, error } = useSubmit(async () => {
    const run = await reshape.save();
    mapView.setTool(null);
    notices.show('Shape saved.', run && { label: 'Undo', run });
  });

  function leave(): void {
    reshape.stop();
    mapView.setTool(null);
  }

  function nextPart(): void {
    reshape.nextPart();
    mapView.show(bboxOf({ type: 'MultiPoint', coordinates: sketch.getState().vertices }));
  }

  if (!editing) return null;
  const { feature, geometry, part } = editing;
  const changed = past.length > 0 || geometry !== feature.geometry;
  const parts = pathsOf(geometry).length;

  return (
    <>
      <SheetHeader
        title={feature.name || 'Edit shape'}
        actions={<SketchButtons sketch={sketch} />}
        onClose={changed ? () => setLeaving(true) : leave}
      />
      <Figures figures={[...figures, { label: 'Points', value: formatNumber(vertices.length) }]} />
      <Text kind="small" tone="muted">
        Drag a point to move it, or a small dot to add one. Tap a point to pick it for removal.
      </Text>
      {parts > 1 && (
        <Button
          kind="outline"
          icon="skip-next-outline"
          label={`Part ${part + 1} of ${formatNumber(parts)}: go to the next`}
          onPress={() => notices.attempt(nextPart)}
        />
      )}
      {error ? <Banner tone="danger" text={error} /> : null}
      <Row>
        <AddPointButtons sketch={sketch} />
        <Button large grow label="Save" busy={busy} disabled={!changed} onPress={submit} />
      </Row>
      {leaving && (
        <ConfirmSheet
          danger
          title="Discard the changes?"
          message="The shape stays as it was last saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={leave}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}
