import { readAddresses } from './addresses';

test.each([
  'a@example.com b@example.com',
  ' A@Example.com,b@example.com; a@example.com,',
  'a@example.com\r\n\r\nb@example.com\t\r\n',
  '"Crew, North" <a@example.com>; South Crew <b@example.com>',
])('%j names two addresses', (typed) => {
  expect(readAddresses(typed)).toEqual(['a@example.com', 'b@example.com']);
});

test('a mistake is named', () => {
  expect(() => readAddresses('a@example.com b.example.com')).toThrow('“b.example.com” is not');
  expect(() => readAddresses(' , ')).toThrow('Type an e-mail address.');
});
