import type { ComponentType } from 'react';

import type { Calendar } from './calendar';
import type { Device } from './device';
import type { EngineHost } from './engine';
import type { FileStore } from './files';
import type { KeyValueStore } from './keyValue';
import type { MapViewProps } from './mapView';
import type { Media } from './media';
import type { OnlineMaps } from './onlineMaps';
import type { Positioning } from './positioning';
import type { Printing } from './printing';
import type { Services } from './services';

/** Everything outside the app's own code. An entry point builds one and hands it in. */
export interface Platform extends Positioning, Media, Services, OnlineMaps, Printing {
  device: Device;
  calendar: Calendar;
  files: FileStore;
  keyValue: KeyValueStore;
  engineHost: EngineHost;
  MapView: ComponentType<MapViewProps>;
}
