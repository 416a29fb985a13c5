import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { App } from '@state/app';
import { fontFiles } from '@ui/fonts';

import { AppContext } from './appContext';
import { LaunchFailure } from './LaunchFailure';

const routes = require.context('../../../app');

/** Shows the app's routes once its stores have opened. Every entry point ends by calling this. */
export function mountApp(open: () => Promise<App>): void {
  function Root() {
    const [fontsLoaded, fontError] = useFonts(fontFiles);
    const [launch, setLaunch] = useState<{ app: App } | { error: unknown } | null>(null);
    const ready = launch !== null && (fontsLoaded || fontError !== null);

    useEffect(() => {
      if (launch) return;
      open().then(
        (app) => setLaunch({ app }),
        (error: unknown) => setLaunch({ error }),
      );
    }, [launch]);
    useEffect(() => {
      if (ready) hide();
    }, [ready]);

    if (!ready) return null;
    if ('error' in launch)
      return <LaunchFailure error={launch.error} onRetry={() => setLaunch(null)} />;
    return (
      <AppContext value={launch.app}>
        <ExpoRoot context={routes} />
      </AppContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(Root);
}
