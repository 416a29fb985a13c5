import { bring } from '../../support/exchange';

const near = (position, digits = 5) => position.map((value) => expect.closeTo(value, digits));
const SPRING = [-112.5, -36.25];

describe('a table that names its coordinates is placed without a question', () => {
  test.each([
    ['plain', 'name,lat,lon\nCañon,-36.25,-112.5'],
    ['spaces before quotes', 'Longitude, Latitude, Name\r\n-112.5, -36.25, "Cañon"\r\n'],
    ['decimal commas', 'Name;Breite;Länge\nCañon;-36,2500;-112,5000\n;;'],
    ['a separator line', 'sep=|\nname|decimalLatitude|decimalLongitude\nCañon|-36.25|-112.5'],
    [
      'title rows',
      'Springs, 2026\nLatitude,1.5,Longitude,2.5\n\nID,Name,GPS Lat,GPS Long\n1,Cañon,-36.25,-112.5',
    ],
    ['DMS', `Name\tLat (DMS)\tLong (DMS)\nCañon\t36°15'00"S\tW 112° 30′`],
    ['hemisphere columns', 'NAME,LATITUDE,N/S,LONGITUDE,E/W\nCañon\0\0,36.25,S,112.5,W'],
    ['a hemisphere in the header', 'Name,Latitude (°S),West longitude\nCañon,36.25,112.5'],
    [
      'minutes in their own columns',
      'Name,Lat_Deg,Lat_Min,Lat_Sec,Lon_Deg,Lon_Min,Lon_Sec\nCañon,-36,15,0,-112,30,0',
    ],
    [
      'a grid beside degrees',
      'Name,Easting,Northing,lat_error,Lat,Lng\nCañon,365000,5987000,3,-36.25,-112.5',
    ],
    ['angles with spaces', 'lat,lon,name\n-36 15 00,-112 30 00,Cañon'],
    ['wide digits', 'name,緯度,経度\nCañon,－３６．２５,-112.5'],
    ['one cell', 'name,LatLng\nCañon,"(-36.25, -112.5)"'],
    ['WKT', 'name;shape\nCañon;point m (-112.5  -36.25 7)'],
    ['hexadecimal WKB', 'name,geom\nCañon,0101000020E61000000000000000205CC000000000002042C0'],
    ['GeoJSON', 'name,.geo\nCañon,"{""type"":""Point"",""coordinates"":[-112.5,-36.25]}"'],
    ['Windows-1252', Buffer.from('name,lat,lon\rCañon,-36.25,-112.5', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffname\tlat\tlon\nCañon\t-36.25\t-112.5', 'utf16le')],
  ])('%s', async (_, file) => {
    const { features, asked, leftOut } = await bring(file);
    expect(features).toMatchObject([{ name: 'Cañon', geometry: { coordinates: near(SPRING) } }]);
    expect([asked, leftOut]).toEqual([[], {}]);
  });
});

test.each([
  ['X and Y', 'X,Y\n-112.5,-36.25'],
  ['no header', 'A,-36.25,-112.5'],
  ['swapped headers', 'lat,lon\n-112.5,-36.25'],
  ['two pairs', 'start lat,start lon,end lat,end lon\n-36.25,-112.5,1,2'],

  ['D, M and S columns', 'Lat_D,Lat_M,Lat_S,Lon_D,Lon_M,Lon_S\n-36,15,0,-112,30,0'],
  ['a pair in no stated order', 'name,location\nA,"-36.25, -112.5"'],
])('degrees under %s are proposed, not assumed', async (_, file) => {
  const { features, asked } = await bring(file);
  expect(asked).toEqual(['needs-columns']);
  expect(features[0].geometry.coordinates).toEqual(SPRING);
});

describe('a surveyor’s file in State Plane feet', () => {
  // PROJ puts N 2122450.618, E 6051028.588 of EPSG:2227 here; 24.31 US feet are 7.4097 m.
  const CORNER = near([-122.267736, 37.810622, 7.4097], 4);

  test.each([
    ['PNEZD', '1,2122450.618,6051028.588,24.31,"TREE, OAK",', ['needs-columns', 'needs-crs']],
    [
      'PENZD',
      '1  6051028.588  2122450.618  24.31  "TREE, OAK"',
      ['needs-columns', 'needs-crs', 'needs-columns'],
    ],
    [
      'grouped digits',
      'Point;N;E;Z;Desc\n1;2 122 450,618;6 051 028,588;24,310;TREE, OAK',
      ['needs-crs'],
    ],
  ])('%s', async (_, file, questions) => {
    const { features, asked } = await bring(file, { crs: 'EPSG:2227' });
    expect(asked).toEqual(questions);
    expect(features).toMatchObject([
      { name: '1', note: 'TREE, OAK', geometry: { coordinates: CORNER } },
    ]);
  });
});

test.each(['S_Lat,S_Lon\n61.5,15.5', 'Lat_S,Lon_S\n61.5,15.5', '61.5,15.5,W'])(
  'a letter that is no hemisphere turns nothing in %j',
  async (file) => {
    expect((await bring(file)).features[0].geometry.coordinates).toEqual([15.5, 61.5]);
  },
);

test('a bare list of WKT keeps its commas', async () => {
  const { features } = await bring(
    'LINESTRING Z (1 2 3, 4 5 6)\nGEOMETRYCOLLECTION (POINT EMPTY, MULTIPOINT ((1 2), (3 4)))',
  );
  expect(features.map(({ geometry }) => `${geometry.type} ${geometry.coordinates}`)).toEqual([
    'LineString 1,2,3,4,5,6',
    'MultiPoint 1,2,3,4',
  ]);
});

test('nothing is placed by a guess', async () => {
  expect(await bring('lon,lat\n565210.3,4184173.2')).toMatchObject({
    asked: ['needs-crs'],
    features: [],
  });
  expect(await bring('Datum: NAD27\nlat,lon\n44.6,-123.5')).toMatchObject({
    asked: ['needs-crs'],
    features: [],
  });
  expect(await bring('year,temp\n1880,-0.17\n1881,-0.09')).toMatchObject({
    asked: ['needs-columns'],
    features: [],
  });
  expect(await bring('Länge;Breite;Rechtswert;Hochwert\n12,5;3;4468000;5333000')).toMatchObject({
    asked: ['needs-crs'],
    features: [],
  });
  expect((await bring('country,1990,2000\nA,1.5,2.5')).features).toEqual([]);
  await expect(
    bring('Zone,Easting,Northing\n10T,450000,4940000\n11T,450000,4940000'),
  ).rejects.toThrow('zones 10, 11');
  await expect(bring('name,lat,lon\n"A,1,2\nB,3,4')).rejects.toThrow('quotation mark in row 2');
  await expect(bring('name,lat,lon\nA,north,west')).rejects.toThrow('Row 2 “north, west”');
  await expect(bring('Dear all,\nSee you on site.')).rejects.toThrow(
    'This file has no location data',
  );
});

test('attributes are typed only where no text changes', async () => {
  const { layers, features } = await bring(
    'lat,lon,zip,code,count,price,day,odd,kept,to fill\n1,2,00501,0E8,12,1.50,2024-02-29,2023-02-29,="007"\n1,2,10001,5,-0.5,2,,2024-01-01,',
  );
  expect(layers[0].schema.filter(({ type }) => type !== 'text')).toEqual([
    { key: 'count', type: 'number' },
    { key: 'day', type: 'date' },
  ]);
  expect(layers[0].schema.at(-1)).toEqual({ key: 'to fill', type: 'text' });
  expect(features[0].attributes).toEqual({
    zip: '00501',
    code: '0E8',
    count: 12,
    price: '1.50',
    day: '2024-02-29',
    odd: '2023-02-29',
    kept: '007',
  });
});

test('the summary names each row that was left out, and why', async () => {
  const { features, leftOut } = await bring(
    'name,dbh,lat,lon\nA,30,44.6,-123.5\nB,30,,\n\nC,30,446,-123.5\nOak, old,30,44.6,23.5\nname,dbh,lat,lon\nD,30,44.7,-123.5,leaning',
  );
  expect(features.map(({ name }) => name)).toEqual(['A', 'D']);
  expect(features[1].attributes).toEqual({ dbh: 30, 'Column 5': 'leaning' });
  expect(Object.values(leftOut)).toEqual([['Row 3 “B”'], ['Row 6'], ['Row 5']]);
});
