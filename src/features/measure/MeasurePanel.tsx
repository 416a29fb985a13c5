import { useState } from 'react';
import { useStore } from 'zustand';

import { useBearingParts } from '@features/compass/useBearingParts';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Chip } from '@ui/Chips';
import { Figures } from '@ui/Figures';
import { Row } from '@ui/Row';
import { SheetHeader } from '@ui/SheetHeader';

import { AddPointButtons } from './AddPointButtons';
import { PacePicker, useTravelTime } from './PacePicker';
import { SaveShapeSheet } from './SaveShapeSheet';
import { SketchButtons } from './SketchButtons';
import { useShapeFigures } from './useShapeFigures';

export const MEASURE_TOOL = 'measure';

export function MeasurePanel() {
  const { measure, mapView, notices } = useApp();
  const { sketch } = measure;
  const { vertices, closed } = useStore(sketch);
  const { figures, lengthM, complete } = useShapeFigures(sketch);
  const time = { label: 'Time', ...useTravelTime(lengthM) };
  const [from, to] = vertices.slice(-2);
  const lastLeg = { label: 'Last bearing', ...useBearingParts(from, to) };
  const [saving, setSaving] = useState(false);

  function close(): void {
    mapView.setTool(null);
    sketch.reset();
    if (vertices.length < 2) return;
    notices.show('Measurement cleared.', {
      label: 'Undo',
      run() {
        sketch.reset(vertices, closed);
        mapView.setTool(MEASURE_TOOL);
      },
    });
  }

  const actions = (
    <>
      <Chip label="Area" on={closed} onPress={() => sketch.setClosed(!closed)} />
      <SketchButtons sketch={sketch} />
    </>
  );

  return (
    <>
      <SheetHeader title="Measure" actions={actions} onClose={close} />
      <Figures figures={closed ? [...figures, time] : [...figures, lastLeg, time]} />
      <PacePicker />
      <Row>
        <AddPointButtons sketch={sketch} />
        <Button large grow label="Save" disabled={!complete} onPress={() => setSaving(true)} />
      </Row>
      {saving && <SaveShapeSheet closed={closed} onClose={() => setSaving(false)} />}
    </>
  );
}
