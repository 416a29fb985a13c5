import type { ComponentType } from 'react';

import type { NewPhoto } from '@core/model/photo';
import type { Size } from '@core/scene/camera';

/** A picture outside the app's store, in any format that the phone reads. */
export interface Picture {
  uri: string;
  exif?: Record<string, unknown> | null;
}

export interface ViewfinderProps {
  torch: boolean;
  /** Hands over the shutter once the camera is running. */
  onReady: (take: () => Promise<Picture>) => void;
  onFailure: () => void;
}

interface Redrawing {
  format: NewPhoto['format'];
  /** The size to draw it at, given its upright size. */
  sizeFor: (size: Size) => Size;
}

export interface Media {
  camera: {
    /** Asks if it has not been decided. */
    requestAccess(): Promise<boolean>;
    /** Fills its parent. */
    Viewfinder: ComponentType<ViewfinderProps>;
  };
  gallery: {
    /** None come back when the user cancels. */
    pick(most: number): Promise<Picture[] | 'denied'>;
    /** What was picked after Android had killed the app behind the picker. */
    pickedWhileDead(): Promise<Picture[]>;
  };
  pictures: {
    /** An upright copy with no metadata, in a temporary file. */
    redraw(uri: string, how: Redrawing): Promise<Size & { uri: string }>;
    /** Frees a temporary file of the camera, the gallery or `redraw`. Any other is left alone. */
    release(uri: string): void;
  };
}
