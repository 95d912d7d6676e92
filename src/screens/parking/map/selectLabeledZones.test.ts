import { createRiskZone } from '../../../../dev/fakes/createRiskZone';
import { selectLabeledZones } from './selectLabeledZones';

const center = { lat: 28.47, lng: -81.45 };
const camera = { center, zoom: 15 };

function createZoneNorthOfCenter(degrees, overrides) {
  return createRiskZone({ lat: center.lat + degrees, lng: center.lng }, overrides);
}

test('a high zone keeps its label where two labels would overlap', () => {
  const elevatedZone = createZoneNorthOfCenter(0, { level: 'elevated' });
  const highZone = createZoneNorthOfCenter(0.0005, { level: 'high' });

  expect(selectLabeledZones([elevatedZone, highZone], camera, [])).toEqual([highZone]);
});

test('a label that would cover a marker is omitted', () => {
  expect(selectLabeledZones([createRiskZone(center)], camera, [center])).toEqual([]);
});

test('only the 12 nearest of many zones are labelled', () => {
  const zones = Array.from({ length: 100 }, (_, index) => createZoneNorthOfCenter(index * 0.01));

  expect(selectLabeledZones([...zones].reverse(), camera, [])).toEqual(zones.slice(0, 12));
});
