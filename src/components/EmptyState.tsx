import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { spacing } from '../theme/tokens';
import type { IllustrationName } from './artwork/Illustration';
import { Illustration } from './artwork/Illustration';
import { Card } from './Card';
import { Text } from './Text';
import { Title } from './Title';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The buttons that give the next step. */
  children: ReactNode;
}

/** A card that fills its parent, for a screen with nothing to show. Scrolls when it must. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <Card style={styles.card}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <Illustration name={illustration} width="100%" height={isShortScreen ? 84 : 202} />
          <Title isCentered>{title}</Title>
          <Text isCentered color="textSecondary" variant={isShortScreen ? 'bodySmall' : 'body'}>
            {message}
          </Text>
        </View>
        <View style={styles.actions}>{children}</View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  summary: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  actions: { gap: spacing.sm },
});
