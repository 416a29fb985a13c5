import { useMemo } from 'react';
import { View } from 'react-native';

import { attributeOf, attributeText } from '@core/features/attributes';
import { vertexCount } from '@core/features/geometry';
import { readingAt } from '@core/features/placing';
import { geometryAreaM2, geometryLengthM } from '@core/geo/measure';
import type { Feature, Geometry } from '@core/model/feature';
import type { GeometryType, Layer } from '@core/model/layer';
import type { Units } from '@core/model/settings';
import { formatMoment } from '@core/text/dates';
import { areaParts } from '@core/units/area';
import { lengthParts } from '@core/units/distance';
import { formatNumber } from '@core/units/number';
import { useCopyCoordinate } from '@features/coordinates/useCopyCoordinate';
import { useFormatCoordinate } from '@features/coordinates/useFormatCoordinate';
import { describeReading } from '@features/gps/labels';
import { PhotoTiles } from '@features/photos/PhotoTiles';
import { useUnits } from '@features/settings/useUnits';
import { Details } from '@ui/Details';
import { type Figure, Figures } from '@ui/Figures';
import { IconButton } from '@ui/IconButton';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';

function figuresOf(geometry: Geometry, type: GeometryType, units: Units): Figure[] {
  const points = { label: 'Points', value: formatNumber(vertexCount(geometry)) };
  const length = lengthParts(geometryLengthM(geometry), units);
  if (type === 'point') return [points];
  if (type === 'line') return [{ label: 'Length', ...length }, points];
  return [
    { label: 'Area', ...areaParts(geometryAreaM2(geometry), units) },
    { label: 'Perimeter', ...length },
  ];
}

function Place({ feature }: { feature: Feature }) {
  const formatCoordinate = useFormatCoordinate();
  const copy = useCopyCoordinate();
  const units = useUnits();
  const reading = readingAt(feature);
  return (
    <Row>
      <View style={{ flex: 1 }}>
        <Text kind="strong">{formatCoordinate(reading.at)}</Text>
        <Text kind="small" tone="muted">
          {describeReading(reading, units) || 'Accuracy not recorded'}
        </Text>
      </View>
      <IconButton icon="content-copy" label="Copy coordinates" onPress={() => copy(reading.at)} />
    </Row>
  );
}

export function FeatureFacts({ feature, layer }: { feature: Feature; layer: Layer }) {
  const units = useUnits();
  const { geometry, photos, note, createdAt } = feature;
  const type = layer.geometryType;
  const isPoint = geometry.type === 'Point';
  const figures = useMemo(() => figuresOf(geometry, type, units), [geometry, type, units]);
  const keys = new Set([...layer.schema.map(({ key }) => key), ...Object.keys(feature.attributes)]);
  return (
    <>
      {isPoint ? <Place feature={feature} /> : <Figures figures={figures} />}
      {note ? <Text selectable>{note}</Text> : null}
      {photos.length > 0 && <PhotoTiles photos={photos} />}
      <Details
        rows={[
          ...[...keys].map((key) => [key, attributeText(attributeOf(feature, key))] as const),
          ['Recorded', formatMoment(createdAt)],
        ]}
      />
    </>
  );
}
