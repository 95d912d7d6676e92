import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { Attribution } from '../../domain/waits';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';

export interface FeedCreditProps {
  attribution: Attribution;
  style?: StyleProp<ViewStyle>;
}

/** The wait feed's linked credit, which its terms require wherever its waits appear. */
export function FeedCredit({ attribution, style }: FeedCreditProps): ReactNode {
  const openLink = useOpenLink();
  return (
    <Touchable role="link" style={[styles.link, style]} onPress={() => openLink(attribution.url)}>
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
