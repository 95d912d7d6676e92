import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { useEntitlement } from '../../hooks/useEntitlement';
import { usePassProduct } from '../../hooks/usePassProduct';
import { joinCaption } from '../../i18n/joinCaption';
import type { ParksSegment } from '../../navigation/routes/parksRoutes';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';
import { AssistantExample } from '../assistant/AssistantExample';
import { PlannerExample } from '../planner/PlannerExample';
import { WaitsExample } from '../waits/WaitsExample';

const EXAMPLES = { assistant: AssistantExample, waits: WaitsExample, planner: PlannerExample };
/** Below this height, in units of the text size, the offer shrinks to its button. */
const MIN_FULL_OFFER_HEIGHT = 720;

/** A segment without a pass: a labelled example, and the one action that opens Pass. */
export function LockedPreview({ segment }: { segment: ParksSegment }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const price = usePassProduct().data?.displayPrice;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_OFFER_HEIGHT;
  // Someone whose plan was just locked needs the reason, not the offer's pitch.
  const hasExpired = useEntitlement()?.state === 'expired';
  const Example = EXAMPLES[segment];

  return (
    <>
      <ScrollView key={segment} tabIndex={0} contentContainerStyle={styles.example}>
        <SectionLabel>{t(`parks.locked.${segment}.example`)}</SectionLabel>
        <Example />
      </ScrollView>
      <View style={[styles.offer, isCompact && styles.compactOffer]}>
        {!isCompact && (
          <View style={styles.overline}>
            <Icon icon={Lock} color="brandLabel" size={14} />
            <Text variant="overline" color="brandLabel">
              {t('pass.title')}
            </Text>
          </View>
        )}
        <Title
          variant={isCompact ? 'titleMedium' : 'titleLarge'}
          color="onBrandSurface"
          accentColor="highlight">
          {t(hasExpired ? 'pass.expired.title' : `parks.locked.${segment}.title`)}
        </Title>
        {(hasExpired || !isCompact) && (
          <Text variant="bodySmall" color="onBrandSurfaceVariant">
            {t(hasExpired ? 'pass.expired.message' : `parks.locked.${segment}.message`)}
          </Text>
        )}
        <Button
          variant="onBrand"
          isSmall={isCompact}
          label={joinCaption(t('parks.locked.seePass'), price)}
          style={styles.button}
          onPress={() => navigation.navigate('Pass')}
        />
        {!isCompact && (
          <Text isCentered variant="bodySmall" color="onBrandSurfaceVariant">
            {t('parks.locked.alwaysFree')}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  example: {
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  offer: {
    gap: 6,
    marginHorizontal: spacing.screen,
    marginTop: spacing.xs,
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brandSurface,
  },
  compactOffer: { paddingHorizontal: 14, paddingTop: spacing.md, paddingBottom: spacing.sm },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: { marginTop: 6, marginBottom: spacing.xs },
}));
