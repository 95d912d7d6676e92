import { act, fireEvent, screen } from '@testing-library/react-native';
import type { TestServices } from '../../../../test/createTestServices';
import { pressButton, pressByRole, renderApp } from '../../../../test/renderApp';
import type { Settings } from '../../../domain/settings';

const ONE_CHILD = { partyAges: [5], partyHeightsCm: [108] };

async function openParty(settings: Partial<Settings> = {}) {
  const services = await renderApp({ settings, tab: 'Settings' });
  await pressButton(/^Your party/);
  return services;
}

async function readSettings({ storage }: TestServices): Promise<Settings> {
  await act(async () => {});
  return JSON.parse(storage.entries.get('settings')!).data;
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('stores added people with their ages and heights', async () => {
  const services = await openParty();

  await pressButton('Add adult');
  await pressButton('Increase age of person 1');
  await pressButton('Add child');
  typeText('Age of person 2', '5');
  typeText('Height of person 2', '1,08');

  expect(await readSettings(services)).toMatchObject({
    partyAges: [36, 5],
    partyHeightsCm: [null, 108],
  });
});

test('removing a person keeps each height with its age', async () => {
  const services = await openParty({ partyAges: [9, 5], partyHeightsCm: [132, 108] });

  await pressButton('Remove person 1');

  expect(await readSettings(services)).toMatchObject(ONE_CHILD);
});

test('a height typed in inches is stored exactly', async () => {
  const services = await openParty({ ...ONE_CHILD, heightUnit: 'in' });

  typeText('Height of person 1', '48');

  expect((await readSettings(services)).partyHeightsCm).toEqual([121.92]);
});

test('switching the unit converts the text and keeps the stored height', async () => {
  const services = await openParty(ONE_CHILD);

  await pressByRole('tab', 'Inches');

  expect(screen.getByLabelText('Height of person 1')).toHaveDisplayValue('42.5');
  expect(await readSettings(services)).toMatchObject({ ...ONE_CHILD, heightUnit: 'in' });
});

test('a height typed in the other unit is accepted once the unit is switched', async () => {
  const services = await openParty(ONE_CHILD);
  typeText('Height of person 1', '48');

  await pressByRole('tab', 'Inches');

  expect((await readSettings(services)).partyHeightsCm).toEqual([121.92]);
});

test.each([
  ['an emptied height', 'Height of person 1', ''],
  ["an adult's height", 'Age of person 1', '18'],
])('%s is stored as unknown', async (_name, label, text) => {
  const services = await openParty(ONE_CHILD);

  typeText(label, text);

  expect((await readSettings(services)).partyHeightsCm).toEqual([null]);
});

test.each([
  ['Height of person 1', '42', 'Enter a height from 50 to 220 cm'],
  ['Age of person 1', '150', 'Enter a whole number from 0 to 120'],
])('%s of %s keeps the screen open and states the range', async (label, text, expectedMessage) => {
  const services = await openParty(ONE_CHILD);

  typeText(label, text);
  await pressButton('Done');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readSettings(services)).toMatchObject(ONE_CHILD);
});

test('a party of 20 states the limit and offers no more', async () => {
  await openParty({ partyAges: Array(20).fill(30), partyHeightsCm: Array(20).fill(null) });

  expect(screen.getByText('A party can have up to 20 people.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add adult' })).toBeNull();
});
