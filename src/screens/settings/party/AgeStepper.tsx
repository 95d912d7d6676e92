import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { AGE_RULE } from '../../../domain/party';
import { MIN_TOUCH_TARGET, radii } from '../../../theme/tokens';
import { createUseStyles, useTheme } from '../../../theme/useTheme';
import type { MemberDraft } from './usePartyDraft';

export interface AgeStepperProps {
  member: MemberDraft;
  /** The member's position in the party, from 1. */
  position: number;
  onChangeText: (ageText: string) => void;
  onBlur: () => void;
}

/** An age that can be typed, or stepped by one year. */
export function AgeStepper({ member, position, onChangeText, onBlur }: AgeStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const age = member.age ?? AGE_RULE.min;

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        variant="subtle"
        label={t('settings.party.decreaseAge', { position })}
        isDisabled={age <= AGE_RULE.min}
        onPress={() => onChangeText(String(age - 1))}
      />
      <TextInput
        selectTextOnFocus
        aria-label={t('settings.party.ageLabel', { position })}
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.3}
        selectionColor={colors.accent}
        value={member.ageText}
        style={styles.input}
        onChangeText={onChangeText}
        onBlur={onBlur}
      />
      <IconButton
        icon={Plus}
        variant="subtle"
        label={t('settings.party.increaseAge', { position })}
        isDisabled={age >= AGE_RULE.max}
        onPress={() => onChangeText(String(age + 1))}
      />
    </View>
  );
}

const useStyles = createUseStyles(({ colors, typography }) => ({
  stepper: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    width: MIN_TOUCH_TARGET,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: typography.numeric.fontFamily,
    fontWeight: typography.numeric.fontWeight,
    fontSize: 17,
    textAlign: 'center',
  },
}));
