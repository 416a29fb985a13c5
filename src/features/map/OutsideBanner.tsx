import { useStore } from 'zustand';

import { distanceToBboxM } from '@core/geo/bbox';
import { bestMapAt, frameAt, sheetCovers } from '@core/library/coverage';
import { formatDistance } from '@core/units/distance';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';

import { useOpenMap } from './useOpenMap';

export function OutsideBanner() {
  const { position, library, mapView, tiling, settings, notices } = useApp();
  const { map, frame } = useOpenMap();
  const here = useStore(position, ({ fix }) => fix?.at);
  const maps = useStore(library, (state) => state.maps);
  const units = useStore(settings, (state) => state.units);
  if (!frame || !here || sheetCovers(frame.sheet, here)) return null;

  const awayM = distanceToBboxM(frame.sheet.bbox, here);
  const text = `You are outside this map${awayM >= 1 ? `, ${formatDistance(awayM, units)} away` : ''}.`;
  const better = bestMapAt(Object.values(maps), here);
  const frameKey = better && frameAt(better, here);
  if (!better || frameKey === undefined)
    return <Banner floating tone="danger" icon="map-marker-off-outline" text={text} />;

  const name =
    better.id === map?.id ? better.frames.find(({ key }) => key === frameKey)?.label : better.name;
  const onPress = () => {
    mapView.open(better.id);
    void notices.attempt(() => tiling.showFrame(better.id, frameKey));
  };
  return (
    <Banner
      floating
      tone="danger"
      icon="map-marker-off-outline"
      text={`${text} “${name}” covers you.`}
      action={{ label: 'Open it', onPress }}
    />
  );
}
