import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ExchangeRate } from '../../../hooks/useExchangeRate';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme/tokens';
import { usePriceTexts } from '../usePriceTexts';
import { useRateOrigin } from '../useRateOrigin';

const SOURCE_ICONS = { live: RefreshCw, identity: RefreshCw, cached: History, manual: Pencil };

export interface RateLineProps {
  rate: ExchangeRate;
  currency: string;
  onEditManualRate: () => void;
}

/** The rate in use and its origin. A manual rate can be pressed to change it. */
export function RateLine({ rate, currency, onEditManualRate }: RateLineProps): ReactNode {
  const { t } = useTranslation();
  const { describeRate } = usePriceTexts();
  const origin = useRateOrigin(rate);
  const content = (
    <>
      <Icon icon={SOURCE_ICONS[rate.source]} tone="primary" size={14} />
      <Text variant="bodySmall" tone="primary" style={styles.text}>
        {rate.source === 'cached' ? origin : `${describeRate(rate.value, currency)} · ${origin}`}
      </Text>
    </>
  );
  return rate.source === 'manual' ? (
    <Touchable
      accessibilityHint={t('prices.rate.change')}
      style={[styles.line, styles.button]}
      onPress={onEditManualRate}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: { minHeight: MIN_TOUCH_TARGET, marginVertical: -spacing.sm },
  text: { flexShrink: 1 },
});
