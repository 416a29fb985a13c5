import { useState } from 'react';

import { bboxCentre } from '@core/geo/bbox';
import type { LonLat } from '@core/geo/types';
import { useOpenMap } from '@features/map/useOpenMap';
import { useApp } from '@features/shell/appContext';

const BEN_NEVIS: LonLat = [-5.00351, 56.79685];

/** A place to show a format by: one whose figures the user knows, if there is any. */
export function useExamplePlace(): LonLat {
  const { frame } = useOpenMap();
  const [here] = useState(useApp().position.getState().fix?.at);
  return frame ? bboxCentre(frame.sheet.bbox) : (here ?? BEN_NEVIS);
}
