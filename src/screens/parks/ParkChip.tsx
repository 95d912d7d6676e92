import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ParkEmblem } from '../../components/artwork/ParkEmblem';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useParkName } from '../../i18n/useParkName';
import { radii, shadows, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { useIsFollowingLocation, useParkId } from './useParkSelection';

const EMBLEM_SIZE = 36;
/** The chip shares a row with the title, so its text grows less than the rest. */
const MAX_FONT_SCALE = 1.2;

/** The current park, and whether it was detected or chosen. */
export function ParkChip({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const getParkName = useParkName();
  const parkId = useParkId();
  const isDetected = useIsFollowingLocation();
  const tone = isDetected ? 'primary' : 'neutral';

  return (
    <Touchable accessibilityHint={t('parks.chip.change')} style={styles.chip} onPress={onPress}>
      {parkId ? (
        <ParkEmblem isRound parkId={parkId} size={EMBLEM_SIZE} />
      ) : (
        <View style={styles.placeholder}>
          <Icon icon={MapPin} tone="primary" size={18} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {parkId ? getParkName(parkId) : t('parks.chip.choose')}
        </Text>
        {parkId && (
          <View style={styles.origin}>
            <Icon icon={isDetected ? Navigation : Pointer} tone={tone} size={11} />
            <Text
              variant="label"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.originLabel}>
              {t(isDetected ? 'parks.chip.here' : 'parks.chip.manual')}
            </Text>
          </View>
        )}
      </View>
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  chip: {
    minHeight: 48,
    maxWidth: 232,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  placeholder: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flexShrink: 1 },
  origin: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  originLabel: { flexShrink: 1, fontSize: 12, lineHeight: 15 },
}));
