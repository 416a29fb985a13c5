import type {
  LineString,
  MultiLineString,
  MultiPoint,
  MultiPolygon,
  Point,
  Polygon,
} from 'geojson';
import { z } from 'zod';

import { symbolSchema } from './layer';
import { photoSchema } from './photo';
import { stamps } from './stamps';

/** WGS 84, with an optional height in metres as a position's third number. */
export type Geometry = Point | MultiPoint | LineString | MultiLineString | Polygon | MultiPolygon;

// Plain loops, because a schema for each number makes a large polygon take seconds with no JIT.
type Test = (value: unknown) => boolean;
const listOf =
  (least: number, test: Test): Test =>
  (value) =>
    Array.isArray(value) && value.length >= least && value.every(test);
const isPosition = listOf(2, Number.isFinite);
const isLine = listOf(2, isPosition);
const isPolygon = listOf(1, listOf(4, isPosition));
const COORDINATE_TESTS = new Map<unknown, Test>([
  ['Point', isPosition],
  ['MultiPoint', listOf(1, isPosition)],
  ['LineString', isLine],
  ['MultiLineString', listOf(1, isLine)],
  ['Polygon', isPolygon],
  ['MultiPolygon', listOf(1, isPolygon)],
]);

/** Where a feature is, and how well that is known. */
export const placingSchema = z.object({
  geometry: z.custom<Geometry>((value) => {
    const { type, coordinates } = Object(value);
    return COORDINATE_TESTS.get(type)?.(coordinates) ?? false;
  }),
  accuracyM: z.number().optional(),
  averagedFixes: z.number().optional(),
  /** The receiver's name as the user saw it. Absent for what was placed on the map or typed. */
  positionSource: z.string().optional(),
  /** As in NMEA's GGA sentence. */
  fixQuality: z.number().optional(),
});
export type Placing = z.infer<typeof placingSchema>;

export const featureSchema = z.object({
  ...stamps,
  ...placingSchema.shape,
  layerId: z.string(),
  mapId: z.string().nullable().default(null),
  name: z.string().default(''),
  note: z.string().default(''),
  /** A date is `YYYY-MM-DD`. A value that is not set has no key. */
  attributes: z.record(z.string(), z.union([z.string(), z.number()])).default({}),
  photos: z.array(photoSchema).default([]),
  /** Where it differs from its layer's. */
  symbol: symbolSchema.pick({ shape: true, color: true }).partial().optional(),
});
export type Feature = z.infer<typeof featureSchema>;
export type AttributeValue = Feature['attributes'][string];
export type NewFeature = Placing & Partial<Omit<Feature, 'layerId'>>;

/** The feature at a new place. What was known of the old one's accuracy no longer holds. */
export function placedAt(feature: Feature, placing: Placing): Feature {
  const { geometry, accuracyM, averagedFixes, positionSource, fixQuality } = placing;
  return { ...feature, geometry, accuracyM, averagedFixes, positionSource, fixQuality };
}
