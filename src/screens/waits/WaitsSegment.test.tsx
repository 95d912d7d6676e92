import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createWait } from '../../../dev/fakes/FakeWaitsApi';
import type { TestServices } from '../../../test/createTestServices';
import { createTestServices } from '../../../test/createTestServices';
import { FAMILY } from '../../../test/fixtures/parks';
import { pressButton, pressByRole } from '../../../test/renderApp';
import { openWaits } from '../../../test/support/parks';
import { MINUTE_MS } from '../../domain/duration';
import * as rowContent from './WaitRowContent';

const RIDE_NAME = /^(Mad Tea Party|The Barnstormer|Haunted Mansion|Space Mountain|Big Thunder.*)$/;

let services: TestServices;

async function listRideNames() {
  return (await screen.findAllByText(RIDE_NAME)).map(element => element.props.children);
}

function findRow(name: string) {
  return screen.findByRole('button', { name: new RegExp(`^${name}`) });
}

beforeEach(() => {
  services = createTestServices();
});

afterEach(() => jest.restoreAllMocks());

describe('board', () => {
  test('lists the shortest wait first and closed rides last', async () => {
    await openWaits();

    expect(await listRideNames()).toEqual([
      'Mad Tea Party',
      'The Barnstormer',
      'Haunted Mansion',
      'Space Mountain',
      'Big Thunder Mountain Railroad',
    ]);
  });

  test('stamps the waits in Orlando time and credits the feed', async () => {
    await openWaits();

    expect(await screen.findByText('as of 14:06')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Powered by Example Waits' })).toBeOnTheScreen();
  });

  test('labels sample waits instead of calling them live', async () => {
    services.apis.waits.overrides = { isSample: true };

    await openWaits({ services });

    expect(await screen.findByText('Sample data')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });

  test('says that an operating ride has no wait posted', async () => {
    services.apis.waits.waits = [createWait('Mad Tea Party', null)];

    await openWaits({ services });

    expect(await findRow('Mad Tea Party')).toHaveTextContent(/Open, no wait posted/);
  });

  test('lists a ride that the catalog lacks with its height unknown', async () => {
    services.apis.waits.waits = [createWait('New Coaster', 5, { attractionId: 'feed--1' })];

    await openWaits({ services, settings: FAMILY });

    expect(await findRow('New Coaster')).toHaveTextContent(/Height unknown.*Check height/);
  });

  test.each([
    [
      'a party that fits',
      { partyAges: [38, 9], partyHeightsCm: [null, 132] },
      '112 cmAll 2 can ride',
    ],
    ['a short child', FAMILY, '112 cmNot for age 5'],
    ['a missing height', { partyAges: [5], partyHeightsCm: [null] }, '112 cmCheck height'],
    ['an empty party, in inches', { heightUnit: 'in' as const }, '44 in'],
  ])('shows the eligibility of %s', async (_, settings, expectedFacts) => {
    await openWaits({ settings });

    expect(await findRow('Space Mountain')).toHaveTextContent(
      `Space Mountain${expectedFacts}55 min`,
    );
  });

  test('offers all rides when a filter matches none', async () => {
    services.apis.waits.waits = [createWait('Space Mountain', 55)];
    await openWaits({ services });
    await findRow('Space Mountain');

    await pressByRole('radio', 'Up to 20 min');

    await pressButton('Show all rides');

    expect(await listRideNames()).toEqual(['Space Mountain']);
  });

  test('says when a closed park opens', async () => {
    services.apis.waits.overrides = { parkStatus: 'closed', opensAt: '2027-03-17T13:00:00Z' };

    await openWaits({ services });

    expect(await screen.findByText('It opens on Wednesday, March 17 at 09:00.')).toBeOnTheScreen();
  });
});

describe('updates', () => {
  test('re-renders only the row whose wait changed', async () => {
    const rowRender = jest.spyOn(rowContent, 'WaitRowContent');
    const { waits } = (await openWaits()).apis;
    await findRow('Haunted Mansion');
    rowRender.mockClear();

    waits.publishWaits(
      waits.waits.map(row => ({
        ...row,
        waitMinutes: row.waitMinutes === 35 ? 15 : row.waitMinutes,
      })),
    );
    await screen.findByText('15 min');

    expect(rowRender.mock.calls.map(([props]) => props.name)).toEqual(['Haunted Mansion']);
  });

  test.each(['foregroundState', 'onlineState'] as const)(
    'holds the socket only while %s is true',
    async stateName => {
      await openWaits({ services });
      await findRow('Mad Tea Party');

      const socketCounts = [];
      for (const value of [false, true]) {
        await act(async () => services[stateName].setValue(value));
        socketCounts.push(services.apis.waits.subscriptions.size);
      }

      expect(socketCounts).toEqual([0, 1]);
    },
  );

  test.each(['Assistant', 'Settings'])('closes the socket on the %s tab', async tab => {
    const { apis } = await openWaits();

    await pressByRole('tab', tab);

    expect(apis.waits.subscriptions.size).toBe(0);
  });

  test('stops showing waits that age past 15 minutes', async () => {
    const { clock } = await openWaits();
    await findRow('Mad Tea Party');

    act(() => clock.advanceBy(15 * MINUTE_MS + 1));

    expect(screen.getByRole('heading', { name: 'No live waits right now' })).toBeOnTheScreen();
  });

  test('keeps the waits when a pull to refresh fails', async () => {
    await openWaits({ services });
    await findRow('Mad Tea Party');
    services.apis.waits.errorCode = 'timeout';

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(await screen.findByText('Couldn’t update the waits')).toBeOnTheScreen();
    expect(await listRideNames()).toHaveLength(5);
  });

  test('recovers from a failed first request on Try again', async () => {
    services.apis.waits.errorCode = 'network';
    await openWaits({ services });
    await screen.findByRole('heading', { name: 'No live waits right now' });
    services.apis.waits.errorCode = null;

    await pressButton('Try again');

    expect(await listRideNames()).toHaveLength(5);
  });
});

describe('ride sheet', () => {
  test('compares each member with the limit, in both units', async () => {
    await openWaits({ settings: FAMILY });

    await pressButton(/^Space Mountain/);

    expect(await screen.findByText('112 cm / 44 in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Age 9: Can ride')).toBeOnTheScreen();
    expect(screen.getByLabelText('Age 5: Too short')).toBeOnTheScreen();
  });

  test('asks the assistant about the ride', async () => {
    await openWaits();
    await pressButton(/^Space Mountain/);

    await pressButton('Ask Orlio');

    expect(await screen.findByText('How long is the wait for Space Mountain?')).toBeOnTheScreen();
  });
});
