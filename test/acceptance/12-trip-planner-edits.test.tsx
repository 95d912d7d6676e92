import { screen } from '@testing-library/react-native';
import { createDay, createItem } from '../fixtures/trips';
import { pressButton, pressByRole, restartApp } from '../renderApp';
import { listRowNames, moveRow, openPlanner } from '../support/planner';

test('reordered days and a deleted item persist after a restart', async () => {
  const services = await openPlanner([
    createDay('2027-03-17', 'magic-kingdom', [createItem('Dumbo'), createItem('Carousel')]),
    createDay('2027-03-18', 'epcot'),
  ]);

  moveRow('Magic Kingdom', 'moveDown');
  await pressButton('Magic Kingdom');
  await pressButton(/^Dumbo/);
  await pressButton('Delete');
  await restartApp(services);
  await pressByRole('tab', 'Planner');

  await screen.findByRole('heading', { name: 'Your trip' });
  expect(listRowNames()).toEqual(['EPCOT', 'Magic Kingdom']);
  await pressButton('Magic Kingdom');
  await screen.findByText('~50 min wait');
  expect(listRowNames()).toEqual(['Carousel']);
});
