import Clock from 'lucide-react-native/icons/clock';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EligibilityCaption } from '../../components/rides/EligibilityCaption';
import { IconCaption } from '../../components/rides/IconCaption';
import { useHeightLabel } from '../../components/rides/useHeightLabel';
import { WaitBadge } from '../../components/rides/WaitBadge';
import { Text } from '../../components/Text';
import type { Attraction } from '../../domain/attractions';
import type { HeightLimits, PartyMember } from '../../domain/rideEligibility';
import {
  getPartyEligibility,
  isHeightRelevant,
  UNKNOWN_HEIGHT_LIMITS,
} from '../../domain/rideEligibility';
import type { WaitStatus } from '../../domain/waits';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/tokens';

export interface WaitRowContentProps {
  name: string;
  status: WaitStatus;
  waitMinutes: number | null;
  nextShowTime?: string;
  /** Undefined when the catalog lacks the attraction. */
  attraction?: HeightLimits & Pick<Attraction, 'kind' | 'category'>;
  party: readonly PartyMember[];
}

export function WaitRowContent(props: WaitRowContentProps): ReactNode {
  const { name, status, waitMinutes } = props;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="titleSmall" color={status === 'operating' ? 'textPrimary' : 'textSecondary'}>
          {name}
        </Text>
        <View style={styles.details}>
          <AttractionDetails {...props} />
        </View>
      </View>
      <WaitBadge status={status} waitMinutes={waitMinutes} />
    </View>
  );
}

function AttractionDetails({
  status,
  waitMinutes,
  nextShowTime,
  attraction,
  party,
}: WaitRowContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatParkTime } = useFormatters();
  const getHeightLabel = useHeightLabel();
  const limits = attraction ?? UNKNOWN_HEIGHT_LIMITS;

  if (status !== 'operating') {
    return <Caption text={t(`waits.status.${status}`)} />;
  }
  if (nextShowTime) {
    const time = formatParkTime(new Date(nextShowTime));
    return <IconCaption icon={Clock} label={t('waits.nextShow', { time })} />;
  }
  if (attraction && !isHeightRelevant(attraction)) {
    return <Caption text={t(`waits.categories.${attraction.category}`)} />;
  }
  return (
    <>
      <IconCaption icon={Ruler} label={getHeightLabel(limits.minHeightInches)} />
      <EligibilityCaption eligibility={getPartyEligibility(limits, party)} />
      {waitMinutes === null && <Caption text={t('waits.status.operating')} />}
    </>
  );
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 13 },
  texts: { flex: 1, gap: 5 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
});
