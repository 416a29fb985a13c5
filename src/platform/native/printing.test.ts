import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { nativePrinting } from './printing';

const mockDeleted: string[] = [];
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/1.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleted.push(uri) })),
}));

test('the PDF is printed on the given paper, taken in, and cleared from the cache', async () => {
  const copyIn = jest.fn(async () => expect(mockDeleted).toEqual([]));
  const paper = { widthPt: 595, heightPt: 842, marginPt: 40 };
  await nativePrinting({ copyIn }).printer.toPdf('<p>', paper, 'tmp/report.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      html: '<p>',
      width: 595,
      height: 842,
      margins: expect.objectContaining({ left: 40 }),
    }),
  );
  expect(copyIn).toHaveBeenCalledWith('file:///cache/1.pdf', 'tmp/report.pdf');
  expect(mockDeleted).toEqual(['file:///cache/1.pdf']);
});

test('a report that Android would print blank is refused', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { toPdf } = nativePrinting({ copyIn: jest.fn() }).printer;
  await expect(toPdf('é'.repeat(8e6), {}, 'tmp/report.pdf')).rejects.toThrow(/too large/);
});
