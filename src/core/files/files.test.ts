import { sniffMapFormat } from './sniff';
import { fileNameOfUri } from './uris';

test.each([
  ['II*\0', 'tiff'],
  ['MM\0+', 'tiff'],
  ['\r\n\r\n%PDF-1.7', 'pdf'],
  ['PK\x03\x04map.pdf%PDF-1.4', null],
  ['<?xml version="1.0"?><gpx>', null],
])('a file that starts %j is %s', (head, format) => {
  expect(sniffMapFormat(Buffer.from(head, 'latin1'))).toBe(format);
});

test.each([
  ['file:///Documents/Inbox/Block%2014%20A+B&C.pdf', 'Block 14 A+B&C.pdf'],
  ['content://storage/document/primary%3ADownload%2FC%C3%B4te.tif', 'Côte.tif'],
  ['content://mail/attachments/100%.pdf?token=1', '100%.pdf'],
  ['content://media/external/file/1042', 'Shared file'],
])('%s is called %s', (uri, name) => {
  expect(fileNameOfUri(uri)).toBe(name);
});
