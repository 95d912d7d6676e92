import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Drama from 'lucide-react-native/icons/drama';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useSettings';

/** An older child clears every ride's minimum height. */
const MAX_PROMPT_AGE = 12;

const ICONS = { waits: Timer, dining: Utensils, indoor: Umbrella, next: Route, shows: Drama };

export interface QuickPrompt {
  icon: LucideIcon;
  /** Both the label and the question that is sent. */
  text: string;
  hint: string;
}

/** Returns the prompts in order of importance, with one for each child's age, youngest first. */
export function useQuickPrompts(): QuickPrompt[] {
  const { t } = useTranslation();
  const childAges = [...new Set(useSetting('partyAges'))].filter(age => age <= MAX_PROMPT_AGE);
  const agePrompts = childAges
    .sort((first, second) => first - second)
    .map(age => ({
      icon: Baby,
      text: t('assistant.prompts.age.text', { count: age }),
      hint: t('assistant.prompts.age.hint'),
    }));

  function createPrompt(name: keyof typeof ICONS): QuickPrompt {
    return {
      icon: ICONS[name],
      text: t(`assistant.prompts.${name}.text`),
      hint: t(`assistant.prompts.${name}.hint`),
    };
  }

  return [
    createPrompt('waits'),
    ...agePrompts.slice(0, 1),
    createPrompt('dining'),
    createPrompt('indoor'),
    createPrompt('next'),
    ...agePrompts.slice(1),
    createPrompt('shows'),
  ];
}
