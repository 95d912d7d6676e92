import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustration } from '../../components/artwork/Illustration';
import { Badge } from '../../components/Badge';
import { DashedDivider } from '../../components/DashedDivider';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import type { Entitlement } from '../../domain/entitlement';
import { usePassProduct } from '../../hooks/usePassProduct';
import { useFormatters } from '../../i18n/useFormatters';
import { lightTones } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles, ThemeContext, useTheme } from '../../theme/useTheme';

/** The ground colour of the skyline illustration, which the stub continues. */
const STUB_COLOR = '#06281D';
const SKYLINE_ASPECT_RATIO = 354 / 200;
const NOTCH_SIZE = 20;

const BADGES = {
  pending: { icon: Hourglass, tone: 'warning' },
  active: { icon: Check, tone: 'success' },
  expired: { icon: Clock, tone: 'neutral' },
} as const;

export interface PassCardProps {
  entitlement: Entitlement;
}

/** The pass as a ticket: its state, and either its price or its dates. */
export function PassCard({ entitlement }: PassCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state } = entitlement;

  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Title color="onBrandSurface" accentColor="highlight" style={styles.title}>
          {t('pass.title')}
        </Title>
        {state !== 'none' && <StateBadge state={state} />}
      </View>
      <View style={styles.skyline}>
        <View style={styles.skylineArtwork}>
          <Illustration name="skylineNight" width="100%" height="100%" />
        </View>
      </View>
      <View style={styles.stub}>
        <DashedDivider color="brandLabel" />
        <View style={styles.fields}>
          <StubFields entitlement={entitlement} />
        </View>
        <View style={[styles.notch, styles.leftNotch]} />
        <View style={[styles.notch, styles.rightNotch]} />
      </View>
    </View>
  );
}

/** The card is dark in both themes, so its badge always takes the light theme's tones. */
function StateBadge({ state }: { state: keyof typeof BADGES }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const badgeTheme = useMemo(() => ({ ...theme, tones: lightTones }), [theme]);
  return (
    <ThemeContext value={badgeTheme}>
      <Badge label={t(`pass.state.${state}`)} {...BADGES[state]} />
    </ThemeContext>
  );
}

function StubFields({ entitlement }: PassCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  if (entitlement.state === 'none' || entitlement.state === 'pending') {
    const isPending = entitlement.state === 'pending';
    return (
      <>
        <Field
          label={t(isPending ? 'pass.card.starts' : 'pass.card.validFor')}
          value={t(isPending ? 'pass.card.whenApproved' : 'pass.card.duration')}
        />
        <PriceField />
      </>
    );
  }
  return (
    <>
      <Field label={t('pass.card.bought')} value={formatDate(new Date(entitlement.purchasedAt))} />
      <Field
        isTrailing
        label={t(entitlement.state === 'active' ? 'pass.card.expires' : 'pass.card.ended')}
        value={formatDate(new Date(entitlement.expiresAt))}
      />
    </>
  );
}

function PriceField(): ReactNode {
  const { t } = useTranslation();
  const { data: product, isError } = usePassProduct();
  const fallback = isError ? '–' : null;
  return (
    <Field isTrailing label={t('pass.card.onePayment')} value={product?.displayPrice ?? fallback} />
  );
}

interface FieldProps {
  label: string;
  /** Null shows the price's placeholder. */
  value: string | null;
  isTrailing?: boolean;
}

function Field({ label, value, isTrailing = false }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const alignmentStyle = isTrailing && styles.trailingText;
  return (
    <View accessible style={[styles.field, isTrailing && styles.trailingField]}>
      <Text variant="caption" color="brandLabel" style={alignmentStyle}>
        {label}
      </Text>
      {value === null ? (
        <View
          role="progressbar"
          aria-label={t('pass.card.loadingPrice')}
          style={styles.placeholder}
        />
      ) : (
        <Text variant="titleMedium" color="onBrandSurface" style={alignmentStyle}>
          {value}
        </Text>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  // The skyline takes the height that the rest of the screen leaves.
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.brandSurface,
  },
  skyline: { flexGrow: 1, minHeight: 136 },
  skylineArtwork: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    aspectRatio: SKYLINE_ASPECT_RATIO,
  },
  titleRow: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: 14,
    paddingLeft: spacing.screen,
    paddingRight: 14,
  },
  title: { flexShrink: 1 },
  // The negative margin hides the seam that subpixel rounding leaves under the illustration.
  stub: { marginTop: -1, backgroundColor: STUB_COLOR },
  fields: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: 22,
    paddingTop: 6,
    paddingBottom: 11,
  },
  field: { flexShrink: 1, gap: 2 },
  trailingField: { alignItems: 'flex-end' },
  trailingText: { textAlign: 'right' },
  placeholder: {
    width: 72,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.brandLabel,
    opacity: 0.25,
  },
  notch: {
    position: 'absolute',
    top: 4 - NOTCH_SIZE / 2,
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  leftNotch: { left: -NOTCH_SIZE / 2 },
  rightNotch: { right: -NOTCH_SIZE / 2 },
}));
