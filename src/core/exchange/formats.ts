import type { ProTool } from '@core/plans';

interface FormatTerms {
  name: string;
  purpose: string;
  proTool?: ProTool;
}

const TERMS = {
  kml: { name: 'KML', purpose: 'For Google Earth' },
  gpx: { name: 'GPX', purpose: 'For GPS units and trail apps' },
  csv: { name: 'CSV', purpose: 'WKT and attribute columns' },
  geojson: { name: 'GeoJSON', purpose: 'For web maps and scripts' },
  shp: { name: 'Shapefile', purpose: 'For desktop GIS', proTool: 'shapefile' },
  gpkg: { name: 'GeoPackage', purpose: 'One file for QGIS and ArcGIS', proTool: 'geoPackage' },
} as const;

export type Format = keyof typeof TERMS;
export const FORMATS: Record<Format, FormatTerms> = TERMS;
