import type { Session } from '../context/session';
import { useSessionResource } from '../context/SessionContext';
import type { Language } from '../domain/languages';
import { getLocaleTag } from '../domain/languages';
import { useSetting } from '../hooks/useSettings';
import type { Formatters } from './formatters';
import { createFormatters } from './formatters';

function createFormattersCache({
  services: { device },
}: Session): (language: Language) => Formatters {
  const formattersByLanguage: Partial<Record<Language, Formatters>> = {};
  return language =>
    (formattersByLanguage[language] ??= createFormatters(
      getLocaleTag(language, device.locales),
      device.uses24HourClock,
    ));
}

/** Returns the number and date formatters of the user's language. Their identity is stable. */
export function useFormatters(): Formatters {
  const getFormatters = useSessionResource(createFormattersCache);
  return getFormatters(useSetting('language'));
}
