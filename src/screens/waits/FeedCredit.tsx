import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/SessionContext';
import type { Attribution } from '../../domain/waits';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';

export interface FeedCreditProps {
  attribution: Attribution;
  style?: StyleProp<ViewStyle>;
}

/** The wait feed's linked credit, which its terms require wherever its waits appear. */
export function FeedCredit({ attribution, style }: FeedCreditProps): ReactNode {
  const { device } = useServices();
  return (
    <Touchable
      role="link"
      style={[styles.link, style]}
      // A phone without a browser cannot open the link; the credit is still shown.
      onPress={() => device.openUrl(attribution.url).catch(() => undefined)}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {attribution.text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
