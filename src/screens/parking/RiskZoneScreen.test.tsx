import { act, screen } from '@testing-library/react-native';
import { createRiskZone } from '../../../dev/fakes/createRiskZone';
import { SAMPLE_POSITIONS } from '../../../dev/fakes/samplePositions';
import { createTestServices } from '../../../test/createTestServices';
import { pressButton, pressByRole } from '../../../test/renderApp';
import { openParking } from '../../../test/support/parking';

async function openZone(zoneId, services = createTestServices()) {
  const { map } = await openParking({ services });
  await screen.findAllByRole('button', { name: /Flagged area –/ });
  await act(async () => map.props.polygons.find(({ id }) => id === zoneId).onPress());
  return services;
}

test.each([
  'Flagged area – high',
  'Reviewed January 11, 2027',
  'Police calls about break-ins: 287',
  '2009–2015 · Orlando Police Department',
  '2019 · Brazilian Voice',
])('pressing a zone shows "%s"', async expectedText => {
  await openZone('international-premium-outlets');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a source without years is marked as undated', async () => {
  await openZone('calypso-cay');

  expect(screen.getByText('undated · WFTV')).toBeVisible();
});

test('a source opens its page', async () => {
  const { device } = await openZone('mall-at-millenia');

  await pressByRole('link', /Police calls/);

  expect(device.openedUrls).toEqual(['https://github.com/cforlando/OPD-Visualizations']);
});

test('a zone without sources says so', async () => {
  const services = createTestServices();
  services.apis.zones.result = [createRiskZone(SAMPLE_POSITIONS.unflagged)];
  await openParking({ services });

  await pressButton('Test lots, Flagged area – high');

  expect(screen.getByText('No source is listed for this area.')).toBeVisible();
});

test('a zone opens from the list', async () => {
  await openParking({ position: SAMPLE_POSITIONS.elevatedZone });
  await pressButton('Flagged areas');

  await pressButton('Calypso Cay Way, Kissimmee');

  expect(await screen.findByText('undated · WFTV')).toBeVisible();
});

test('the list is ordered by the distance to each outline', async () => {
  await openParking({ position: SAMPLE_POSITIONS.elevatedZone });

  await pressButton('Flagged areas');

  const [first, second] = screen.getAllByRole('button', { name: /^(High|Elevated) · / });
  expect(first).toHaveTextContent('Vineland Premium OutletsElevated · You’re here');
  expect(second).toHaveTextContent('Palm Parkway · Marbella Palm CourtElevated · 580 m');
});

test('the levels differ in outline as well as colour', async () => {
  const { map } = await openParking();

  const isDashedById = Object.fromEntries(
    map.props.polygons.map(({ id, isDashed }) => [id, isDashed]),
  );

  expect(isDashedById).toMatchObject({ 'mall-at-millenia': false, 'calypso-cay': true });
});
