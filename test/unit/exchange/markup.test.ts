import { withExif } from '@core/features/exif';

import { culvertsKmz, picture } from '../../fixtures/exchange/culverts';
import { bring, openOffice, zipOf } from '../../support/exchange';

const kml = (body) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
const POINT = '<Point><coordinates>15,61</coordinates></Point>';
const ring = (text) => `<LinearRing><coordinates>${text}</coordinates></LinearRing>`;

describe('KML', () => {
  test('an Avenza export keeps its photos, pick list, note, time and colour', async () => {
    const office = await openOffice({ plan: 'free' });
    const culvert = {
      name: 'Culvert Ø450',
      at: [-123.5, 44.6, 210.5],
      note: 'Drop < 0.3 m',
      photos: 2,
    };
    const { layers, features } = await office.bring(culvertsKmz([culvert]));
    expect(layers).toMatchObject([{ name: 'Culverts', symbol: { color: '#b8430b' } }]);
    expect(layers[0].schema).toEqual([
      { key: 'Asset number', type: 'text' },
      { key: 'Diameter', type: 'number' },
      { key: 'Condition', type: 'choice', options: ['Good', 'Fair', 'Poor'] },
    ]);
    expect(features).toMatchObject([
      {
        name: culvert.name,
        note: culvert.note,
        geometry: { coordinates: culvert.at },
        createdAt: Date.parse('2026-05-14T16:10:07Z'),
      },
    ]);
    const [, second] = features[0].photos;
    expect(second).toMatchObject({ width: 320, height: 240 });
    expect(office.platform.files.stored.get(second.localPath)).toEqual(
      Buffer.from(picture(2, 320, 240)),
    );
  });

  test('folders, mixed geometry, holes and tracks, as Google Earth writes them', async () => {
    const { layers, features, tracks, leftOut } = await bring(
      kml(`<!-- <Placemark> --><StyleMap id="m"><Pair><key>normal</key><styleUrl>#s</styleUrl></Pair></StyleMap>
      <Style id="s"><LineStyle><color>ff00ff00</color></LineStyle></Style>
      <Folder><name>Block</name><GroundOverlay><name>Scan</name></GroundOverlay>
        <Placemark><name>Stand</name><styleUrl>#m</styleUrl><MultiGeometry>${POINT}<Polygon>
          <outerBoundaryIs>${ring('0, 0, 0\n\t4,0,0 4,4,0')}</outerBoundaryIs>
          <innerBoundaryIs>${ring('2,1 3,1 3,2 2,1')}${ring('1,1')}</innerBoundaryIs></Polygon></MultiGeometry></Placemark>
        <Placemark><name>Memo</name></Placemark>
        <Placemark><name>Walk</name><gx:Track><when>2026-05-14T10:00:00Z</when><when>2026-05-14T10:01:00</when>
          <gx:coord/><gx:coord>15 61 300</gx:coord></gx:Track></Placemark></Folder>`),
    );
    expect(layers.map(({ name }) => name)).toEqual(['Block (points)', 'Block (areas)']);
    expect(layers[1].symbol.color).toBe('#00ff00');
    expect(JSON.stringify(features[1].geometry.coordinates)).toBe(
      '[[[0,0],[4,0],[4,4],[0,0]],[[2,1],[3,1],[3,2],[2,1]]]',
    );
    expect(tracks[0].segments).toEqual([
      [{ lon: 15, lat: 61, ele: 300, t: Date.parse('2026-05-14T10:01:00Z') }],
    ]);
    expect(Object.values(leftOut).flat()).toEqual([
      'GroundOverlay “Scan”',
      'Part of Placemark 1 “Stand”',
      'Placemark 2 “Memo”',
    ]);
  });

  test('a balloon becomes a note, and ArcGIS’s table in it becomes attributes', async () => {
    const table = `<![CDATA[<html><head><script>go()</script></head><table><tr><td>Well 7</td></tr><tr><td><table>
      <tr><td>DEPTH</td><td>12</td></tr><tr><td>OWNER</td><td>&lt;Null&gt;</td></tr></table></td></tr></table></html>]]>`;
    const loose =
      'See <a href="https://example.org/a">the permit</a><br>Caf&eacute;<img src="Files/a%20b.png"><img src="gone.jpg">';
    const { features, leftOut } = await bring(
      zipOf({
        'doc.kml': kml(
          [table, loose]
            .map((html) => `<Placemark><description>${html}</description>${POINT}</Placemark>`)
            .join(''),
        ),
        'files/a b.png': picture(1),
      }),
    );
    expect(
      features.map(({ note, attributes, photos }) => [note, attributes, photos.length]),
    ).toEqual([
      ['Well 7', { DEPTH: 12 }, 0],
      ['See the permit (https://example.org/a)\nCafé', {}, 1],
    ]);
    expect(leftOut).toEqual({ 'Photos that are not in the file': ['gone.jpg'] });
  });

  test('a prefix on every tag and a declared encoding change nothing', async () => {
    const file = `<?xml version="1.0" encoding="ISO-8859-2"?><k:kml><k:Placemark><k:name>\xa3ód\xbc</k:name>
      <k:description>a &amp;&amp; b</k:description><k:Point><k:coordinates>15,61</k:coordinates></k:Point></k:Placemark></k:kml>`;
    expect((await bring(Buffer.from(file, 'latin1'))).features).toMatchObject([
      { name: 'Łódź', note: 'a && b' },
    ]);
  });

  test('a photo keeps the time and place in its EXIF', async () => {
    const taken = { takenAt: 1.78e12, lat: -36.25, lon: -112.5 };
    const headers = 'ffd8ffe000104a46494600010100000100010000ffc0000b080030004001011100ffda0002';
    const jpeg = withExif(Buffer.from(headers, 'hex'), taken);
    const doc = kml(`<Placemark><description><img src="a.jpg"></description>${POINT}</Placemark>`);
    const { features } = await bring(zipOf({ 'doc.kml': doc, 'a.jpg': jpeg }));
    expect(features[0].photos).toMatchObject([{ ...taken, width: 64, height: 48 }]);
  });

  test('a file of links says why it is empty', () =>
    expect(
      bring(kml('<NetworkLink><Link><href>more.kml</href></Link></NetworkLink>')),
    ).rejects.toThrow(/no location data.*Links to other files/));
});

