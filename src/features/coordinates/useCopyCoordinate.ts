import type { LonLat } from '@core/geo/types';
import { useApp } from '@features/shell/appContext';

export function useCopyCoordinate(): (at: LonLat) => void {
  const { coordinates, platform, notices } = useApp();
  return (at) =>
    notices.attempt(async () => {
      await platform.device.copyText(coordinates.format(at));
      notices.show('Coordinates copied.');
    });
}
