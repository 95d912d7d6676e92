import { createAttraction } from '../../dev/fakes/FakeCatalogApi';
import { createWait } from '../../dev/fakes/FakeWaitsApi';
import type { BoardRow, WaitFilter } from './waitBoard';
import { getBoardSections, summarizeBoard } from './waitBoard';

const ROWS: BoardRow[] = [
  {
    ...createWait('Coaster', 50),
    attraction: createAttraction('Coaster', { minHeightInches: 44, intensity: 'intense' }),
  },
  { ...createWait('Closed', null, { status: 'closed' }), attraction: createAttraction('Closed') },
  { ...createWait('Train', null), attraction: createAttraction('Train') },
  { ...createWait('Boat', 20), attraction: createAttraction('Boat', { isIndoor: true }) },
  {
    ...createWait('Play area', 0),
    attraction: createAttraction('Play area', { kind: 'experience' }),
  },
  createWait('Uncatalogued', 35),
];

function listNames(filter: WaitFilter) {
  const sections = getBoardSections(ROWS, filter, [{ age: 5, heightCm: 108 }]);
  return Object.fromEntries(sections.map(({ name, rows }) => [name, rows.map(row => row.name)]));
}

test('lists the shortest wait first and closed rides last', () => {
  expect(Object.entries(listNames('all'))).toEqual([
    ['open', ['Boat', 'Uncatalogued', 'Coaster', 'Train']],
    ['shows', ['Play area']],
    ['closed', ['Closed']],
  ]);
});

test('leaves closed rides, play areas and rides without a wait out of the short waits', () => {
  expect(listNames('short')).toEqual({ open: ['Boat'] });
});

test('never offers a child a ride that is too tall or missing from the catalog', () => {
  expect(listNames('party').open).toEqual(['Boat', 'Train']);
});

test.each([
  ['thrill', 'Coaster'],
  ['indoor', 'Boat'],
] as const)('filters by %s', (filter, expectedName) => {
  expect(listNames(filter)).toEqual({ open: [expectedName] });
});

test('averages only the open rides that post a wait', () => {
  expect(summarizeBoard(ROWS)).toEqual({ averageMinutes: 35, openCount: 4, closedCount: 1 });
});
