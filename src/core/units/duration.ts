import { formatNumber } from './number';
import { asText, type Quantity } from './quantity';

const twoDigits = (count: number) => String(count).padStart(2, '0');

/** An estimate, no finer than it deserves: "4.8 min", "42 min", "2:05 h", "130 h". */
export function durationParts(seconds: number): Quantity {
  const minutes = Math.round(seconds / 60);
  if (seconds < 59.5) return { value: formatNumber(seconds), unit: 's' };
  if (minutes < 60)
    return { value: formatNumber(seconds / 60, seconds < 597 ? 1 : 0), unit: 'min' };
  if (minutes >= 6000) return { value: formatNumber(minutes / 60), unit: 'h' };
  return { value: `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`, unit: 'h' };
}

export const formatDuration = (seconds: number): string =>
  asText(durationParts(seconds)).replace(/:0?(\d+) h/, ' h $1 min');

/** As a stopwatch shows it: "18:42", "1:02:03". */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}
