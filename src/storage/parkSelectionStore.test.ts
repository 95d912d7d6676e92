import { createTestServices } from '../../test/createTestServices';
import { CINDERELLA_CASTLE, SPACESHIP_EARTH } from '../../test/fixtures/parks';
import { MINUTE_MS } from '../domain/duration';
import { createParkSelectionStore } from './parkSelectionStore';
import { RecordStore } from './RecordStore';

const PRECISE = { accuracyM: 10, timestamp: 0 };

test.each([
  ['no fix in an indoor queue', 60, null, 'magic-kingdom'],
  ['no fix on the next morning', 720, null, null],
  ['an approximate fix', 1, { ...PRECISE, ...SPACESHIP_EARTH, accuracyM: 2000 }, 'magic-kingdom'],
  ['a fix in another park', 1, { ...PRECISE, ...SPACESHIP_EARTH }, 'epcot'],
  ['a fix outside every park', 1, { ...PRECISE, lat: 28.47, lng: -81.3 }, null],
])('updates a detected park after %s', (_, elapsedMinutes, fix, expectedParkId) => {
  const services = createTestServices();
  const store = createParkSelectionStore({ records: new RecordStore(services.storage), services });
  store.getState().applyFix({ ...PRECISE, ...CINDERELLA_CASTLE });
  services.clock.advanceBy(elapsedMinutes * MINUTE_MS);

  store.getState().applyFix(fix);

  expect(store.getState().detectedParkId).toBe(expectedParkId);
});
