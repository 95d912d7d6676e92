import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestServices, TEST_NOW } from '../../../../test/createTestServices';
import { createScanEntries, createScanRecord } from '../../../../test/fixtures/scanRecords';
import { pressButton, renderApp, restartApp } from '../../../../test/renderApp';
import { setUpLongTimeouts } from '../../../../test/support/longTimeouts';
import { findRow, openBreakdown, saveBreakdown } from '../../../../test/support/prices';

const CAP = createScanRecord({ imageFileName: 'cap.jpg' });
const EURO_MUG = createScanRecord({
  id: 'scan-2',
  label: 'Mug',
  currency: 'EUR',
  finalHome: 18.87,
  createdAt: '2027-01-13T16:00:00.000Z',
});

const runTimeouts = setUpLongTimeouts();

async function openHistory(scans, settings = {}) {
  const services = createTestServices();
  services.photos.savedNames.add('cap.jpg');
  await renderApp({ services, settings, tab: 'Prices', entries: createScanEntries(scans) });
  await pressButton(/^History/);
  return services;
}

const listRows = () => screen.getAllByRole('button', { name: /\$\d+\.\d\d · / });

describe('the list', () => {
  test('explains itself when empty', async () => {
    await openHistory([]);

    expect(await screen.findByRole('heading', { name: 'Nothing saved yet' })).toBeOnTheScreen();
  });

  test('starts with the newest record', async () => {
    await openHistory([CAP, EURO_MUG]);

    expect(listRows()[0]).toHaveTextContent(/^Mug/);
  });

  test('has one total per currency', async () => {
    await openHistory([CAP, EURO_MUG]);

    expect(await findRow('Trip total · 2 items, €18.87 + R$110.23')).toBeOnTheScreen();
  });

  test('opens the other records when one is unreadable', async () => {
    await renderApp({
      tab: 'Prices',
      entries: { ...createScanEntries([CAP]), 'scan/broken': '{' },
    });
    await pressButton(/^History/);

    expect(await findRow('Trip total · 1 item, R$110.23')).toBeOnTheScreen();
  });

  test('can be read again after a storage failure', async () => {
    const services = await renderApp({ entries: createScanEntries([CAP]) });
    services.storage.shouldFailReads = true;
    await userEvent.press(screen.getByRole('tab', { name: 'Prices' }));
    await pressButton(/^History/);
    services.storage.shouldFailReads = false;

    await pressButton('Try again');

    expect(await findRow('Trip total · 1 item, R$110.23')).toBeOnTheScreen();
  });
});

describe('the customs allowance', () => {
  test.each([
    ['BR', 21.3, '$978.70 left'],
    ['BR', 1065, '$65.00 over'],
    ['GB', 21.3, '£373.17 left'],
  ])('of %s after %d USD reads %s', async (homeCountry, subtotalUsd, expectedText) => {
    await openHistory([createScanRecord({ subtotalUsd })], { homeCountry });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('is hidden for a country without a figure', async () => {
    await openHistory([CAP], { homeCountry: 'PE' });
    await findRow(/^Trip total/);

    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('editing', () => {
  test('recalculates with the rate and fee of the record, and survives a restart', async () => {
    const services = await openHistory([createScanRecord({ fxRate: 4, surchargePct: 0 })]);
    await pressButton(/Baseball cap/);

    await userEvent.paste(screen.getByLabelText('Tag price'), '10,00');
    await pressButton('Save');
    await restartApp(services, 'Prices');
    await pressButton(/^History/);

    expect(await findRow('Trip total · 1 item, R$42.60')).toBeOnTheScreen();
  });

  test('changes the label', async () => {
    await openHistory([CAP]);
    await pressButton(/Baseball cap/);

    await userEvent.paste(screen.getByLabelText('Label'), ' Red cap ');
    await pressButton('Save');

    expect(await screen.findByText('Red cap')).toBeOnTheScreen();
  });

  test('keeps typed text when closing is cancelled', async () => {
    await openHistory([CAP]);
    await pressButton(/Baseball cap/);
    await userEvent.paste(screen.getByLabelText('Tag price'), '25');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('25')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function openCapEditor() {
    const services = await openHistory([CAP]);
    await pressButton(/Baseball cap/);
    await screen.findByRole('button', { name: 'Delete' });
    return services;
  }

  test('removes the photo file once Undo has expired', async () => {
    const { photos } = await openCapEditor();

    await pressButton('Delete');
    await screen.findByRole('button', { name: 'Undo' });
    await runTimeouts(12_000);

    expect([...photos.savedNames, ...photos.temporaryUris]).toEqual([]);
  });

  test('is undone with its photo', async () => {
    const { photos } = await openCapEditor();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await findRow('Trip total · 1 item, R$110.23')).toBeOnTheScreen();
    expect([...photos.savedNames]).toEqual(['cap.jpg']);
  });

  test('everything removes the tag photos and no other', async () => {
    const { photos } = await openHistory([CAP, EURO_MUG]);
    photos.savedNames.add('parking.jpg');

    await pressButton('Clear all');
    await pressButton('Clear history');

    expect(await screen.findByRole('heading', { name: 'Nothing saved yet' })).toBeOnTheScreen();
    await waitFor(() => expect([...photos.savedNames]).toEqual(['parking.jpg']));
  });
});

describe('5,000 records', () => {
  const scans = Array.from({ length: 5000 }, (_, index) =>
    createScanRecord({
      id: `scan-${index}`,
      createdAt: new Date(TEST_NOW.getTime() - index * 600_000).toISOString(),
    }),
  );

  test('open with the full total and only a window of rows', async () => {
    await openHistory(scans);

    expect(await findRow('Trip total · 5,000 items, R$551,150.00')).toBeOnTheScreen();
    expect(listRows().length).toBeLessThan(100);
  });

  test('take one more with a write of one key', async () => {
    const { storage } = await renderApp({ tab: 'Prices', entries: createScanEntries(scans) });
    await openBreakdown('20');
    storage.writtenKeys.length = 0;

    await saveBreakdown();

    expect(storage.writtenKeys).toEqual([expect.stringMatching(/^scan\//)]);
  });
});
