import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { SampleDataBadge } from '../../../components/SampleDataBadge';
import { Text } from '../../../components/Text';
import { isIncompleteAmount } from '../../../domain/keypad';
import { PRICE_RULE } from '../../../domain/numberInput';
import { TAG_CURRENCY } from '../../../domain/pricing';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useParsedNumber } from '../../../hooks/useParsedNumber';
import { useRegionNames } from '../../../i18n/useRegionNames';
import { radii, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';
import { LargeAmount } from '../LargeAmount';
import type { Conversion } from '../useConversion';
import { usePriceTexts } from '../usePriceTexts';
import { CurrencyPill } from './CurrencyPill';
import { KeypadField } from './KeypadField';
import { RateLine } from './RateLine';

export interface ConverterCardProps {
  conversion: Conversion;
  text: string;
  hasTermBadges: boolean;
  onChangeText: (text: string) => void;
  onEditManualRate: () => void;
}

/** The typed price above its live total. */
export function ConverterCard({
  conversion,
  text,
  hasTermBadges,
  onChangeText,
  onEditManualRate,
}: ConverterCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { getCurrencySymbol } = useRegionNames();
  const { formatFinalPrice } = usePriceTexts();
  const isShortScreen = useIsShortScreen();
  const { value, errorMessage } = useParsedNumber(text, PRICE_RULE);
  const tagPriceUsd = isIncompleteAmount(text) ? 0 : value;
  const { currency, rate, terms } = conversion;
  const total =
    terms && tagPriceUsd !== null
      ? formatFinalPrice({ ...terms, tagPriceUsd })
      : `${getCurrencySymbol(currency)} –`;
  useAnnouncement(terms && tagPriceUsd ? `${t('prices.youPay')} ${total}` : null);
  const sectionStyle = [styles.section, isShortScreen && styles.shortSection];

  return (
    <Card style={styles.card}>
      <View style={sectionStyle}>
        <View style={styles.field}>
          {!isShortScreen && (
            <Text variant="bodySmall" color="textSecondary">
              {t('prices.entry.priceLabel')}
            </Text>
          )}
          <KeypadField
            label={t('prices.entry.priceLabel')}
            currency={TAG_CURRENCY}
            text={text}
            onChangeText={onChangeText}
          />
          {tagPriceUsd === null && errorMessage && <FieldError message={errorMessage} />}
        </View>
        {hasTermBadges && !isShortScreen && <TermBadges conversion={conversion} />}
      </View>
      <View style={[sectionStyle, styles.result]}>
        <View style={styles.row}>
          <Text variant="bodySmall" tone="primary">
            {t('prices.youPay')}
          </Text>
          {rate?.isSample && <SampleDataBadge />}
        </View>
        <View style={styles.row}>
          <LargeAmount
            text={total}
            color="onPrimaryContainer"
            maxFontSize={isShortScreen ? 32 : 48}
          />
          <CurrencyPill currency={currency} />
        </View>
        {!rate && (
          <Text variant="bodySmall" tone="primary">
            {t('prices.rate.loading')}
          </Text>
        )}
        {rate && currency !== TAG_CURRENCY && (
          <RateLine rate={rate} currency={currency} onEditManualRate={onEditManualRate} />
        )}
      </View>
    </Card>
  );
}

function TermBadges({ conversion }: Pick<ConverterCardProps, 'conversion'>): ReactNode {
  const styles = useStyles();
  const { describeSurcharge, formatRate, taxText } = usePriceTexts();
  const { currency, rate, surcharge } = conversion;
  return (
    <View style={styles.badges}>
      <Badge label={`+ ${taxText}`} />
      {rate && currency !== TAG_CURRENCY && <Badge label={`× ${formatRate(rate.value)}`} />}
      {surcharge.pct > 0 && <Badge label={`+ ${describeSurcharge(surcharge)}`} />}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { flexGrow: 1, padding: 0 },
  section: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  shortSection: { paddingVertical: spacing.xs },
  field: { flexGrow: 1, justifyContent: 'center' },
  result: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: spacing.xs },
}));
