import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Title } from './Title';

export interface ScreenHeaderProps {
  title?: string;
  caption?: string;
  /** Adds a back button and uses the smaller title of a screen inside a stack. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, caption, onBack, trailing }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />}
      <View style={styles.texts}>
        {title ? <Title variant={onBack ? 'titleLarge' : 'headline'}>{title}</Title> : null}
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
