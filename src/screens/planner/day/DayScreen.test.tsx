import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { createCatalogItem, createDay, createItem } from '../../../../test/fixtures/trips';
import { pressButton, pressByRole } from '../../../../test/renderApp';
import { listRowNames, moveRow, openDay } from '../../../../test/support/planner';
import { DAY_MS } from '../../../domain/duration';

const STOPS = [createCatalogItem('Space Mountain'), createCatalogItem('Haunted Mansion')];
const TODAY = createDay('2027-03-16', 'magic-kingdom', STOPS);
const EMPTY_DAY = createDay('2027-03-17', 'magic-kingdom');

function expectStops(names: string[]) {
  return waitFor(() => expect(listRowNames()).toEqual(names));
}

describe('editing', () => {
  test('a stop is found by searching the catalog', async () => {
    await openDay(EMPTY_DAY);

    await pressButton('Add a stop');
    await userEvent.paste(await screen.findByLabelText('Search rides, meals and shows'), 'harbour');
    await pressButton('Add Columbia Harbour House');
    await pressButton('Done');

    await expectStops(['Columbia Harbour House']);
  });

  test('a typed stop is saved with its fixed time', async () => {
    await openDay(EMPTY_DAY);

    await pressButton('Add a stop');
    await pressButton('Type your own stop');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Meet Grandma');
    await userEvent.paste(screen.getByLabelText('Time (optional)'), '2:30 pm');
    await pressByRole('switch', /^Fixed time/);
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Meet Grandma' })).toHaveTextContent(
      /fixed time/,
    );
    expect(screen.getByText('14:30')).toBeOnTheScreen();
  });

  test('an invalid time is explained', async () => {
    await openDay(TODAY);

    await pressButton(/^Space Mountain/);
    await userEvent.paste(await screen.findByLabelText('Time (optional)'), '25:00');
    await pressButton('Save');

    expect(screen.getByText('Enter a time such as 14:30 or 2:30 PM.')).toBeOnTheScreen();
  });

  test('closing the editor asks before discarding a change', async () => {
    await openDay(TODAY);

    await pressButton(/^Space Mountain/);
    await userEvent.paste(await screen.findByLabelText('Name'), 'Nap');
    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test('returning from the discard question keeps the typed name', async () => {
    await openDay(TODAY);
    await pressButton(/^Space Mountain/);
    await userEvent.paste(await screen.findByLabelText('Name'), 'Nap');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveProp('defaultValue', 'Nap');
  });

  test('undo puts a deleted stop back in its position', async () => {
    await openDay(TODAY);
    await pressButton(/^Space Mountain/);
    await pressButton('Delete');
    await expectStops(['Haunted Mansion']);

    await pressButton('Undo');

    await expectStops(['Space Mountain', 'Haunted Mansion']);
  });

  test('undo restores a deleted day with its stops', async () => {
    await openDay(TODAY);
    await pressButton('Day options');
    await pressButton('Delete day');
    await screen.findByRole('heading', { name: 'Plan your first day' });

    await pressButton('Undo');

    expect(await screen.findByText('2 stops · today')).toBeOnTheScreen();
  });

  test('a day moves to another date', async () => {
    await openDay(EMPTY_DAY);

    await pressButton('Day options');
    await pressButton('Change date');
    await pressByRole('radio', 'Friday, March 19');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Friday' })).toBeOnTheScreen();
  });

  test('stops can be reordered offline', async () => {
    const services = createTestServices();
    services.onlineState.setValue(false);
    await openDay(TODAY, { services });

    moveRow('Space Mountain', 'moveDown');

    await expectStops(['Haunted Mansion', 'Space Mountain']);
  });

  test('a 41st stop is refused with the limit', async () => {
    const items = Array.from({ length: 40 }, (_, index) => createItem(`Stop ${index}`));
    await openDay({ ...TODAY, items });

    await pressButton('Add');

    expect(await screen.findByText(/up to 40 stops/)).toBeOnTheScreen();
  });
});

describe('estimates', () => {
  test('the summary totals the expected waits', async () => {
    await openDay(TODAY);

    expect(await screen.findByText('About 1 h 40 min in line')).toBeOnTheScreen();
  });

  test('a ride that a child is too short for says so', async () => {
    await openDay(TODAY, { settings: { partyAges: [5], partyHeightsCm: [108] } });

    expect(await screen.findByRole('button', { name: 'Not for age 5' })).toHaveTextContent(
      /^Space Mountain/,
    );
  });

  test('a stop that could not be estimated is listed with its default figures', async () => {
    const services = createTestServices();
    const unestimatedStops = [{ id: 'Space Mountain', walkMinutes: 7, durationMinutes: 30 }];
    services.apis.planner.overrides = { unestimatedStops };
    await openDay(TODAY, { services });

    expect(
      await screen.findByText('Space Mountain: we allowed 30 min, plus a 7 min walk'),
    ).toBeOnTheScreen();
  });

  test('a failed estimate can be retried', async () => {
    const services = createTestServices();
    services.apis.planner.errorCode = 'network';
    await openDay(TODAY, { services });
    await screen.findByText('Couldn’t estimate the waits');

    services.apis.planner.errorCode = null;
    await pressButton('Retry');

    expect(await screen.findAllByText('~50 min wait')).toHaveLength(2);
  });
});

describe('optimizing', () => {
  test('the preview states the saving', async () => {
    await openDay(TODAY);

    await pressButton('Optimize day');

    expect(await screen.findByRole('heading', { name: 'Saves 1 h' })).toBeOnTheScreen();
  });

  test.each([
    ['Apply new order', ['Haunted Mansion', 'Space Mountain']],
    ['Keep mine', ['Space Mountain', 'Haunted Mansion']],
  ])('the order is a preview until answered: %s', async (answer, expectedNames) => {
    await openDay(TODAY);

    await pressButton('Optimize day');
    await pressButton(answer);

    await expectStops(expectedNames);
  });

  test('no saving reads as already the best order', async () => {
    const services = await openDay(TODAY);
    services.apis.planner.overrides = { optimizedTimeline: null };

    await pressButton('Optimize day');

    expect(
      await screen.findByRole('heading', { name: 'Already the best order' }),
    ).toBeOnTheScreen();
  });

  test('a ticked stop becomes the starting point and leaves the request', async () => {
    const services = await openDay(TODAY);

    await pressByRole('checkbox', 'Done: Space Mountain');
    await pressButton('Optimize day');
    await screen.findByRole('heading', { name: 'Optimized day' });

    expect(services.apis.planner.optimizeRequests).toMatchObject([
      { originAttractionId: 'magic-kingdom--space-mountain', stops: [{ id: 'Haunted Mansion' }] },
    ]);
  });
});

test('the day closes when the pass expires', async () => {
  const services = await openDay(TODAY);

  await act(async () => services.clock.advanceBy(31 * DAY_MS));

  expect(await screen.findByText('Your plans are still saved', { exact: false })).toBeOnTheScreen();
});

test.each([
  ['2027-03-16', 0],
  ['2027-03-17', 1],
  ['2027-03-18', 1],
])('a pass that expires on March 17 gives the day %s %i warnings', async (date, warningCount) => {
  await openDay({ ...TODAY, date }, { passAgeInDays: 29 });

  expect(screen.queryAllByText(/^Your pass ends on Mar 17 at /)).toHaveLength(warningCount);
});
