import type { Fix } from '@core/position/fix';
import type { Location } from '@platform/positioning';

export function testPositioning() {
  const listeners = new Set<(fix: Fix) => void>();
  const location: Location = {
    access: async () => 'granted',
    requestAccess: async () => 'granted',
    watchFixes(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    watchHeading: () => () => {},
  };
  return {
    location,
    sendFix: (fix: Partial<Fix> & Pick<Fix, 'at'>) =>
      listeners.forEach((listener) => listener({ accuracyM: 5, time: Date.now(), ...fix })),
  };
}
