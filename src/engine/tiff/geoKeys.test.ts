import { crsFromGeoKeys } from './geoKeys';

const read = (keys) =>
  crsFromGeoKeys(Object.fromEntries(Object.entries(keys).map(([name, v]) => [`${name}GeoKey`, v])));
const custom = { GTModelType: 1, ProjectedCSType: 32767 };
const britishGrid = {
  ...custom,
  ProjCoordTrans: 1,
  ProjNatOriginLat: 49,
  ProjNatOriginLong: -2,
  ProjScaleAtNatOrigin: 0.9996012717,
  ProjFalseEasting: 400_000,
  ProjFalseNorthing: -100_000,
};

test.each([
  ['a code', { ProjectedCSType: 26717 }, 'EPSG:26717'],
  ['latitude and longitude', { GTModelType: 2, GeographicType: 4269 }, 'EPSG:4269'],
  [
    'a datum and a conversion',
    { ...custom, GeographicType: 4267, Projection: 16017 },
    'EPSG:26717',
  ],
  ['parameters and a datum code', { ...britishGrid, GeogGeodeticDatum: 6277 }, 'EPSG:27700'],
  [
    'a cited datum',
    { ...britishGrid, GeogCitation: 'GCS Name = GCS_OSGB_1936|Primem = Greenwich|' },
    'EPSG:27700',
  ],
  [
    'a cone with a false origin in feet',
    {
      ...custom,
      GeographicType: 4269,
      ProjCoordTrans: 8,
      ProjLinearUnits: 9003,
      ProjStdParallel1: 41 + 2 / 60,
      ProjStdParallel2: 40 + 40 / 60,
      ProjFalseOriginLat: 40 + 10 / 60,
      ProjFalseOriginLong: -74,
      ProjFalseOriginEasting: 984_250,
    },
    'EPSG:2263',
  ],
  [
    'a polar grid',
    { ...custom, GeographicType: 4326, ProjCoordTrans: 15, ProjNatOriginLat: -71 },
    'EPSG:3031',
  ],
  [
    'a garbled meridian',
    {
      GTModelType: 2,
      GeogGeodeticDatum: 6807,
      GeogAngularUnits: 9105,
      GeogPrimeMeridianLong: 0.0367,
    },
    'EPSG:4807',
  ],
  ['a cited name', { ...custom, GTCitation: 'Amersfoort / RD New' }, 'EPSG:28992'],
  ['a cited zone', { ...custom, PCSCitation: 'UTM Zone 17 N with NAD27' }, 'EPSG:26717'],
  ['an Esri zone', { ...custom, GTCitation: 'PCS Name = WGS_1984_UTM_Zone_33S' }, 'EPSG:32733'],
  [
    'an Esri state plane',
    { ...custom, GTCitation: 'NAD_1983_StatePlane_Oregon_North_FIPS_3601_Feet_Intl' },
    'EPSG:2269',
  ],
  [
    'Esri’s WKT in a citation',
    {
      GTModelType: 32767,
      GeographicType: 4326,
      PCSCitation:
        'ESRI PE String = PROJCS["x",GEOGCS["GCS_WGS_1984"],PROJECTION["Mercator_Auxiliary_Sphere"],UNIT["Meter",1.0]]',
    },
    'EPSG:3857',
  ],
])('%s', (_, keys, code) => expect(read(keys)?.code).toBe(code));

test('a unit key overrides the code’s own', () => {
  expect(read({ ProjectedCSType: 26910, ProjLinearUnits: 9003 })).toMatchObject({
    code: null,
    unit: 'US survey foot',
  });
});

test.each([
  ['no keys', {}],
  ['an unknown code', { GTModelType: 1, ProjectedCSType: 12, GeographicType: 4326 }],
  ['an old ellipsoid with no datum', { ...britishGrid, GeogEllipsoid: 7001 }],
  ['a zone with no datum', { ...custom, GTCitation: 'UTM Zone 13, Northern Hemisphere' }],
])('%s is left open', (_, keys) => expect(read(keys)).toBeNull());
