import Calculator from 'lucide-react-native/icons/calculator';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ConfirmationSheet } from '../../../components/sheet/ConfirmationSheet';
import { Skeleton } from '../../../components/Skeleton';
import { findCustomsAllowance } from '../../../domain/customsAllowance';
import type { ScanRecord } from '../../../domain/scanRecord';
import { useSetting } from '../../../hooks/useSettings';
import type { PricesScreenProps } from '../../../navigation/routes/pricesRoutes';
import { radii, spacing } from '../../../theme/tokens';
import { useScanHistory } from '../useScanHistory';
import { EditScanSheet } from './EditScanSheet';
import { ScanList } from './ScanList';

export function HistoryScreen({ navigation }: PricesScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const currency = useSetting('currency');
  const hasAllowance = findCustomsAllowance(useSetting('homeCountry')) !== null;
  const { status, scans, clearScans, loadScans } = useScanHistory(state => state);
  const [editedScan, setEditedScan] = useState<ScanRecord | null>(null);
  const [isClearConfirmationOpen, setIsClearConfirmationOpen] = useState(false);
  const hasList = status === 'ready' && scans.length > 0;

  function confirmClear(): void {
    setIsClearConfirmationOpen(false);
    void clearScans();
  }

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      contentStyle={hasList ? styles.listContent : styles.stateContent}
      header={
        <ScreenHeader
          title={t('prices.history.title')}
          trailing={
            hasList && (
              <Button
                isSmall
                variant="outlined"
                label={t('prices.history.clearAll')}
                onPress={() => setIsClearConfirmationOpen(true)}
              />
            )
          }
          onBack={navigation.goBack}
        />
      }>
      {hasList && <ScanList scans={scans} onPressScan={setEditedScan} />}
      {status === 'loading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('prices.history.loading')}
          style={styles.skeletons}>
          <Skeleton width="100%" height={184} borderRadius={radii.card} />
          <Skeleton width={90} height={18} />
          <Skeleton width="100%" height={192} borderRadius={radii.card} />
        </View>
      )}
      {status === 'failed' && (
        <EmptyState
          illustration="historyEmpty"
          title={t('prices.history.failedTitle')}
          message={t('prices.history.failedMessage')}>
          <Button label={t('common.tryAgain')} onPress={loadScans} />
        </EmptyState>
      )}
      {status === 'ready' && !hasList && (
        <EmptyState
          illustration="historyEmpty"
          title={t('prices.history.emptyTitle')}
          message={t(
            hasAllowance
              ? 'prices.history.emptyMessageWithAllowance'
              : 'prices.history.emptyMessage',
            { currency },
          )}>
          <Button
            icon={ScanLine}
            label={t('prices.scanner.scanTag')}
            onPress={() => navigation.popToTop()}
          />
          <Button
            variant="text"
            icon={Calculator}
            label={t('prices.enterManually')}
            onPress={() => navigation.navigate('EnterPrice', {})}
          />
        </EmptyState>
      )}
      <EditScanSheet scan={editedScan} onClose={() => setEditedScan(null)} />
      <ConfirmationSheet
        isDestructive
        isOpen={isClearConfirmationOpen}
        icon={Trash2}
        title={t('prices.history.clearTitle')}
        message={t('prices.history.clearMessage', { count: scans.length })}
        confirmLabel={t('prices.history.clearConfirm')}
        onConfirm={confirmClear}
        onCancel={() => setIsClearConfirmationOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list scrolls under the tab bar, and pads its own end.
  listContent: { paddingBottom: 0 },
  stateContent: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  skeletons: { gap: spacing.lg },
});
