import { setUpBrowser } from '../setUpBrowser';
import { createUserActions } from '../userActions';

const openApp = setUpBrowser();
const ITEM_COUNT = 30;

test('a Japanese shopper on a poor connection prices thirty items', async () => {
  const page = await openApp({
    settings: null,
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    arrangePage: newPage => newPage.route(/\/(geo|fx|ocr)\b/, route => route.abort()),
  });
  const { pressButton, openTab, readScreen } = createUserActions(page);

  async function typeNumber(digits: string) {
    for (const digit of digits) {
      await pressButton(digit);
    }
  }

  async function saveTypedPrice(digits: string) {
    await typeNumber(digits);
    await pressButton('内訳を見る');
    await pressButton('保存');
  }

  // Every request fails, so the country, the rate and the first price are entered by hand.
  await pressButton('次へ');
  await pressButton('日本');
  await pressButton('旅をはじめる');
  await openTab('価格');
  await pressButton('撮影する');
  await readScreen('為替レートがまだありません');
  await typeNumber('150');
  await pressButton('このレートを使う');
  expect(await readScreen('現在スキャンを利用できません')).toContain('写真は保持されます');
  await saveTypedPrice('20');

  // The connection returns for one scan of a $20 tag.
  await page.unrouteAll();
  await pressButton('撮影する');
  await pressButton('はい、内訳を見る');
  await pressButton('保存');

  // Then requests get no answer, which must not delay typing.
  await page.route(/\/(fx|fees|ocr)\b/, () => undefined);
  await pressButton('撮影する');
  for (let savedCount = 2; savedCount < ITEM_COUNT; savedCount += 1) {
    await pressButton('手入力する');
    await saveTypedPrice('8');
  }
  await page.getByRole('button', { name: /^履歴.*42,174/ }).waitFor();

  await page.reload();
  await openTab('価格');
  await pressButton(/^履歴/);
  // 2 × ¥3,195 + 28 × ¥1,278, at 6.5% tax and 150 JPY per USD.
  expect(await readScreen('旅行の合計')).toMatch(/30点\s+￥42,174/);
});
