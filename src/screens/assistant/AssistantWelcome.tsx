import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { radii, shadows, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { ParkPromptCard } from '../parks/ParkPromptCard';
import { useParkId } from '../parks/useParkSelection';
import { DailyLimitCard } from './DailyLimitCard';
import { GreetingCard } from './GreetingCard';
import { useAvailability, useQuestionActions } from './useAssistant';
import { useQuickPrompts } from './useQuickPrompts';

const TILE_COUNT = 4;

/** The empty thread: a greeting, or the request for a park, above the quick prompts. */
export function AssistantWelcome(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const parkId = useParkId();
  const availability = useAvailability();
  const prompts = useQuickPrompts().slice(0, TILE_COUNT);
  const { askQuestion } = useQuestionActions();
  const isShortScreen = useIsShortScreen();
  const isDisabled = availability !== 'available';

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {availability === 'limited' && <DailyLimitCard />}
      {parkId ? <GreetingCard parkId={parkId} /> : <ParkPromptCard />}
      <Text role="heading" variant="titleMedium" style={styles.heading}>
        {t('assistant.tryAsking')}
      </Text>
      <View style={styles.grid}>
        {prompts.map(({ icon, text, hint }) => (
          <Touchable
            key={text}
            disabled={isDisabled}
            style={[styles.tile, isDisabled && styles.disabled]}
            onPress={() => askQuestion({ text, isQuickPrompt: true })}>
            {!isShortScreen && <IconTile icon={icon} size={44} />}
            <View style={styles.tileTexts}>
              <Text variant="titleDense">{text}</Text>
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  heading: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 14,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  tileTexts: { gap: 2 },
  disabled: { opacity: 0.55 },
}));
