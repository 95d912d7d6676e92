import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';

export function ImpreciseBanner({ onAdjust }: { onAdjust: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon={LocateOff}
      title={t('parking.imprecise.warning')}
      action={
        <Touchable style={styles.action} onPress={onAdjust}>
          <Text variant="label" tone="warning" style={styles.actionLabel}>
            {t('parking.imprecise.adjust')}
          </Text>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the target over the banner's padding.
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -11,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
