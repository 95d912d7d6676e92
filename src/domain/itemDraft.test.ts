import { createCatalogItem } from '../../test/fixtures/trips';
import type { ItemDraft } from './itemDraft';
import { findAttractionId, validateDraft } from './itemDraft';

const DRAFT: ItemDraft = { kind: 'meal', title: 'Lunch', timeText: '', isFixedTime: false };

test('a pasted title loses its line breaks and outer spaces', () => {
  expect(validateDraft({ ...DRAFT, title: ' Lunch\nat noon ' }, true).fields?.title).toBe(
    'Lunch at noon',
  );
});

test.each([
  ['only spaces', '  ', 'required'],
  ['81 letters', 'a'.repeat(81), 'tooLong'],
  ['80 emoji', '🎢'.repeat(80), null],
])('a title of %s is validated', (_, title, expectedError) => {
  expect(validateDraft({ ...DRAFT, title }, true).titleError).toBe(expectedError);
});

test('an item without a time cannot be fixed', () => {
  expect(validateDraft({ ...DRAFT, isFixedTime: true }, true).fields?.isFixedTime).toBe(false);
});

test.each([
  ['Space Mountain (again)', 'magic-kingdom--space-mountain'],
  ['peter pan’s flight', 'peter-pan'],
  ['Nap at the hotel', null],
])('Space Mountain renamed to "%s" links to %s', (title, expectedId) => {
  const entries = [{ id: 'peter-pan', name: "Peter Pan's Flight" }];

  expect(findAttractionId(title, createCatalogItem('Space Mountain'), entries)).toBe(expectedId);
});

test.each([
  ['7:30', 'ambiguousTime'],
  ['7:30 pm', null],
  ['07:30', null],
  ['12:30', null],
  ['19:30', null],
])('on a 12-hour clock, "%s" has the error %s', (timeText, expectedError) => {
  expect(validateDraft({ ...DRAFT, timeText }, false).timeError).toBe(expectedError);
});
