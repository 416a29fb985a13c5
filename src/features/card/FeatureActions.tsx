import { useState } from 'react';

import { attributeText } from '@core/features/attributes';
import { anchorOf, geometryTypeOf } from '@core/features/geometry';
import type { Feature } from '@core/model/feature';
import { targetAt } from '@core/model/target';
import { useGoTo } from '@features/compass/useGoTo';
import { useFormatCoordinate } from '@features/coordinates/useFormatCoordinate';
import { ExportSheet } from '@features/exchange/ExportSheet';
import { featureTitle } from '@features/layers/labels';
import { useEditShape } from '@features/measure/useEditShape';
import { useOpenDraft } from '@features/placemark/useStartPlacemark';
import { useApp } from '@features/shell/appContext';
import { BarButton } from '@ui/BarButton';
import { MenuSheet } from '@ui/MenuSheet';
import { Row } from '@ui/Row';

export function FeatureActions({ feature }: { feature: Feature }) {
  const { drafts, features, selection, mapView, notices, platform } = useApp();
  const [openDraft, editShape, goTo] = [useOpenDraft(), useEditShape(), useGoTo()];
  const formatCoordinate = useFormatCoordinate();
  const [sheet, setSheet] = useState<'share' | 'export' | null>(null);
  const close = () => setSheet(null);
  const { id, layerId, geometry, note, attributes } = feature;
  const isPoint = geometry.type === 'Point';
  const name = featureTitle(feature);

  function move(): void {
    mapView.show(anchorOf(geometry));
    selection.setMoving(true);
  }

  function shareText(): Promise<void> {
    const values = Object.entries(attributes).map(
      ([key, value]) => `${key}: ${attributeText(value)}`,
    );
    const lines = [name, formatCoordinate(anchorOf(geometry)), note, ...values];
    return platform.device.shareText(lines.filter(Boolean).join('\n'));
  }

  async function remove(): Promise<void> {
    const undo = await features.change(() => ({ remove: [id] }));
    notices.show(`Deleted ${name}.`, { label: 'Undo', run: undo });
  }

  return (
    <Row role="toolbar" aria-label="Feature actions" gap="xs">
      <BarButton
        primary
        icon="pencil-outline"
        label="Edit"
        onPress={() => openDraft(() => drafts.edit(feature))}
      />
      {isPoint && <BarButton icon="cursor-move" label="Move" onPress={move} />}
      {geometryTypeOf(geometry) !== 'point' && (
        <BarButton
          icon="vector-polyline-edit"
          label="Reshape"
          onPress={() => notices.attempt(() => editShape(feature))}
        />
      )}
      <BarButton
        icon="navigation-variant-outline"
        label="Go to"
        onPress={() => goTo(isPoint ? targetAt(feature) : { at: anchorOf(geometry), name })}
      />
      <BarButton icon="export-variant" label="Share" onPress={() => setSheet('share')} />
      <BarButton icon="trash-can-outline" label="Delete" onPress={() => notices.attempt(remove)} />
      {sheet === 'share' && (
        <MenuSheet
          title={`Share ${name}`}
          onClose={close}
          items={[
            {
              icon: 'message-text-outline',
              title: 'As text',
              detail: 'Its name, coordinates, note and attributes',
              onPress: () => notices.attempt(shareText),
            },
            {
              icon: 'file-export-outline',
              title: 'As a file',
              detail: 'KML with photos, GPX, CSV and more',
              onPress: () => setSheet('export'),
            },
          ]}
        />
      )}
      {sheet === 'export' && (
        <ExportSheet subject={{ kind: 'features', layerId, featureIds: [id] }} onClose={close} />
      )}
    </Row>
  );
}
