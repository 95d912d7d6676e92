import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CameraPreview } from '../../../components/camera/CameraPreview';
import { Icon } from '../../../components/Icon';
import { SampleDataBadge } from '../../../components/SampleDataBadge';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import { TAG_CURRENCY } from '../../../domain/pricing';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import type { CameraController } from '../../../hooks/useCamera';
import { useSetting } from '../../../hooks/useSettings';
import { joinCaption } from '../../../i18n/joinCaption';
import { useFormatters } from '../../../i18n/useFormatters';
import { darkColors } from '../../../theme/colors';
import { createTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { ThemeContext } from '../../../theme/useTheme';
import type { Conversion } from '../useConversion';
import { usePriceTexts } from '../usePriceTexts';
import { LightStatusBar } from './LightStatusBar';
import { ScanFrame } from './ScanFrame';
import type { ScanProgress } from './useTagScan';

export interface ViewfinderProps {
  controller: CameraController;
  conversion: Conversion;
  progress: ScanProgress | null;
  headerAction: ReactNode;
  /** The camera controls. */
  children: ReactNode;
}

/** The camera image with its frame, above a panel that is dark in both appearances. */
export function Viewfinder({
  controller,
  conversion,
  progress,
  headerAction,
  children,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottomInsets = useBottomInsets();
  const language = useSetting('language');
  const darkTheme = useMemo(() => createTheme(true, language), [language]);
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.header, { top }]}>
        <Title variant="headline" color="onBrandSurface" accentColor="brandLabel">
          {t('prices.title')}
        </Title>
        {headerAction}
      </View>
      <ThemeContext value={darkTheme}>
        <View style={styles.camera}>
          <CameraPreview controller={controller} />
          {progress?.photoUri && (
            <Image source={{ uri: progress.photoUri }} style={StyleSheet.absoluteFill} />
          )}
          <View style={styles.overlay}>
            <ScanFrame />
            <ScanStatus progress={progress} />
          </View>
        </View>
        <View style={[styles.panel, { paddingBottom: bottomInsets.tabBar }]}>
          <TermsSummary conversion={conversion} />
          {children}
        </View>
      </ThemeContext>
    </View>
  );
}

function ScanStatus({ progress }: Pick<ViewfinderProps, 'progress'>): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  useAnnouncement(progress && t('prices.scanner.reading'));

  function getMessage(): string {
    if (!progress) {
      return t('prices.scanner.hint');
    }
    const percent = formatPercent(Math.floor(progress.uploadedFraction * 100));
    return progress.uploadedFraction < 1
      ? t('prices.scanner.uploading', { percent })
      : t('prices.scanner.reading');
  }

  return (
    <View style={styles.status}>
      {progress ? (
        <ActivityIndicator aria-hidden color={darkColors.brandLabel} />
      ) : (
        <Icon icon={ScanLine} size={18} />
      )}
      <Text variant="label" style={styles.statusText}>
        {getMessage()}
      </Text>
    </View>
  );
}

function TermsSummary({ conversion }: Pick<ViewfinderProps, 'conversion'>): ReactNode {
  const { describeRate, describeSurcharge, taxText } = usePriceTexts();
  const { currency, rate, surcharge } = conversion;
  const parts = [
    rate && currency !== TAG_CURRENCY && describeRate(rate.value, currency),
    taxText,
    surcharge.pct > 0 && describeSurcharge(surcharge),
  ];
  return (
    <View style={styles.terms}>
      <Text isCentered variant="bodySmall" color="textSecondary">
        {joinCaption(...parts)}
      </Text>
      {rate?.isSample && (
        <View>
          <SampleDataBadge />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  header: {
    position: 'absolute',
    zIndex: 1,
    left: spacing.screen,
    right: spacing.screen,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  camera: { flex: 1, marginBottom: -radii.sheet, overflow: 'hidden' },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  status: {
    position: 'absolute',
    bottom: radii.sheet + spacing.lg,
    maxWidth: '90%',
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: darkColors.background,
  },
  statusText: { flexShrink: 1 },
  panel: {
    gap: 10,
    paddingTop: 14,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: darkColors.background,
  },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
