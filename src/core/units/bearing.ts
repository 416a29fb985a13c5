import { wrap360 } from '@core/geo/angles';

const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export const formatBearing = (degrees: number): string => `${wrap360(Math.round(degrees))}°`;

export const compassPoint = (degrees: number): string =>
  POINTS[Math.round(wrap360(degrees) / 45)] ?? 'N';

export const formatDeclination = (degrees: number): string =>
  `${Math.abs(degrees).toFixed(1)}° ${degrees < 0 ? 'W' : 'E'}`;
