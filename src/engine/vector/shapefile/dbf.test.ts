import { openDbf } from './dbf';

/** A table of one text field and one row. */
function tableOf(hex: string, language: number) {
  const text = Buffer.from(hex, 'hex');
  const header = Buffer.alloc(64);
  header.writeUInt32LE(1, 4);
  header.writeUInt16LE(65, 8);
  header.writeUInt16LE(1 + text.length, 10);
  header[29] = language;
  header.write('NAME', 32);
  header.write('C', 43);
  header[48] = text.length;
  return new Uint8Array(Buffer.concat([header, Buffer.from('\r '), text]));
}

test.each([
  ['Zürich', '5a8172696368', undefined, 0x01],
  ['São', '53c66f', undefined, 0x02],
  ['Plzeň', '506c7a65e5', 'OEM 852', 0],
  ['Plzeň', '506c7a65f2', 'ANSI 1250\r\n', 0x01],
  ['Łódź', 'a3f364bc', '88592', 0],
  ['Лес', 'cbe5f1', 'windows-1251', 0],
  ['森林', '905897d1', 'SJIS', 0],
  ['森林', 'c9adc1d6', undefined, 0x4d],
  ['Zürich', '5ac3bc72696368', 'UTF-8', 0x01],
  ['Zürich', '5ac3bc72696368', '65001', 0],
  ['Zürich', '5afc72696368', undefined, 0x57],
])('%s is read from %s, with the .cpg %j and language %d', (text, hex, codePage, language) => {
  expect(openDbf(tableOf(hex, language), codePage).cellsAt(0)).toEqual([text]);
});
