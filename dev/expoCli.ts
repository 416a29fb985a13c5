import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs Expo's command line with no calls to Expo's servers, and rejects if it fails. */
export async function expoCli(root: string, args: string[]): Promise<void> {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  };
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: root,
    env,
    // An export lists every asset; only its failures are of use.
    stdio: ['inherit', args[0] === 'export' ? 'ignore' : 'inherit', 'inherit'],
  });
  const stop = () => child.kill();
  process.on('SIGINT', stop).on('SIGTERM', stop);
  const [code] = await once(child, 'exit');
  process.off('SIGINT', stop).off('SIGTERM', stop);
  if (code) throw new Error(`expo ${args[0]} failed`);
}
