import pLimit from 'p-limit';

import { UserError } from '@core/errors';
import type { Base } from '@state/base';

const REFUSED =
  'The phone would not let Backsight use location with the screen off. Keep the app on screen.';

/** Returns a function that brings the system's background task into line with what needs it. */
export function createBackgroundRun({ platform: { location }, notices }: Base) {
  const inTurn = pLimit(1);
  /** Undefined while unknown: the task may have outlived the last launch. */
  let running: string | null | undefined;

  return (purpose: string | null, mayStart: boolean): void => {
    // The system may end the task while the app is away, so each return starts it again.
    if (purpose && !mayStart) running = undefined;
    if (purpose === running || (purpose && !mayStart)) return;
    running = purpose;
    inTurn(() => (purpose ? location.startBackground(purpose) : location.stopBackground())).catch(
      (error: unknown) => notices.fail(purpose ? new UserError(REFUSED) : error),
    );
  };
}
