import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { IconTile } from '../../../components/IconTile';
import type { RowPosition } from '../../../components/ListCardRow';
import { ListCardRow } from '../../../components/ListCardRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/SessionContext';
import { applyDiscounts } from '../../../domain/pricing';
import type { ScanRecord } from '../../../domain/scanRecord';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { TagThumbnail } from '../TagThumbnail';
import { usePriceTexts } from '../usePriceTexts';

/** With less room than this beside the amount, the amount moves to its own line. */
const MIN_TEXT_WIDTH = 110;

export interface ScanRowProps extends RowPosition {
  scan: ScanRecord;
  onPress: (scan: ScanRecord) => void;
}

export const ScanRow = memo(function ScanRowView({
  scan,
  isFirst,
  isLast,
  onPress,
}: ScanRowProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { photos } = useServices();
  const { formatMoney, formatTime } = useFormatters();
  const { describeDiscount, formatTagPrice } = usePriceTexts();
  const { netPriceUsd, totalDiscountPct } = applyDiscounts(scan.tagPriceUsd, scan.discountPcts);
  const isDiscounted = scan.discountPcts.length > 0;
  const detail = isDiscounted
    ? describeDiscount(totalDiscountPct, 0)
    : formatTime(new Date(scan.createdAt));
  return (
    <ListCardRow isFirst={isFirst} isLast={isLast}>
      <Touchable style={styles.content} onPress={() => onPress(scan)}>
        {scan.imageFileName ? (
          <TagThumbnail uri={photos.getUri(scan.imageFileName)} />
        ) : (
          <IconTile icon={isDiscounted ? BadgePercent : Tag} tone="neutral" />
        )}
        <View style={styles.body}>
          <View style={[styles.texts, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
            <Text variant="titleSmall" numberOfLines={2}>
              {scan.label || t('prices.history.untitled')}
            </Text>
            <Text
              variant="bodySmall"
              color="textSecondary">{`${formatTagPrice(netPriceUsd)} · ${detail}`}</Text>
          </View>
          <Amount>{formatMoney(scan.finalHome, scan.currency)}</Amount>
        </View>
      </Touchable>
    </ListCardRow>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 11 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
