import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Illustration } from '../../components/artwork/Illustration';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { Touchable } from '../../components/Touchable';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles, useTheme } from '../../theme/useTheme';

const CARD_HEIGHT = 104;

function useStatusText(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const entitlement = useEntitlement();
  switch (entitlement?.state) {
    case undefined:
      return t('common.loading');
    case 'none':
      return t('pass.summary.none');
    case 'pending':
      return t('pass.pending.title');
    case 'active':
    case 'expired':
      return t(`pass.summary.${entitlement.state}`, {
        date: formatDate(new Date(entitlement.expiresAt), { day: 'numeric', month: 'short' }),
      });
  }
}

/** The pass's status, as a card that opens the Pass screen. */
export function PassSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const statusText = useStatusText();

  return (
    <Touchable
      aria-label={`${t('pass.title')}, ${statusText}`}
      style={styles.card}
      onPress={() => navigation.navigate('Pass')}>
      <View style={styles.artwork}>
        <Illustration name="skylineNight" width="100%" height={CARD_HEIGHT} />
        <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="passFade" x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0.02" stopColor={colors.brandSurface} />
              <Stop offset="0.4" stopColor={colors.brandSurface} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#passFade)" />
        </Svg>
      </View>
      <Title color="onBrandSurface" accentColor="highlight">
        {t('pass.title')}
      </Title>
      <View style={styles.status}>
        <Text variant="caption" color="brandLabel" style={styles.statusText}>
          {statusText}
        </Text>
        <Icon icon={ChevronRight} color="brandLabel" size={14} />
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    minHeight: CARD_HEIGHT,
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    padding: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.brandSurface,
  },
  artwork: { position: 'absolute', right: 0, bottom: 0, width: '52%' },
  status: { maxWidth: '58%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  statusText: { flexShrink: 1 },
}));
