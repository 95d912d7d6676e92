import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

export interface NoticeCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  caption?: string;
  children: ReactNode;
}

/** A card that names a condition, above its explanation and next steps. */
export function NoticeCard({ icon, tone, title, caption, children }: NoticeCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.texts}>
          <Text role="heading" variant="titleMedium">
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
