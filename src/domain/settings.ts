import { z } from 'zod';
import type { Language } from './languages';
import { LANGUAGES } from './languages';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const settingsSchema = z.object({
  installId: z.uuid(),
  onboarded: z.boolean(),
  language: z.enum(LANGUAGES),
  homeCountry: z.string().length(2),
  currency: z.string().length(3),
  /** Null applies the home country's default. Zero is a valid override. */
  surchargePctOverride: z.number().nullable(),
  partyAges: z.array(z.int().nonnegative()),
  /** Parallel to `partyAges`. */
  partyHeightsCm: z.array(z.number().positive().nullable()),
  heightUnit: z.enum(['cm', 'in']),
  appearance: z.enum(APPEARANCES),
  /** Whether free-text questions may go to a language model. */
  aiConsent: z.enum(['undecided', 'granted', 'declined']),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Returns the settings of a new install. Onboarding replaces the country and the currency. */
export function createDefaultSettings(installId: string, language: Language): Settings {
  return {
    installId,
    onboarded: false,
    language,
    homeCountry: 'US',
    currency: 'USD',
    surchargePctOverride: null,
    partyAges: [],
    partyHeightsCm: [],
    heightUnit: 'cm',
    appearance: 'system',
    aiConsent: 'undecided',
  };
}
