import type { Notifier, Positioning } from '@platform/positioning';

import { notifications } from './knobs';
import { browserLocation } from './location';
import { testReceiver } from './testReceiver';

const allowed = () => notifications.getState().access === 'granted';

const notifier: Notifier = {
  allowed: async () => allowed(),
  async requestAccess() {
    if (notifications.getState().access === 'unasked')
      notifications.setState({ access: 'granted' });
  },
  async notify(title, body) {
    if (allowed()) notifications.setState(({ shown }) => ({ shown: [...shown, { title, body }] }));
  },
};

export const browserPositioning = (): Positioning => ({
  location: browserLocation(),
  notifier,
  bluetooth: testReceiver,
});
