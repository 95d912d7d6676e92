import { applyKey } from './keypad';

test.each([
  [['1', '9', '.', '9', '9'], '19.99'],
  [['.', '5'], '0.5'],
  [['0', '0', '7'], '7'],
  [['1', '.', '.', '5'], '1.5'],
  [['1', '2', 'backspace'], '1'],
  [['backspace'], ''],
  [['1', '.', '2', '9', '9'], '1.299'],
])('the keys %j give %j', (keys, expectedText) => {
  expect(keys.reduce(applyKey, '')).toBe(expectedText);
});
