import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { pressButton, pressByRole, renderApp } from '../../../../test/renderApp';
import { findRow, pressKeys, saveBreakdown, takePhoto } from '../../../../test/support/prices';

async function scanTag(ocrBehavior = {}) {
  const services = await renderApp({ tab: 'Prices' });
  Object.assign(services.apis.ocr, ocrBehavior);
  await takePhoto();
  return services;
}

describe('recognition', () => {
  test('one candidate is confirmed', async () => {
    await scanTag({ candidates: [19.99] });

    await pressButton('Yes, see breakdown');

    expect(await findRow('Total in BRL, R$110.17')).toBeOnTheScreen();
  });

  test('one candidate is edited from its digits', async () => {
    await scanTag({ candidates: [19.98] });

    await pressButton('Edit');
    await pressButton('Delete last digit');
    await pressKeys('9');
    await pressButton('See breakdown');

    expect(await findRow('Tag price, $19.99')).toBeOnTheScreen();
  });

  test('several candidates are a choice', async () => {
    await scanTag({ candidates: [48, 80] });

    await pressByRole('radio', /\$80\.00/);
    await pressButton('Use $80.00');

    expect(await findRow('Total in BRL, R$440.91')).toBeOnTheScreen();
  });

  test.each([
    [{ candidates: [] }, 'Couldn’t read a price – type it in'],
    [{ errorCode: 'timeout' }, 'Reading the tag took too long'],
    [{ errorCode: 'rate_limited' }, 'The scanner isn’t available right now'],
    [{ errorCode: 'ocr_busy' }, 'The scanner isn’t available right now'],
  ])('%j opens the keypad with its reason', async (ocrBehavior, expectedMessage) => {
    await scanTag(ocrBehavior);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Enter price' })).toBeOnTheScreen();
  });

  test('the photo of a failed scan is saved with the typed price', async () => {
    const services = await scanTag({ errorCode: 'network' });

    await pressKeys('20');
    await pressButton('See breakdown');
    await saveBreakdown();

    expect([...services.photos.savedNames]).toEqual(['photo-1.jpg']);
  });

  test('the upload shows its progress', async () => {
    await scanTag({ stalledUploadFraction: 0.4 });

    expect(await screen.findByText('Sending the photo… 40%')).toBeOnTheScreen();
  });

  test('cancelling aborts the request and returns to the viewfinder', async () => {
    const services = await scanTag({ stalledUploadFraction: 1 });

    await pressButton('Cancel the scan');

    expect(services.apis.ocr.requests[0].signal.aborted).toBe(true);
    expect(await screen.findByText('Fit the price tag in the frame')).toBeOnTheScreen();
  });

  test('leaving the tab aborts the request', async () => {
    const services = await scanTag({ stalledUploadFraction: 1 });
    await screen.findByText('Reading the price…');

    await pressByRole('tab', 'Settings');

    expect(services.apis.ocr.requests[0].signal.aborted).toBe(true);
  });

  test('a retake deletes the abandoned photo', async () => {
    const services = await scanTag();

    await pressButton('Retake');

    expect(services.photos.temporaryUris.size).toBe(0);
  });
});

describe('the camera', () => {
  async function openScanner(arrangeServices = () => {}) {
    const services = createTestServices();
    arrangeServices(services);
    return renderApp({ services, tab: 'Prices' });
  }

  test.each([
    ['on another screen', () => pressButton('Enter manually')],
    ['on another tab', () => pressByRole('tab', 'Settings')],
    ['in the background', services => act(async () => services.foregroundState.setValue(false))],
  ])('and its torch are off %s', async (_situation, hideScanner) => {
    const services = await openScanner();
    await pressByRole('switch', 'Torch');
    expect(services.camera).toMatchObject({ isActive: true, isTorchOn: true });

    await hideScanner(services);

    expect(services.camera).toMatchObject({ isActive: false, isTorchOn: false });
  });

  test('starts once the permission is granted', async () => {
    const services = await openScanner(({ permissions }) =>
      permissions.setStatus('camera', 'undetermined'),
    );

    await pressButton('Continue');

    await waitFor(() => expect(services.camera.isActive).toBe(true));
  });

  test('offers the system settings when it is denied', async () => {
    const services = await openScanner(({ permissions }) =>
      permissions.setStatus('camera', 'denied'),
    );

    await pressButton('Open Settings');

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test('offers manual entry when it is absent', async () => {
    await openScanner(({ camera }) => Object.assign(camera, { isAvailable: false }));

    expect(await screen.findByRole('heading', { name: 'No camera available' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter manually' })).toBeOnTheScreen();
  });

  test('reports a failed capture', async () => {
    await openScanner(({ camera }) => Object.assign(camera, { captureError: new Error('busy') }));

    await takePhoto();

    expect(await screen.findByText('Couldn’t take the photo. Try again.')).toBeOnTheScreen();
  });
});
