import type { TextStyle } from 'react-native';

/** PostScript names, which both platforms resolve to the linked font files. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  monoMedium: 'JetBrainsMono-Medium',
  monoSemiBold: 'JetBrainsMono-SemiBold',
  monoBold: 'JetBrainsMono-Bold',
} as const;

type Font = keyof typeof fonts;

interface TypeStyle {
  font: Font;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

const typeScale = {
  display: { font: 'bold', fontSize: 48, lineHeight: 54, letterSpacing: -1.4 },
  headline: { font: 'bold', fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  titleLarge: { font: 'bold', fontSize: 24, lineHeight: 29, letterSpacing: -0.5 },
  titleMedium: { font: 'bold', fontSize: 18, lineHeight: 22, letterSpacing: -0.4 },
  titleSmall: { font: 'semiBold', fontSize: 16, lineHeight: 20, letterSpacing: -0.24 },
  titleDense: { font: 'semiBold', fontSize: 15, lineHeight: 20, letterSpacing: -0.24 },
  body: { font: 'regular', fontSize: 16, lineHeight: 23 },
  bodySmall: { font: 'regular', fontSize: 14, lineHeight: 19 },
  label: { font: 'semiBold', fontSize: 14, lineHeight: 18 },
  numeric: { font: 'monoBold', fontSize: 15, lineHeight: 20, letterSpacing: -0.3 },
  caption: { font: 'monoMedium', fontSize: 12, lineHeight: 16 },
  overline: { font: 'monoSemiBold', fontSize: 12, lineHeight: 16, letterSpacing: 0.6 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typeScale;
export type Typography = Record<TextVariant, TextStyle>;

const systemFontWeights: Record<Font, TextStyle['fontWeight']> = {
  regular: '400',
  semiBold: '600',
  bold: '700',
  monoMedium: '500',
  monoSemiBold: '600',
  monoBold: '700',
};

function createTypography(toTextStyle: (style: TypeStyle) => TextStyle): Typography {
  const entries = Object.entries(typeScale).map(([name, style]) => [name, toTextStyle(style)]);
  return Object.fromEntries(entries) as Typography;
}

export const latinTypography = createTypography(({ font, ...metrics }) => ({
  ...metrics,
  fontFamily: fonts[font],
}));

/** The bundled fonts have no kana or kanji, so Japanese uses the system font, without tracking. */
export const japaneseTypography = createTypography(({ font, fontSize, lineHeight }) => ({
  fontSize,
  lineHeight: Math.max(lineHeight, Math.round(fontSize * 1.3)),
  fontWeight: systemFontWeights[font],
}));

/** Returns the limit on the phone's text size setting. Titles are large already, so grow less. */
export function getMaxFontScale(fontSize: number): number {
  return fontSize >= typeScale.titleLarge.fontSize ? 1.2 : 1.6;
}

/** Returns the limit of `getMaxFontScale` for a variant. */
export function getVariantMaxFontScale(variant: TextVariant): number {
  return getMaxFontScale(typeScale[variant].fontSize);
}
