import { setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();

test('a new user prices an item, parks, buys the pass and gets the shortest waits', async () => {
  const page = await openApp({ settings: null });
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const readPageText = () => page.locator('#root').innerText();

  await pressButton('Continue');
  await page.getByText('Brazilian Real').waitFor();
  await pressButton('Start my trip');

  await openTab('Prices');
  for (const name of ['Enter manually', '2', '0', 'See breakdown']) {
    await pressButton(name);
  }
  await page.getByText('Total in BRL').waitFor();
  expect(await readPageText()).toMatch(
    /sales tax 6\.5%\s+\+ \$1\.30\s+Subtotal in USD\s+\$21\.30.*Total in BRL\s+R\$110\.23/s,
  );
  await pressButton('Save');

  await openTab('Parking');
  await pressButton('I parked here');
  await page.getByRole('heading', { name: 'Before you walk away' }).waitFor();
  expect(await readPageText()).toContain('Flagged area – high');
  await pressButton('Done');

  await openTab('Parks');
  await pressButton(/^See Trip Pass/);
  await pressButton(/^Get Trip Pass/);
  await page.getByText('30 days left').waitFor();
  await pressButton('Close');

  await pressButton(/^Choose park/);
  await page.getByRole('radio', { name: 'Magic Kingdom' }).click();
  await pressButton(/^Shortest waits now/);
  await page.getByText(/^as of \d\d:\d\d$/).waitFor();
  await page.getByRole('button', { name: 'Send' }).waitFor();
  expect(await readPageText()).toMatch(/\d+\s*min/);
});
