import { parseCount } from './parseCount';

it.each([
  ['1', 1],
  [' 20 ', 20],
  ['007', 7],
  ['100', 100],
])('parses %j as %d', (text, expectedCount) => {
  expect(parseCount(text, 100)).toBe(expectedCount);
});

it.each(['', '0', '101', '-5', '2.5', '1e1', '0x10', '1 0', 'ten'])(
  'refuses %j',
  text => {
    expect(parseCount(text, 100)).toBeNull();
  },
);
