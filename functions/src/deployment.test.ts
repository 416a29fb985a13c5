import { execFileSync, execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies, main } from '../package.json';

const FOLDER = path.join(__dirname, '..');

beforeAll(() => void execSync('npm run build', { cwd: FOLDER, stdio: 'pipe' }));

test('the bundle needs only the packages that it declares, and holds nothing of dev or test', () => {
  const bundle = readFileSync(path.join(FOLDER, main), 'utf8');
  const needed = [...bundle.matchAll(/require\("(?!node:)((?:@[^/]+\/)?[^/"]+)/g)];
  expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(needed.map(([, name]) => name)));
  expect(bundle).toMatch(/^\/\/ \.\.\/src\/core\//m);
  expect(bundle).not.toMatch(/^\/\/ \.\.\/(dev|test)\//m);
});

test('it loads with no settings, as 2nd-gen functions that declare their secrets', () => {
  const script = `JSON.stringify(Object.entries(require('.')).map(([n, f]) => [n, f.__endpoint]))`;
  const env = {
    ...process.env,
    GCLOUD_PROJECT: 'demo-deployed',
    METADATA_SERVER_DETECTION: 'none',
  };
  const printed = execFileSync(process.execPath, ['--print', script], { cwd: FOLDER, env });
  const plain = { platform: 'gcfv2' };
  const withSecrets = {
    ...plain,
    secretEnvironmentVariables: [{ key: 'SMTP_URL' }, { key: 'APP_STORE_KEY' }],
  };
  expect(Object.fromEntries(JSON.parse(String(printed)))).toMatchObject({
    account: withSecrets,
    maps: plain,
    backup: plain,
    deletionSweep: plain,
    playNotifications: withSecrets,
    purchaseSweep: { ...withSecrets, scheduleTrigger: { schedule: 'every 30 minutes' } },
  });
});
