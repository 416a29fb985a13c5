import { readFile } from 'node:fs/promises';

import { createNmeaReader } from '@core/nmea/stream';

/** What one Bluetooth LE notification carries at the least. */
const PIECE_BYTES = 20;

/** Feeds a log to the receiver's parser, and lists each GGA that has a fix. */
export async function inspectNmea(file: string): Promise<object> {
  const log = await readFile(file);
  const read = createNmeaReader();
  const sentences = Array.from({ length: Math.ceil(log.length / PIECE_BYTES) }, (_, piece) =>
    read(log.subarray(piece * PIECE_BYTES, (piece + 1) * PIECE_BYTES)),
  ).flat();
  if (!sentences.length) {
    const message =
      'This log has no GGA, RMC or GST sentence with a good checksum. ' +
      'It must be plain ASCII, as the receiver sent it.';
    return { outcome: 'refused', message };
  }
  const fixes = sentences.flatMap((sentence) => {
    if (sentence.type !== 'GGA' || !sentence.at) return [];
    const { at, quality, satellites, hdop, altitudeM } = sentence;
    return [{ lat: at[1], lon: at[0], quality, satellites, hdop, altitude: altitudeM }];
  });
  return { outcome: 'fixes', fixes };
}
