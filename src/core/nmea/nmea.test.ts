import fc from 'fast-check';

import { sentencesAt, nmeaLine } from '../../../dev/positioning/nmeaText';
import { createEpochMerger, type Epoch } from './epochs';
import { createNmeaReader } from './stream';

const bytesOf = (text: string) => new TextEncoder().encode(text);
const read = (text: string) => createNmeaReader()(bytesOf(text));

function epochsOf(...bodies: string[]) {
  const epochs: Epoch[] = [];
  read(bodies.map(nmeaLine).join('')).forEach(createEpochMerger((epoch) => epochs.push(epoch)));
  return epochs;
}

const gga = (second, quality = 1, talker = 'GN', satellites = 12) =>
  `${talker}GGA,1200${second},3351.000,S,15112.600,E,${quality},${satellites},0.8,40.5,M,22.1,M,,`;
const rmc = (second, status = 'A') =>
  `GNRMC,1200${second},${status},3351.000,S,15112.600,E,2.0,,010527,,,A`;
const gst = (second) => `GNGST,1200${second},,,,,0.03,0.04,0.07`;

describe('the reader', () => {
  test('reads a GGA sentence with a known checksum', () => {
    expect(read('$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47')).toEqual([
      {
        type: 'GGA',
        secondOfDay: 45_319,
        at: [expect.closeTo(11.516667, 6), expect.closeTo(48.1173, 6)],
        quality: 1,
        satellites: 8,
        hdop: 0.9,
        altitudeM: 545.4,
      },
    ]);
  });

  test.each(['GP', 'GL', 'GA', 'GB', 'BD', 'GQ', 'GI'])('takes the talker %s', (talker) => {
    expect(read(nmeaLine(gga('00', 4, talker)))).toMatchObject([
      { at: [151.21, -33.85], quality: 4 },
    ]);
  });

  test.each([
    ['a wrong checksum', nmeaLine(gga('00')).replace('3351', '3352')],
    ['no checksum', `$${gga('00')}\r\n`],
    ['a maker’s own sentence', nmeaLine('PGRMC,A,218.8,100,,,,,,A,3,1,2,4,30')],
    ['an endless line', nmeaLine(gga('00') + ','.repeat(5000))],
  ])('drops %s and reads on', (_name, text) => {
    expect(read(`${text}$GPGGA,1200${nmeaLine(rmc('01'))}`)).toMatchObject([{ type: 'RMC' }]);
  });

  test.each([
    gga('00', 0),
    rmc('00', 'V'),
    rmc('00').replace(/A$/, 'N'),
    gga('00').replace('3351', '3371'),
    gga('00').replace('3351', '9151'),
    gga('00').replace(',S,', ',,'),
  ])('gives no place for %s', (body) => {
    expect(read(nmeaLine(body))).toMatchObject([{ at: null, quality: 0 }]);
  });

  test('gives the same sentences however they are cut up, and whatever lies between them', () => {
    const text = sentencesAt({ at: [-0.5, 51.2], time: 0, accuracyM: 0.02 });
    fc.assert(
      fc.property(
        fc.uint8Array({ maxLength: 300 }),
        fc.integer({ min: 1, max: 90 }),
        (noise, size) => {
          const bytes = Buffer.concat([noise, bytesOf(text), noise]);
          const feed = createNmeaReader();
          const sentences = [];
          for (let at = 0; at < bytes.length; at += size)
            sentences.push(...feed(bytes.subarray(at, at + size)));
          expect(sentences).toEqual(read(text));
        },
      ),
      { seed: 1 },
    );
  });

  test('invents nothing from random bytes, or from a sentence with one byte changed', () => {
    const line = nmeaLine(gga('00'));
    const noise = fc.uint8Array({ minLength: 500, maxLength: 1000 });
    fc.assert(
      fc.property(noise, fc.nat(line.length - 1), (bytes, place) => {
        expect(createNmeaReader()(bytes)).toEqual([]);
        const changed = bytesOf(line).fill(bytes[0], place, place + 1);
        expect([[], read(line)]).toContainEqual(createNmeaReader()(changed));
      }),
      { seed: 2, numRuns: 200 },
    );
  });
});

describe('epochs', () => {
  test.each([[[gga, rmc, gst]], [[gst, gga, rmc]], [[rmc, gga, gst]]])(
    'come once each, whole, as soon as their last sentence has (order %#)',
    (order) => {
      const epochs = epochsOf(
        ...['00', '01', '02'].flatMap((second) => order.map((each) => each(second))),
      );
      expect(epochs).toHaveLength(3);
      expect(epochs[2]).toMatchObject({
        satellites: 12,
        fix: {
          accuracyM: 0.05,
          accuracyEstimated: false,
          heightM: 40.5,
          speedMps: expect.closeTo(1.029, 3),
        },
      });
    },
  );

  test('two talkers make one position', () => {
    const epochs = epochsOf(
      gga('00', 1, 'GP', 9),
      gga('00', 1, 'GL', 2),
      gga('01', 1, 'GP', 9),
      gga('01', 1, 'GL', 2),
    );
    expect(epochs.map(({ satellites }) => satellites)).toEqual([9, 9]);
  });

  test('accuracy is an estimate without GST, and an old GST does not outlive its fix quality', () => {
    const fixes = epochsOf(gst('00'), gga('00', 4), gga('01', 4), gga('02', 1)).map(
      ({ fix }) => fix,
    );
    expect(fixes).toMatchObject([
      { accuracyM: 0.05 },
      { accuracyM: 0.05 },
      { accuracyM: 3.2, accuracyEstimated: true },
    ]);
  });

  test('RMC stands alone only for a receiver that sends no GGA', () => {
    expect(epochsOf(rmc('00'), rmc('01')).map(({ quality }) => quality)).toEqual([1, 1]);
    const oneGgaLost = epochsOf(gga('00', 4), rmc('00'), rmc('01'), gga('02', 4), rmc('02'));
    expect(oneGgaLost.map(({ quality }) => quality)).toEqual([4, 4]);
  });
});
