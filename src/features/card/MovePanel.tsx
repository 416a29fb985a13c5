import { useState } from 'react';

import { doubtAbout, placingOf, pointAt } from '@core/features/placing';
import { type Feature, placedAt, type Placing } from '@core/model/feature';
import { type Fix, readingOf } from '@core/position/fix';
import { featureTitle } from '@features/layers/labels';
import { CoordinateSheet } from '@features/placemark/CoordinateSheet';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { IconButton } from '@ui/IconButton';
import { Row } from '@ui/Row';
import { SheetHeader } from '@ui/SheetHeader';
import { Text } from '@ui/Text';

export function MovePanel({ feature }: { feature: Feature }) {
  const { features, selection, mapView, position, notices } = useApp();
  const [typing, setTyping] = useState(false);
  const [doubtful, setDoubtful] = useState<Fix | null>(null);
  const name = featureTitle(feature);

  const moveTo = (placing: Placing) =>
    notices.attempt(async () => {
      const undo = await features.update(feature.id, (now) => placedAt(now, placing));
      selection.setMoving(false);
      notices.show(`Moved ${name}.`, { label: 'Undo', run: undo });
    });

  async function moveToMe(): Promise<void> {
    const fix = position.requireFix();
    if (doubtAbout(fix, false)) setDoubtful(fix);
    else await moveTo(placingOf(readingOf(fix)));
  }

  function moveToCrosshair(): void {
    const { viewport } = mapView.getState();
    if (viewport) void moveTo(pointAt(viewport.centre));
  }

  return (
    <>
      <SheetHeader
        title={`Move ${name}`}
        actions={
          <IconButton
            icon="keyboard-outline"
            label="Type a coordinate"
            onPress={() => setTyping(true)}
          />
        }
        onClose={() => selection.setMoving(false)}
      />
      <Text tone="muted">Put the crosshair on the new place.</Text>
      <Row>
        <Button
          large
          grow
          kind="outline"
          label="To my position"
          onPress={() => notices.attempt(moveToMe)}
        />
        <Button large grow label="Move here" onPress={moveToCrosshair} />
      </Row>
      {typing && (
        <CoordinateSheet onPlace={(at) => moveTo(pointAt(at))} onClose={() => setTyping(false)} />
      )}
      {doubtful && (
        <ConfirmSheet
          title="Use this position?"
          message={`${doubtAbout(doubtful, false)} A better one may come if you wait.`}
          cancelLabel="Wait"
          confirmLabel="Move anyway"
          onConfirm={() => moveTo(placingOf(readingOf(doubtful)))}
          onClose={() => setDoubtful(null)}
        />
      )}
    </>
  );
}
