import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { version } from '../../../package.json';
import { Illustration } from '../../components/artwork/Illustration';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { spacing } from '../../theme/tokens';

/** The app's name and version, and the notice that store review requires about park brands. */
export function AboutFooter(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <View style={styles.identity}>
        <Illustration name="appIcon" width={36} height={36} borderRadius={9} />
        <View>
          <Title variant="titleMedium">{displayName}</Title>
          <Text variant="caption" color="textSecondary">
            {t('settings.version', { version })}
          </Text>
        </View>
      </View>
      <Text isCentered variant="bodySmall" color="textSecondary">
        {t('settings.notAffiliated')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
