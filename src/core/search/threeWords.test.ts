import { readThreeWords } from './threeWords';

test.each([
  ['maple-river-stone', 'ours'],
  [' Maple – River – Stone. ', 'ours'],
  ['maple river stone', 'spaced'],
  ['maple.river.stone', 'foreign'],
  ['Maple. River. Stone.', 'foreign'],
  ['///maple.river.stone', 'foreign'],
  ['/// maple river stone', 'foreign'],
  ['///maple-river-stone', 'foreign'],
  ['https://w3w.co/maple.river.stone', 'foreign'],
])('%s is %s', (text, form) => {
  expect(readThreeWords(text)).toEqual({ words: ['maple', 'river', 'stone'], form });
});

test.each(['maple-river', 'maple-river-stone-oak', '25 Market Street', '44.35.12', ''])(
  '“%s” is not three words',
  (text) => expect(readThreeWords(text)).toBeNull(),
);
