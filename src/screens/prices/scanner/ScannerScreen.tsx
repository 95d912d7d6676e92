import { useIsFocused } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { CameraBlockedState } from '../../../components/camera/CameraBlockedState';
import { CameraControls, CameraSideButton } from '../../../components/camera/CameraControls';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useCamera } from '../../../hooks/useCamera';
import type { PricesScreenProps } from '../../../navigation/routes/pricesRoutes';
import { spacing } from '../../../theme/tokens';
import { HistoryButton } from '../HistoryButton';
import { useConversion } from '../useConversion';
import { useTagScan } from './useTagScan';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen({ navigation }: PricesScreenProps<'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const controller = useCamera(useIsFocused());
  const { progress, scanTag, cancelScan } = useTagScan(controller.capturePhoto);
  // Also read while the camera is blocked, so that the rate is stored before the signal drops.
  const conversion = useConversion();

  async function scanAndContinue(): Promise<void> {
    const result = await scanTag();
    if (!result) {
      return;
    }
    if ('candidates' in result) {
      navigation.navigate('ConfirmPrice', result);
    } else {
      navigation.navigate('EnterPrice', result);
    }
  }

  function enterManually(): void {
    navigation.navigate('EnterPrice', { photoUri: progress?.photoUri ?? undefined });
  }

  const historyButton = <HistoryButton onPress={() => navigation.navigate('History')} />;

  if (controller.blocker) {
    return (
      <Screen
        hasTabBar
        isScrollable={false}
        contentStyle={styles.blockedContent}
        header={<ScreenHeader title={t('prices.title')} trailing={historyButton} />}>
        <CameraBlockedState
          blocker={controller.blocker}
          permissionMessage={t('prices.scanner.permissionMessage')}
          onResolve={controller.resolveBlocker}>
          <Button
            variant="text"
            icon={Calculator}
            label={t('prices.enterManually')}
            onPress={enterManually}
          />
        </CameraBlockedState>
      </Screen>
    );
  }
  return (
    <Viewfinder
      controller={controller}
      conversion={conversion}
      progress={progress}
      headerAction={historyButton}>
      <CameraControls
        controller={controller}
        cancelAction={
          progress?.photoUri
            ? { label: t('prices.scanner.cancel'), onPress: cancelScan }
            : undefined
        }
        trailing={
          <CameraSideButton
            icon={Calculator}
            label={t('prices.enterManually')}
            onPress={enterManually}
          />
        }
        onShutterPress={scanAndContinue}
      />
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  blockedContent: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
