import type { TFunction } from 'i18next';
import type { Language } from '../../../domain/languages';
import { LANGUAGES } from '../../../domain/languages';
import { createI18n } from '../../../i18n/i18n';
import { createTheme } from '../../../theme/theme';
import { createPrivacyPolicyHtml } from './privacyPolicyHtml';

function createHtml(t: TFunction, language: Language) {
  const theme = createTheme(false, language);
  return createPrivacyPolicyHtml({ t, language, theme, fontScale: 1, bottomInset: 0 });
}

test.each(LANGUAGES)('the %s page has every section of its translation', async language => {
  const i18n = await createI18n(language);
  const sections = Object.values<{ text: string }>(
    i18n.getResource(language, 'translation', 'privacy'),
  );
  const html = createHtml(i18n.t, language);

  expect(sections.filter(({ text }) => !html.includes(text))).toEqual([]);
});

test.each(LANGUAGES)('the %s page states the same retention periods', async language => {
  const { t } = await createI18n(language);
  const body = createHtml(t, language)
    .split('<main>')[1]!
    .replace(/<[^>]+>/g, '');

  expect(body.match(/\d+/g)).toEqual(['31', '2', '90']);
});

test('the page has no script and no network address', async () => {
  expect(createHtml((await createI18n('en')).t, 'en')).not.toMatch(/<script|https?:/);
});

test('markup in a translation stays text', () => {
  const t = (() => '<b> & more') as unknown as TFunction;

  expect(createHtml(t, 'en')).toContain('<p>&lt;b> &amp; more</p>');
});
