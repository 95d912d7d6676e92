import fc from 'fast-check';
import { splitByNames } from './conversation';

test('marks the longest name, with its punctuation read literally', () => {
  const segments = splitByNames('Try Mission: SPACE (Green).', [
    'Mission: SPACE',
    'Mission: SPACE (Green)',
  ]);

  expect(segments).toEqual([
    { text: 'Try ', isName: false },
    { text: 'Mission: SPACE (Green)', isName: true },
    { text: '.', isName: false },
  ]);
});

test('never changes the text', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), fc.string(), (names, separator) => {
      const text = names.join(separator);

      expect(
        splitByNames(text, names)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 20270316 },
  );
});
