/** Writes the privacy policy in each language, for the public address that both stores require. */
import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../src/domain/languages';
import { createI18n } from '../src/i18n/i18n';
import { createPrivacyPolicyHtml } from '../src/screens/settings/privacy/privacyPolicyHtml';
import { createTheme } from '../src/theme/theme';
import { spacing } from '../src/theme/tokens';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/privacy');

async function exportPrivacyPolicy(): Promise<void> {
  cpSync(path.join(ROOT_DIRECTORY, 'assets/fonts'), path.join(OUTPUT_DIRECTORY, 'fonts'), {
    recursive: true,
  });
  for (const language of LANGUAGES) {
    const { t } = await createI18n(language);
    const theme = createTheme(false, language);
    const html = createPrivacyPolicyHtml({
      t,
      language,
      theme,
      fontScale: 1,
      bottomInset: spacing.screen,
    });
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${language}.html`), html);
  }
  console.log(`Wrote ${LANGUAGES.length} pages to ${OUTPUT_DIRECTORY}`);
}

void exportPrivacyPolicy();
