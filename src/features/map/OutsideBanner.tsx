import { useStore } from 'zustand';

import { gapToBboxM } from '@core/geo/bbox';
import { sheetCovers } from '@core/library/coverage';
import { formatDistance } from '@core/units/distance';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';

import { useCoveringMap } from './useCoveringMap';
import { useOpenMap } from './useOpenMap';

export function OutsideBanner() {
  const { position } = useApp();
  const sheet = useOpenMap().frame?.sheet;
  const outsideAt = useStore(position, ({ fix }) =>
    sheet && fix && !sheetCovers(sheet, fix.at) ? fix.at : undefined,
  );
  const units = useUnits();
  const better = useCoveringMap(outsideAt);
  if (!sheet || !outsideAt) return null;

  const awayM = gapToBboxM(sheet.bbox, outsideAt);
  const text = `You are outside this map${awayM >= 1 ? `, ${formatDistance(awayM, units)} away` : ''}.`;
  return (
    <Banner
      floating
      tone="danger"
      icon="map-marker-off-outline"
      text={better ? `${text} “${better.name}” covers you.` : text}
      action={better ? { label: 'Open it', onPress: better.open } : undefined}
    />
  );
}
