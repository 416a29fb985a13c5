import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { context } from 'esbuild';

import { UserError } from '@core/errors';

import { portOf } from '../ports';
import type { Stop } from './listen';
import { PROJECT_ID } from './project';

const ROOT = path.join(__dirname, '../..');
const NEEDED = [
  { name: 'the Firebase CLI (npm install --global firebase-tools@14)', command: 'firebase' },
  { name: 'Java 17 or later', command: 'java' },
];

export function requireEmulators(): void {
  const isMissing = (command: string) =>
    spawnSync(process.platform === 'win32' ? 'where' : 'which', [command]).status !== 0;
  const missing = NEEDED.filter(({ command }) => isMissing(command)).map(({ name }) => name);
  if (missing.length) throw new UserError(`The emulators need ${missing.join(' and ')}.`);
}

/** A Firebase project in a folder of its own, so that several runs share no file. */
async function writeProject(folder: string): Promise<void> {
  const at = (service: Parameters<typeof portOf>[0]) => ({
    host: '127.0.0.1',
    port: portOf(service),
  });
  const plain = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(plain.map((service) => [service, at(service)])),
      firestore: { ...at('firestore'), websocketPort: portOf('firestoreSocket') },
      ui: { enabled: false },
    },
  };
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(config));
  for (const each of ['functions', 'configstore']) await mkdir(path.join(folder, each));
  for (const each of ['firestore.rules', 'functions/package.json']) {
    await copyFile(path.join(ROOT, each), path.join(folder, each));
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  // The CLI's own settings: signed out, and with no message of the day to fetch.
  await writeFile(
    path.join(folder, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Bundles the dev entry, now and after each edit; the emulator reloads it. */
async function watchFunctions(folder: string): Promise<Stop> {
  const bundler = await context({
    entryPoints: [path.join(__dirname, 'functions.ts')],
    outfile: path.join(folder, 'functions/lib/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await bundler.rebuild();
  await bundler.watch();
  return () => bundler.dispose();
}

export async function startEmulators(only: ('auth' | 'firestore' | 'functions')[]): Promise<Stop> {
  const folder = await mkdtemp(path.join(tmpdir(), 'backsight-'));
  await writeProject(folder);
  const stopWatching = only.includes('functions') ? await watchFunctions(folder) : null;

  const args = ['emulators:start', '--project', PROJECT_ID, '--only', only.join()];
  const cli = spawn('firebase', args, {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      TMPDIR: folder,
      XDG_CONFIG_HOME: folder,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  const exited = once(cli, 'close');
  // Not SIGINT: after the one from Ctrl-C, a second makes the CLI leave Java running.
  const interrupt = () => void (cli.killed || cli.kill('SIGTERM'));
  process.once('exit', interrupt);
  async function stop() {
    interrupt();
    await exited;
    await stopWatching?.();
    await rm(folder, { recursive: true, force: true });
  }

  const log: string[] = [];
  const lines = createInterface(cli.stdout);
  const ready = new Promise<true>((resolve) =>
    lines.on('line', (line) => {
      log.push(line);
      if (line.includes('All emulators ready')) resolve(true);
    }),
  );
  const started = (await Promise.race([ready, exited])) === true;
  if (!started || log.some((line) => line.includes('Failed to load function'))) {
    await stop();
    throw new UserError(`The emulators did not start:\n${log.join('\n')}`);
  }
  lines.removeAllListeners('line').on('line', (line) => /error/i.test(line) && console.error(line));
  return stop;
}
