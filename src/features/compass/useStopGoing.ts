import { useApp } from '@features/shell/appContext';

export function useStopGoing(): () => void {
  const { goTo, notices } = useApp();
  return () =>
    notices.attempt(async () => {
      const { target } = goTo.getState();
      if (!target) return;
      await goTo.stop();
      notices.show(`Stopped going to ${target.name}.`, {
        label: 'Undo',
        run: () => goTo.start(target),
      });
    });
}
