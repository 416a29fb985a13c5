import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatCoordinate, FORMATS, hasGrid, hasOwnDatum } from '@core/coordinates/format';
import { WGS84 } from '@core/crs/crs';
import type { LonLat } from '@core/geo/types';
import type { CoordinateFormat } from '@core/model/settings';
import { ProBadge } from '@features/plans/ProBadge';
import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Segmented } from '@ui/Segmented';
import { Sheet } from '@ui/Sheet';

interface Props {
  /** Each format is shown by this place's coordinates. */
  at: LonLat;
  actions?: ReactNode;
  onClose: () => void;
}

/** Chooses the coordinate format and, on a map that has its own, the datum. */
export function FormatSheet({ at, ...header }: Props) {
  const { coordinates, settings, notices } = useApp();
  const notation = useStore(coordinates);
  const { locked, guard } = useProTool('proCoordinates');
  const { crs } = notation;

  function row(format: CoordinateFormat) {
    const { name, pro } = FORMATS[format];
    const choose = () => void notices.attempt(() => coordinates.setFormat(format));
    const example =
      format === 'grid' && !hasGrid(crs)
        ? 'The open map’s own projection and unit, or UTM where it has none'
        : formatCoordinate(at, { ...notation, format });
    return (
      <ListRow
        key={format}
        title={format === 'grid' && hasGrid(crs) ? `${name}: ${crs.name}` : name}
        detail={example}
        trailing={
          format === notation.format ? (
            <Icon name="check" tone="accent" />
          ) : (
            pro && locked && <ProBadge />
          )
        }
        onPress={() => {
          header.onClose();
          (pro ? guard(choose) : choose)();
        }}
      />
    );
  }

  return (
    <Sheet title="Coordinate format" {...header}>
      {hasOwnDatum(crs) && (
        <Segmented
          label="Datum"
          options={[
            { value: false, label: `${WGS84.datum} (GPS)` },
            { value: true, label: `${crs?.datum} (this map)` },
          ]}
          value={!!notation.mapDatum}
          onChange={(mapDatum) => notices.attempt(() => settings.save({ mapDatum }))}
        />
      )}
      <View>{(Object.keys(FORMATS) as CoordinateFormat[]).map(row)}</View>
    </Sheet>
  );
}
