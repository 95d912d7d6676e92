import { createRiskZone } from '../../../../dev/fakes/createRiskZone';
import { layOutZoneLabels } from './zoneLabels';

const center = { lat: 28.47, lng: -81.45 };
// One point is 4.2 m at this zoom, so a label needs 202 m of space and moves by 235 m.
const camera = { center, zoom: 15 };
const noMarkers = { user: null, spot: null };

function createSmallZone(degreesNorth, level = 'high') {
  return createRiskZone({ lat: center.lat + degreesNorth, lng: center.lng }, { level }, 0.001);
}

function getLabeledZones(zones, markers = noMarkers) {
  return layOutZoneLabels(zones, camera, markers).map(({ zone }) => zone);
}

test('a high zone keeps its label where two labels would overlap', () => {
  const highZone = createSmallZone(0.0005);

  expect(getLabeledZones([createSmallZone(0, 'elevated'), highZone])).toEqual([highZone]);
});

test.each([
  ['north of the user', { user: center, spot: null }, 28.4721],
  ['south of the pin', { user: null, spot: center }, 28.4679],
])('a covered label moves %s', (_, markers, expectedLatitude) => {
  const [label] = layOutZoneLabels([createRiskZone(center, {}, 0.005)], camera, markers);

  expect(label.position.lat).toBeCloseTo(expectedLatitude, 4);
});

test('a covered label is omitted rather than moved out of its zone', () => {
  expect(getLabeledZones([createSmallZone(0)], { user: center, spot: null })).toEqual([]);
});

test('only the 12 nearest of many zones are labelled', () => {
  const zones = Array.from({ length: 100 }, (_, index) => createSmallZone(index * 0.01));

  expect(getLabeledZones([...zones].reverse())).toEqual(zones.slice(0, 12));
});
