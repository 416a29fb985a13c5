import fs from 'node:fs';
import { tmpdir } from 'node:os';

import { Paths } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';

import { DISK_FULL } from '@core/errors';

import { nativeFiles as files } from './files';

jest.mock('expo-file-system/legacy', () => ({ writeAsStringAsync: jest.fn() }));
// The library's classes over a real folder, each as strict as the stricter of the two systems.
jest.mock('expo-file-system', () => {
  const disk = jest.requireActual('node:fs');
  function entry(uri) {
    if (/[[\]| ]/.test(uri)) throw new Error('Illegal character in path');
    const path = decodeURIComponent(uri.replace('file://', ''));
    return { uri, path, stat: disk.statSync(path, { throwIfNoEntry: false }) };
  }
  function Directory(uri) {
    const { path, stat } = entry(uri);
    return {
      exists: stat?.isDirectory(),
      create: () => disk.mkdirSync(path, { recursive: true }),
      delete: () => disk.rmSync(path, { recursive: true }),
      list: () => disk.readdirSync(path, { withFileTypes: true }),
    };
  }
  function File(uri) {
    const { path, stat } = entry(uri);
    function open(mode) {
      const held = disk.openSync(path, mode === 'r' ? 'r' : 'r+');
      if (mode === 'wt') disk.ftruncateSync(held);
      const handle = {
        offset: mode === 'wa' ? disk.fstatSync(held).size : 0,
        readBytes: (most) => disk.readFileSync(path).subarray(handle.offset, handle.offset + most),
        writeBytes: (bytes) => disk.writeSync(held, bytes, 0, bytes.length, handle.offset),
        close: () => disk.closeSync(held),
      };
      return handle;
    }
    return {
      uri,
      path,
      open,
      exists: stat?.isFile(),
      size: stat?.size,
      parentDirectory: Directory(uri.replace(/[^/]*$/, '')),
      create: () => disk.writeFileSync(path, '', { flag: 'wx' }),
      copy: (to) => disk.copyFileSync(path, to.path),
      move: (to) => disk.renameSync(path, to.path),
    };
  }
  return { Directory, File, Paths: {}, FileMode: jest.requireActual('expo-file-system').FileMode };
});

const home = fs.mkdtempSync(`${tmpdir()}/backsight-`);
beforeEach(() => Object.assign(Paths, { document: { uri: `file://${home}/Documents/` } }));
afterAll(() => fs.rmSync(home, { recursive: true }));

test('a file with any name is made with its folders, replaced, added to and patched', async () => {
  const path = 'tmp/export/Plot [3] é.csv';
  await files.write(path, 'a longer first text');
  await files.write(path, 'é');
  await files.append(path, Uint8Array.of(0, 1, 2, 3).subarray(1));
  await files.patch(path, 3, Uint8Array.of(9));
  expect([...(await files.read(path, 1, 100))]).toEqual([0xa9, 1, 9, 3]);
  expect(await files.list('tmp/export')).toEqual(['Plot [3] é.csv']);
  expect(files.uri(path)).toMatch(/\/Plot%20%5B3%5D%20%C3%A9\.csv$/);

  await files.remove('tmp');
  await files.remove('tmp');
  expect([await files.size(path), await files.list('tmp')]).toEqual([null, []]);
});

test('a copy that iOS left in an Inbox is taken, and any other original is left', async () => {
  const folders = ['Documents/Inbox', 'tmp/app.backsight-Inbox', 'Caches'];
  for (const folder of folders) {
    fs.mkdirSync(`${home}/${folder}`, { recursive: true });
    fs.writeFileSync(`${home}/${folder}/a.pdf`, folder);
    await files.copyIn(`file://${home}/${folder}/a.pdf`, 'maps/a');
    expect(await files.size('maps/a')).toBe(folder.length);
  }
  expect(folders.filter((folder) => fs.existsSync(`${home}/${folder}/a.pdf`))).toEqual(['Caches']);
});

test('tiles are refused before they fill the disk', async () => {
  Object.assign(Paths, { availableDiskSpace: 1e9 });
  await files.appendBase64('maps/tiles', 'AAAA');
  Object.assign(Paths, { availableDiskSpace: 1e6 });
  await expect(files.appendBase64('maps/tiles', 'BBBB')).rejects.toThrow(DISK_FULL);
  expect(jest.mocked(writeAsStringAsync).mock.calls).toEqual([
    [files.uri('maps/tiles'), 'AAAA', { encoding: 'base64', append: true }],
  ]);
});
