import { act, screen } from '@testing-library/react-native';
import { SAMPLE_POSITIONS } from '../../../dev/fakes/samplePositions';
import { createTestServices, TEST_NOW } from '../../../test/createTestServices';
import { createConversationEntries } from '../../../test/fixtures/parks';
import { createPassEntry } from '../../../test/fixtures/purchases';
import { createDay, createTripEntries } from '../../../test/fixtures/trips';
import { pressButton, pressByRole, renderApp } from '../../../test/renderApp';
import { openParking } from '../../../test/support/parking';
import { findRow, openBreakdown } from '../../../test/support/prices';

const UNLOCK_LABEL = /^See Trip Pass/;

test.each(['Assistant', 'Waits', 'Planner'])('%s locks when the pass expires', async segment => {
  const { passStore } = await renderApp({ entries: createPassEntry(TEST_NOW, 29) });
  await pressByRole('tab', segment);
  expect(screen.queryByRole('button', { name: UNLOCK_LABEL })).toBeNull();

  act(() => passStore.advanceClock(1));

  expect(await screen.findByRole('button', { name: /^See Trip Pass · / })).toBeOnTheScreen();
});

test.each([
  [
    /^Park assistant/,
    createConversationEntries([['Where is lunch?', { text: 'Nearby.' }]]),
    'Where is lunch?',
  ],
  [/^Trip planner/, createTripEntries([createDay('2027-03-18', 'seaworld')]), /^SeaWorld/],
])(
  'after expiry and a new purchase, %s has its saved data',
  async (feature, entries, expectedText) => {
    await renderApp({ entries: { ...entries, ...createPassEntry(TEST_NOW, 31) } });
    await pressButton(UNLOCK_LABEL);
    await pressButton(/^Get Trip Pass · /);

    await pressButton(feature);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

describe('with a store that throws', () => {
  function createServicesWithoutStore() {
    const services = createTestServices();
    services.passStore.behavior = 'unavailable';
    return services;
  }

  test('a price can be converted', async () => {
    await renderApp({ services: createServicesWithoutStore(), tab: 'Prices' });

    await openBreakdown('20.00');

    expect(await findRow('Total in BRL, R$110.23')).toBeOnTheScreen();
  });

  test('a parked spot can be saved', async () => {
    await openParking({
      services: createServicesWithoutStore(),
      position: SAMPLE_POSITIONS.highZone,
    });

    await pressButton('I parked here');

    expect(await screen.findByText('Flagged area – high')).toBeOnTheScreen();
  });
});
