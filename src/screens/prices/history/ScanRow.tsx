import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Divider } from '../../../components/Divider';
import { IconTile } from '../../../components/IconTile';
import { ListItem } from '../../../components/ListItem';
import { useServices } from '../../../context/SessionContext';
import { applyDiscounts } from '../../../domain/pricing';
import type { ScanRecord } from '../../../domain/scanRecord';
import { useFormatters } from '../../../i18n/useFormatters';
import { radii, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';
import { TagThumbnail } from '../TagThumbnail';
import { usePriceTexts } from '../usePriceTexts';

export interface ScanRowProps {
  scan: ScanRecord;
  /** The first and last rows of a day round the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  onPress: (scan: ScanRecord) => void;
}

export const ScanRow = memo(function ScanRowView({
  scan,
  isFirst,
  isLast,
  onPress,
}: ScanRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { photos } = useServices();
  const { formatMoney, formatTime } = useFormatters();
  const { describeDiscount, formatTagPrice } = usePriceTexts();
  const { netPriceUsd, totalDiscountPct } = applyDiscounts(scan.tagPriceUsd, scan.discountPcts);
  const isDiscounted = scan.discountPcts.length > 0;
  const detail = isDiscounted
    ? describeDiscount(totalDiscountPct, 0)
    : formatTime(new Date(scan.createdAt));
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListItem
        title={scan.label || t('prices.history.untitled')}
        subtitle={`${formatTagPrice(netPriceUsd)} · ${detail}`}
        leading={
          scan.imageFileName ? (
            <TagThumbnail uri={photos.getUri(scan.imageFileName)} />
          ) : (
            <IconTile icon={isDiscounted ? BadgePercent : Tag} tone="neutral" />
          )
        }
        trailing={<Amount>{formatMoney(scan.finalHome, scan.currency)}</Amount>}
        onPress={() => onPress(scan)}
      />
    </View>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
