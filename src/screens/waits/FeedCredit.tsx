import type { ReactNode } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SampleDataBadge } from '../../components/SampleDataBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/SessionContext';
import type { Attribution } from '../../domain/waits';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';

export interface FeedCreditProps {
  attribution: Attribution | null;
  isSample?: boolean;
}

/** The wait feed's linked credit, which its terms require wherever its waits appear. */
export const FeedCredit = memo(function FeedCreditView({
  attribution,
  isSample = false,
}: FeedCreditProps): ReactNode {
  const { device } = useServices();
  return (
    <View style={styles.row}>
      {isSample && (
        <View>
          <SampleDataBadge />
        </View>
      )}
      {attribution && (
        <Touchable
          role="link"
          style={styles.link}
          // A phone without a browser cannot open the link; the credit is still shown.
          onPress={() => device.openUrl(attribution.url).catch(() => undefined)}>
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {attribution.text}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: { minHeight: MIN_TOUCH_TARGET, flexShrink: 1, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
