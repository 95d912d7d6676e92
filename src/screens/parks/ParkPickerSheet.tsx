import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ParkEmblem } from '../../components/artwork/ParkEmblem';
import { Icon } from '../../components/Icon';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ParkId } from '../../domain/parks';
import { PARK_IDS } from '../../domain/parks';
import { usePermission } from '../../hooks/usePermission';
import { useParkName } from '../../i18n/useParkName';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles, useTheme } from '../../theme/useTheme';
import { useIsFollowingLocation, useParkId, useParkSelection } from './useParkSelection';

export interface ParkPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ParkPickerSheet({ isOpen, onClose }: ParkPickerSheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const choosePark = useParkSelection(state => state.choosePark);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('parks.picker.title')}>
      <FollowLocationRow />
      <View role="radiogroup" aria-label={t('parks.picker.title')} style={styles.grid}>
        {PARK_IDS.map(parkId => (
          <ParkTile
            key={parkId}
            parkId={parkId}
            onPress={() => {
              choosePark(parkId);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

function FollowLocationRow(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const parkId = useParkId();
  const choosePark = useParkSelection(state => state.choosePark);
  const followLocation = useParkSelection(state => state.followLocation);
  const { status, requestPermission, openSettings } = usePermission('location');
  const isFollowing = useIsFollowingLocation();

  async function enableFollowing(): Promise<void> {
    if (status === 'denied') {
      openSettings();
    } else if (status === 'granted' || (await requestPermission()) === 'granted') {
      followLocation();
    }
  }

  return (
    <SelectionRow
      role="switch"
      title={t('parks.picker.follow')}
      subtitle={t(status === 'denied' ? 'parks.picker.followDenied' : 'parks.picker.followHint')}
      leading={<Icon icon={LocateFixed} tone="primary" />}
      isChecked={isFollowing && status === 'granted'}
      style={styles.followRow}
      onChange={isChecked => (isChecked ? void enableFollowing() : choosePark(parkId))}
    />
  );
}

function ParkTile({ parkId, onPress }: { parkId: ParkId; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tones } = useTheme();
  const getParkName = useParkName();
  const isSelected = useParkId() === parkId;
  const isDetected = useParkSelection(state => state.detectedParkId === parkId);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={getParkName(parkId)}
      style={[
        styles.tile,
        { backgroundColor: tones[parkId].container },
        isSelected && styles.selected,
      ]}
      onPress={onPress}>
      <ParkEmblem parkId={parkId} size={52} />
      <Text variant="titleDense" tone={parkId}>
        {getParkName(parkId)}
      </Text>
      {isDetected && (
        <View style={styles.hereBadge}>
          <Icon icon={Navigation} color="onPrimary" size={12} />
          <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1}>
            {t('parks.picker.here')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  followRow: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 10,
    padding: 10,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  hereBadge: {
    position: 'absolute',
    top: 10,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
