import { z } from 'zod';

import { memoryKeyValue } from '../../../test/support/memoryKeyValue';
import { createRecords, MAX_RECORD_CHARS } from './records';

function open() {
  const [store, unreadable] = [memoryKeyValue(), []];
  return { store, unreadable, records: createRecords(store, (key) => unreadable.push(key)) };
}

test.each(['{"format":1,"da', '{"format":1,"data":7}', 'null'])(
  '%s is set aside and reported, and a later write leaves it alone',
  async (text) => {
    const { store, records, unreadable } = open();
    await records.write('note/a', 'whole');
    await store.set('note/b', text);
    expect(await records.readAll('note/', z.string())).toEqual(['whole']);
    await records.write('note/b', 'new');
    expect(unreadable).toEqual(['note/b']);
    expect([...store.stored.values()]).toContain(text);
  },
);

test('a record of a newer format is refused and left where it is', async () => {
  const { store, records } = open();
  await store.set('note', '{"format":2,"data":"x"}');
  await expect(records.read('note', z.string())).rejects.toThrow('newer version');
  expect(await store.keys()).toEqual(['note']);
});

test('whatever is accepted can be read back on Android', async () => {
  const { records } = open();
  const widest = '林'.repeat(MAX_RECORD_CHARS - 30);
  await records.write('note', widest);
  await expect(records.write('note', widest + widest)).rejects.toThrow('too large');
  expect(await records.read('note', z.string())).toBe(widest);
});
