import { crsFromCode } from '@core/crs/resolve';

import { openOffice } from '../../support/exchange';

const AT = [-121.6, 44.3];

async function officeWith(rows: object[], name = 'Culverts') {
  const office = await openOffice();
  const geometry = { type: 'Point', coordinates: AT };
  const points = rows.map((properties) => ({ type: 'Feature', geometry, properties }));
  const file = JSON.stringify({ type: 'FeatureCollection', features: points });
  const { layers, features } = await office.bring(file, { name });
  async function report(subject: object = { kind: 'layer' }) {
    const { path } = await office.dataExport.report({ layerId: layers[0].id, ...subject });
    return office.platform.files.stored.get(path).toString();
  }
  return { ...office, features, report };
}

test('a selection is reported alone, numbered from 1, and a layer over the limit is refused', async () => {
  const { features, report } = await officeWith(
    Array.from({ length: 501 }, (_, index) => ({ name: `Pipe ${index}` })),
  );
  await expect(report()).rejects.toThrow('up to 500 features');
  const featureIds = features.filter(({ name }) => /^Pipe 77?$/.test(name)).map(({ id }) => id);
  const headings = (await report({ kind: 'features', featureIds })).match(/<h2>.*?<\/h2>/g);
  expect(headings.map((each) => each.replace(/<.*?>/g, ''))).toEqual(['1Pipe 7', '2Pipe 77']);
});

test('markup stays text in a layer’s name, and in a feature’s name, note, keys and values', async () => {
  const text = '"><u>&amp;';
  const { report } = await officeWith([{ name: text, note: text, [text]: text }], text);
  const html = await report();
  expect(html).not.toContain('<u>');
  expect(html.match(/&quot;&gt;&lt;u&gt;&amp;amp;/g)).toHaveLength(6);
});

test('positions in a map’s grid come with the name of that grid', async () => {
  const { coordinates, report } = await officeWith([{ name: 'Pipe' }]);
  const crs = crsFromCode(2270, { lonLat: AT });
  coordinates.setState({ format: 'grid', crs });
  expect(await report()).toMatch(/Oregon South \(ft\), EPSG:2270\..*E \d+ N \d+ ft/s);
  coordinates.setState({ format: 'dd', crs });
  expect(await report()).not.toContain('EPSG');
});
