import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  RasterSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';

/** From the ground up. An overlay stays in its slot however late it is added. */
export const SLOTS = ['sheet', 'areas', 'lines', 'points', 'tools', 'position'] as const;
export type Slot = (typeof SLOTS)[number];

/** The invisible layer of the base style that a slot's layers are drawn just below. */
export const slotCeiling = (slot: Slot): string => `above-${slot}`;

type Sourceless<Layer> = Layer extends { source: string } ? Omit<Layer, 'source'> : never;

/** A style layer on its overlay's source. Its id must be unique on the whole map. */
export type OverlayLayer = Sourceless<LayerSpecification> & { slot: Slot };

export interface MapImage {
  /** A bundled image, or a file on the device. Android crashes on `data:` addresses. */
  source: number | { uri: string };
  sdf?: boolean;
}

/**
 * One source and the layers that draw it. Map views compare `source.data`, `layers` and `images`
 * by identity and send on only what changed. A source's other settings are fixed for its id.
 */
export interface Overlay {
  id: string;
  source:
    | Pick<GeoJSONSourceSpecification, 'type' | 'data' | 'maxzoom' | 'tolerance' | 'buffer'>
    | Pick<
        RasterSourceSpecification,
        'type' | 'url' | 'tiles' | 'tileSize' | 'minzoom' | 'maxzoom'
      >;
  layers: readonly OverlayLayer[];
  images?: Readonly<Record<string, MapImage>>;
}