test('GPX gives points, lines and tracks, with each maker’s extensions', async () => {
  const { layers, features, tracks, leftOut } = await bring(`<gpx version="1.0">
    <wpt lat="61" lon="15"><ele>300.5</ele><name>001</name><cmt>Gate</cmt><sym>Flag, Blue</sym>
      <extensions><gpxx:WaypointExtension><gpxx:Depth>2.5</gpxx:Depth></gpxx:WaypointExtension></extensions></wpt>
    <wpt lat="" lon="15"/>
    <rte><name>In</name><rtept lat="61" lon="15"><name>A</name></rtept><rtept lat="62" lon="15"/></rte>
    <trk><name>Run</name><type>running</type><extensions><gpxx:DisplayColor>Blue</gpxx:DisplayColor></extensions>
      <trkseg><trkpt lat="61" lon="15"><extensions><hr>120</hr></extensions></trkpt><trkpt lat="61.1" lon="15"/></trkseg>
      <trkseg/><trkseg><trkpt lat="61.2" lon="15"/></trkseg></trk><trk/></gpx>`);
  expect(layers.map(({ name }) => name)).toEqual(['Survey', 'Survey (routes)']);
  expect(features).toMatchObject([
    {
      name: '001',
      geometry: { coordinates: [15, 61, 300.5] },
      attributes: { comment: 'Gate', symbol: 'Flag, Blue', Depth: 2.5 },
    },
    { name: 'In', geometry: { type: 'LineString' }, attributes: { 'Route points': 'A' } },
  ]);
  expect(tracks).toMatchObject([
    { name: 'Run', colour: '#0000ff', attributes: { type: 'running' } },
  ]);
  expect(tracks[0].segments.map(({ length }) => length)).toEqual([2, 1]);
  expect(Object.values(leftOut).flat()).toEqual(['Track 1 “Run”', 'Track 2', 'Waypoint 2']);
});
