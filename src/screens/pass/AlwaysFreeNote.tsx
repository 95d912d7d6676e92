import CarFront from 'lucide-react-native/icons/car-front';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export function AlwaysFreeNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon icon={Tag} tone="primary" size={18} />
      <Icon icon={CarFront} tone="primary" size={18} />
      <Text variant="bodySmall" style={styles.text}>
        <Text variant="label">{t('pass.alwaysFree.label')}</Text> {t('pass.alwaysFree.features')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 14 },
  text: { flex: 1, marginLeft: spacing.sm },
});
