import type { Base } from '@state/base';

/** Runs a task at launch, and whenever the app comes back on screen or back online. */
export function whenInReach({ platform, connection }: Base, task: () => void): void {
  let onScreen = false;
  const run = () => onScreen && connection.getState().online && task();
  connection.subscribe((now, before) => now.online !== before.online && run());
  platform.device.watchForeground((foreground) => {
    if (foreground === onScreen) return;
    onScreen = foreground;
    run();
  });
}
