import type { TFunction } from 'i18next';
import type { Theme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { fonts } from '../../../theme/typography';

/** The date of the last change to the text in `locales/<language>/privacy.json`. */
export const PRIVACY_POLICY_DATE = '2027-01-11';

const SECTION_NAMES = [
  'onDevice',
  'requests',
  'location',
  'assistant',
  'ai',
  'reports',
  'planner',
  'photos',
  'payments',
  'deletion',
  'rights',
] as const;

export interface PrivacyPolicyOptions {
  t: TFunction;
  language: string;
  theme: Theme;
  /** The phone's text size setting, as a multiplier. */
  fontScale: number;
  bottomInset: number;
}

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function createStyleSheet({
  language,
  theme,
  fontScale,
  bottomInset,
}: PrivacyPolicyOptions): string {
  const { colors, isDark } = theme;
  const createFontFace = (name: string, weight: number): string =>
    `@font-face { font-family: Text; font-weight: ${weight};
      src: local('${name}'), url('fonts/${name}.ttf'); }`;
  // The bundled fonts have no kana or kanji.
  const fontFamily = language === 'ja' ? 'system-ui' : 'Text, system-ui';
  return `
    ${createFontFace(fonts.regular, 400)}
    ${createFontFace(fonts.bold, 700)}
    html { color-scheme: ${isDark ? 'dark' : 'light'}; font-size: ${16 * fontScale}px; }
    body { margin: 0; padding: ${spacing.xs}px ${spacing.screen}px ${bottomInset}px;
      background: ${colors.background}; color: ${colors.textSecondary};
      font: 1rem/1.45 ${fontFamily}, sans-serif; font-variant-ligatures: none;
      overflow-wrap: anywhere; }
    header, main { padding: ${spacing.screen}px; border-radius: ${radii.card}px; }
    header { background: ${colors.primaryContainer}; color: ${colors.onPrimaryContainer}; }
    main { margin-top: ${spacing.md}px; background: ${colors.surface}; }
    h1 { margin: ${spacing.sm}px 0; font-size: 1.5rem; line-height: 1.2; letter-spacing: -0.02em; }
    h2 { margin: ${spacing.screen}px 0 ${spacing.xs}px; color: ${colors.textPrimary};
      font-size: 1.125rem; line-height: 1.25; letter-spacing: -0.02em; }
    h2:first-child { margin-top: 0; }
    p { margin: 0; }`;
}

const SHIELD_ICON = `<svg aria-hidden="true" width="28" height="28" viewBox="0 0 24 24" fill="none"
  stroke="currentColor" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round">
  <path d="M12 2.5 20 5.5V12c0 5-3.5 8-8 9.5C7.5 20 4 17 4 12V5.5ZM9 12l2 2 4-4"/></svg>`;

/** Builds the privacy policy as a document that needs no script and no network. */
export function createPrivacyPolicyHtml(options: PrivacyPolicyOptions): string {
  const { t, language } = options;
  const sections = SECTION_NAMES.map(
    name =>
      `<h2>${escapeHtml(t(`privacy.${name}.title`))}</h2>` +
      `<p>${escapeHtml(t(`privacy.${name}.text`))}</p>`,
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(t('settings.privacyPolicy'))}</title>
<style>${createStyleSheet(options)}</style>
</head>
<body>
<header>
${SHIELD_ICON}
<h1>${escapeHtml(t('privacy.summary.title'))}</h1>
<p>${escapeHtml(t('privacy.summary.text'))}</p>
</header>
<main>${sections.join('\n')}</main>
</body>
</html>`;
}
