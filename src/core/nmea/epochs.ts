import type { Fix } from '@core/position/fix';

import type { Gga, Gst, Rmc, Sentence } from './sentences';

/** All that a receiver said of one instant. */
export interface Epoch {
  quality: number;
  satellites: number | null;
  hdop: number | null;
  fix: Omit<Fix, 'time' | 'source'> | null;
}

interface Parts {
  GGA?: Gga;
  RMC?: Rmc;
  GST?: Gst;
}

/** Typical metres of error for each unit of HDOP, by fix quality. */
const METRES_PER_HDOP: Record<number, number> = { 2: 1, 4: 0.03, 5: 0.5, 9: 1 };
const UNCORRECTED_METRES_PER_HDOP = 4;

/** Some receivers send GST less often than positions. One holds for this long. */
const GST_HOLDS_S = 5;

/** RMC lacks heights and accuracy, so it stands alone only once GGA has stayed away. */
const GGA_GONE_AFTER_EPOCHS = 20;

function merge({ GGA, RMC }: Parts, statedM: number | null): Epoch | null {
  const main = GGA ?? RMC;
  if (!main) return null;
  const { at, quality } = main;
  const hdop = GGA?.hdop || null;
  const estimateM = hdop && hdop * (METRES_PER_HDOP[quality] ?? UNCORRECTED_METRES_PER_HDOP);
  const accuracyM = statedM ?? estimateM;
  return {
    quality,
    hdop,
    satellites: GGA?.satellites ?? null,
    fix: at && {
      at,
      quality,
      accuracyM: accuracyM && Math.ceil(accuracyM * 1000 - 1e-6) / 1000,
      accuracyEstimated: statedM === null && estimateM !== null,
      heightM: GGA?.altitudeM ?? null,
      speedMps: RMC?.speedMps ?? null,
    },
  };
}

/**
 * Returns a function that takes sentences and reports each epoch once. NMEA marks no end to an
 * epoch, so one is taken as whole when it has the sentences that the last one had, or failing that
 * when the next begins.
 */
export function createEpochMerger(report: (epoch: Epoch) => void): (sentence: Sentence) => void {
  let parts: Parts = {};
  let second: number | null = null;
  let reported = false;
  let usualTypes = ['GGA'];
  let epochsWithoutGga = Infinity;
  let lastGst: { gst: Gst; quality: number | undefined } | null = null;

  function statedAccuracyM(): number | null {
    if (parts.GST) return parts.GST.accuracyM;
    if (!lastGst || lastGst.quality !== parts.GGA?.quality) return null;
    const ageS = Math.abs((second ?? NaN) - (lastGst.gst.secondOfDay ?? NaN));
    return ageS <= GST_HOLDS_S ? lastGst.gst.accuracyM : null;
  }

  function reportOnce(): void {
    if (reported || (!parts.GGA && epochsWithoutGga < GGA_GONE_AFTER_EPOCHS)) return;
    const epoch = merge(parts, statedAccuracyM());
    reported = epoch !== null;
    if (epoch) report(epoch);
  }

  function begin(secondOfDay: number | null): void {
    reportOnce();
    if (reported) usualTypes = Object.keys(parts);
    if (parts.GST) lastGst = { gst: parts.GST, quality: parts.GGA?.quality };
    epochsWithoutGga = parts.GGA ? 0 : epochsWithoutGga + 1;
    [parts, second, reported] = [{}, secondOfDay, false];
  }

  return (sentence) => {
    const { type, secondOfDay } = sentence;
    if (secondOfDay !== second || (secondOfDay === null && parts[type])) begin(secondOfDay);
    // Of two talkers' sentences for one instant, the first stands unless it has no fix.
    const earlier = parts[type];
    if (!earlier || ('at' in earlier && !earlier.at)) parts = { ...parts, [type]: sentence };
    const placed = (parts.GGA ?? parts.RMC)?.at;
    if (placed && usualTypes.every((usual) => usual in parts)) reportOnce();
  };
}
