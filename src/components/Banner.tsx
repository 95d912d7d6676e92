import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** A small button after the text. */
  action?: ReactNode;
}

/** An inline notice, which a screen reader speaks when it appears. */
export function Banner({ icon, title, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { tones } = useTheme();
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].container }]}>
      <Icon icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="titleDense" tone={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="bodySmall" tone={tone}>
            {message}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.field,
  },
  texts: { flex: 1 },
});
