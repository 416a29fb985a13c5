import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { LonLat } from '@core/geo/types';
import type { Camera, CameraMove } from '@core/scene/camera';
import type { Overlay } from '@core/scene/overlay';

/** A map view draws what it is given and reports gestures; it decides nothing. */
export interface MapViewProps {
  /** Read when the view mounts, as is the initial camera. */
  baseStyle: StyleSpecification;
  initialCamera: Camera;
  overlays: readonly Overlay[];
  /** Each new object is carried out once. */
  move: CameraMove | null;
  onCamera: (camera: Camera, how: { byUser: boolean; settled: boolean }) => void;
  onPress: (at: LonLat) => void;
  onLongPress: (at: LonLat) => void;
}
