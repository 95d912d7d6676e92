import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { Illustration } from '../../components/artwork/Illustration';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles, useTheme } from '../../theme/useTheme';

const TAIL_RADIUS = 6;

export function QuestionBubble({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View style={styles.question}>
      <Text selectable color={isDark ? 'textPrimary' : 'onInverseSurface'}>
        {text}
      </Text>
    </View>
  );
}

/** The frame of everything that the assistant says. */
export function AnswerBubble({ style, ...viewProps }: ViewProps): ReactNode {
  return <Card {...viewProps} style={[useStyles().answer, style]} />;
}

/** The assistant's icon and name, followed by `children`. */
export function AnswerHeader({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().header}>
      <Illustration name="appIcon" width={24} height={24} borderRadius={7} />
      <Text variant="label">{t('assistant.name')}</Text>
      {children}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, isDark }) => ({
  question: {
    maxWidth: '84%',
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: isDark ? colors.primaryContainer : colors.inverseSurface,
  },
  answer: { gap: spacing.sm, paddingVertical: 14, borderBottomLeftRadius: TAIL_RADIUS },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
