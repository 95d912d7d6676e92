import type { Page } from 'playwright-core';
import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

test('a double click on Buy makes one purchase', async () => {
  const page = await openApp();
  await pressButton(page, /^See Trip Pass/);

  await page.getByRole('button', { name: /^Get Trip Pass · / }).dblclick({ delay: 50 });
  await page.getByRole('button', { name: /^Add 30 days/ }).waitFor();

  expect(await page.getByRole('heading', { name: /days left/ }).textContent()).toBe('30 days left');
});

test('Restore brings the pass back after "Clear all data" and a restart', async () => {
  const page = await openApp();
  await pressButton(page, /^See Trip Pass/);
  await pressButton(page, /^Get Trip Pass · /);
  await page.getByText('30 days left').waitFor();
  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Clear all data');
  await page.getByRole('dialog').getByRole('button', { name: 'Clear all data' }).click();
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await page.reload();
  await pressButton(page, 'Continue');
  await pressButton(page, /^Start/);

  await pressButton(page, /^See Trip Pass/);
  await pressButton(page, 'Restore purchases');

  expect(await page.getByRole('heading', { name: /days left/ }).textContent()).toBe('30 days left');
});

test('the privacy policy opens offline', async () => {
  const page = await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.context().setOffline(true);

  await pressButton(page, 'Privacy policy');

  const frame = page.locator('iframe');
  expect(await frame.contentFrame().locator('h1').textContent()).toContain('No account.');
});
