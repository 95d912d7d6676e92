import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useToast } from '../../components/toast/useToast';
import type { ParkId } from '../../domain/parks';
import type { WaitFilter } from '../../domain/waitBoard';
import { useAttractions } from '../../hooks/useAttractions';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useLiveWaits } from '../../hooks/useWaits';
import { useParkName } from '../../i18n/useParkName';
import { spacing } from '../../theme/tokens';
import { ParkPromptCard } from '../parks/ParkPromptCard';
import { useParksActions } from '../parks/ParksActions';
import { useParkId } from '../parks/useParkSelection';
import { ParkClosedState } from './ParkClosedState';
import { WaitBoard } from './WaitBoard';
import { WaitBoardSkeleton } from './WaitBoardSkeleton';
import { WaitFilterRow } from './WaitFilterRow';

export function WaitsSegment(): ReactNode {
  const parkId = useParkId();
  return parkId ? (
    <ParkWaitsView key={parkId} parkId={parkId} />
  ) : (
    <ScrollView style={styles.frame}>
      <ParkPromptCard />
    </ScrollView>
  );
}

function ParkWaitsView({ parkId }: { parkId: ParkId }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getParkName = useParkName();
  const isOnline = useIsOnline();
  const { selectSegment } = useParksActions();
  const { parkWaits, isLoading, refreshWaits } = useLiveWaits(parkId);
  const catalog = useAttractions(parkId);
  const [filter, setFilter] = useState<WaitFilter>('all');
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshManually(): Promise<void> {
    setIsRefreshing(true);
    if (!(await refreshWaits())) {
      showToast({ isError: true, message: t('waits.unavailable.refreshFailed') });
    }
    setIsRefreshing(false);
  }

  if (isLoading || catalog.isLoading) {
    return <WaitBoardSkeleton filters={<WaitFilterRow filter={filter} onChange={setFilter} />} />;
  }
  if (parkWaits?.parkStatus === 'closed') {
    return (
      <View style={styles.frame}>
        <ParkClosedState parkId={parkId} opensAt={parkWaits.opensAt} />
      </View>
    );
  }
  if (parkWaits?.asOf && parkWaits.waits.length > 0) {
    return (
      <WaitBoard
        parkWaits={parkWaits}
        asOf={parkWaits.asOf}
        attractionsById={catalog.attractionsById}
        filter={filter}
        isRefreshing={isRefreshing}
        onChangeFilter={setFilter}
        onRefresh={refreshManually}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <EmptyState
        illustration="waitsUnavailable"
        title={t(isOnline ? 'waits.unavailable.title' : 'common.offline')}
        message={
          isOnline
            ? t('waits.unavailable.message', { park: getParkName(parkId) })
            : t('waits.unavailable.offline')
        }>
        <Button
          icon={RefreshCw}
          label={t('common.tryAgain')}
          isLoading={isRefreshing}
          onPress={refreshManually}
        />
        <Button
          variant="text"
          label={t('waits.openPlan')}
          onPress={() => selectSegment('planner')}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
