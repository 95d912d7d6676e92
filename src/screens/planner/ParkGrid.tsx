import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ParkEmblem } from '../../components/artwork/ParkEmblem';
import { RadioMark } from '../../components/SelectionMarks';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ParkId } from '../../domain/parks';
import { PARK_IDS } from '../../domain/parks';
import { useParkName } from '../../i18n/useParkName';
import { spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';

export interface ParkGridProps {
  role: 'radio' | 'checkbox';
  selectedParkIds: readonly ParkId[];
  onPressPark: (parkId: ParkId) => void;
}

export function ParkGrid({ role, selectedParkIds, onPressPark }: ParkGridProps): ReactNode {
  const styles = useStyles();
  const getParkName = useParkName();
  return (
    <View style={styles.grid}>
      {PARK_IDS.map(parkId => {
        const isSelected = selectedParkIds.includes(parkId);
        return (
          <Touchable
            key={parkId}
            role={role}
            aria-checked={isSelected}
            style={styles.cell}
            onPress={() => onPressPark(parkId)}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <ParkEmblem parkId={parkId} size={58} />
              {isSelected && (
                <View style={styles.mark}>
                  <RadioMark isChecked />
                </View>
              )}
            </View>
            <Text isCentered variant="label" maxFontSizeMultiplier={1.2} style={styles.name}>
              {getParkName(parkId)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, paddingTop: spacing.xs },
  cell: { width: '25%', alignItems: 'center', gap: 2, paddingHorizontal: 3 },
  ring: { padding: 2, borderRadius: 20, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  mark: { position: 'absolute', top: -6, right: -6 },
  name: { fontSize: 12, lineHeight: 16 },
}));
