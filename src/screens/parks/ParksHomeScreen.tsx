import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Title } from '../../components/Title';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { ParksStackParamList } from '../../navigation/routes/parksRoutes';
import { PARKS_SEGMENTS } from '../../navigation/routes/parksRoutes';
import { spacing } from '../../theme/tokens';
import { AssistantSegment } from '../assistant/AssistantSegment';
import { EntitlementGuard } from '../pass/EntitlementGuard';
import { PlannerSegment } from '../planner/PlannerSegment';
import { RideSheet } from '../waits/RideSheet';
import { WaitsSegment } from '../waits/WaitsSegment';
import { LockedPreview } from './LockedPreview';
import { ParkChip } from './ParkChip';
import { ParkPickerSheet } from './ParkPickerSheet';
import type { ParksActions, RideReference } from './ParksActions';
import { ParksActionsContext } from './ParksActions';
import { useParkDetection } from './useParkSelection';

/** Constant elements, so that opening a sheet does not re-render the segment behind it. */
const SEGMENT_ELEMENTS = {
  assistant: <AssistantSegment />,
  waits: <WaitsSegment />,
  planner: <PlannerSegment />,
};

export function ParksHomeScreen({
  navigation,
  route,
}: NativeStackScreenProps<ParksStackParamList, 'ParksHome'>): ReactNode {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'assistant';
  const entitlement = useEntitlement();
  const isLocked = entitlement !== null && entitlement.state !== 'active';
  const isNarrowScreen = useIsNarrowScreen();
  const [isPickingPark, setIsPickingPark] = useState(false);
  const [openRide, setOpenRide] = useState<RideReference | null>(null);
  const actions = useMemo<ParksActions>(
    () => ({
      selectSegment: value => navigation.setParams({ segment: value }),
      openParkPicker: () => setIsPickingPark(true),
      openRide: setOpenRide,
    }),
    [navigation],
  );
  useParkDetection();

  return (
    <ParksActionsContext value={actions}>
      <Screen hasTabBar isScrollable={false}>
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <Title variant={isNarrowScreen ? 'titleLarge' : 'headline'}>
              {t('common.tabs.Parks')}
            </Title>
            <ParkChip onPress={actions.openParkPicker} />
          </View>
          <SegmentedControl
            segments={PARKS_SEGMENTS.map(value => ({
              value,
              label: t(`parks.segments.${value}`),
              icon: isLocked && !isNarrowScreen ? Lock : undefined,
            }))}
            value={segment}
            onChange={actions.selectSegment}
          />
        </View>
        <EntitlementGuard fallback={<LockedPreview segment={segment} />}>
          {SEGMENT_ELEMENTS[segment]}
          <RideSheet ride={openRide} onClose={() => setOpenRide(null)} />
        </EntitlementGuard>
      </Screen>
      <ParkPickerSheet isOpen={isPickingPark} onClose={() => setIsPickingPark(false)} />
    </ParksActionsContext>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  titleRow: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
