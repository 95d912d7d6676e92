import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconCaption } from '../../components/rides/IconCaption';
import { useHeightLabel } from '../../components/rides/useHeightLabel';
import { Text } from '../../components/Text';
import type { Attraction } from '../../domain/attractions';
import { convertHeight } from '../../domain/height';
import { ADULT_AGE } from '../../domain/party';
import type { Eligibility, PartyMember } from '../../domain/rideEligibility';
import {
  getEligibility,
  isHeightRelevant,
  UNKNOWN_HEIGHT_LIMITS,
} from '../../domain/rideEligibility';
import { useParty } from '../../hooks/useParty';
import { useSetting } from '../../hooks/useSettings';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, spacing } from '../../theme/tokens';

const MEMBER_MARKS = {
  eligible: { icon: CircleCheck, tone: 'success' },
  tooShort: { icon: CircleX, tone: 'warning' },
  unknown: { icon: ScanLine, tone: 'neutral' },
} as const;

export interface WhoCanRideProps {
  /** Undefined when the catalog lacks the attraction. */
  attraction?: Attraction;
  onEditParty: () => void;
}

/** A ride's height rules and cautions, and how each member of the party compares. */
export function WhoCanRide({ attraction, onEditParty }: WhoCanRideProps): ReactNode {
  const { t } = useTranslation();
  const getHeightLabel = useHeightLabel('both');
  const limits = attraction ?? UNKNOWN_HEIGHT_LIMITS;
  const members = useParty().map(member => ({ ...member, status: getEligibility(limits, member) }));
  const isHeightMissing =
    Boolean(limits.minHeightInches) &&
    members.some(
      ({ status, heightCm, age }) => status === 'unknown' && !heightCm && age < ADULT_AGE,
    );
  const rules = [
    { name: 'companion', inches: attraction?.companionBelowInches },
    { name: 'intenseVersion', inches: attraction?.intenseVersionMinHeightInches },
    { name: 'maxHeight', inches: attraction?.maxHeightInches },
  ] as const;
  const notes = [
    ...rules.map(
      ({ name, inches }) => inches && t(`waits.ride.${name}`, { height: getHeightLabel(inches) }),
    ),
    attraction?.cautions.map(caution => t(`waits.cautions.${caution}`)).join(' · '),
  ];
  const noteLines = notes.map(note =>
    note ? <IconCaption key={note} icon={Info} label={note} /> : null,
  );

  if (attraction && !isHeightRelevant(attraction)) {
    return noteLines;
  }
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium">
          {t('waits.ride.whoCanRide')}
        </Text>
        <Badge icon={Ruler} label={getHeightLabel(limits.minHeightInches)} />
      </View>
      {members.length > 0 && (
        <View style={styles.members}>
          {members.map((member, index) => (
            <MemberTile key={index} {...member} />
          ))}
        </View>
      )}
      {noteLines}
      {(members.length === 0 || isHeightMissing) && (
        <Button
          isSmall
          variant="tonal"
          icon={Users}
          label={t(isHeightMissing ? 'waits.ride.addHeights' : 'waits.ride.addParty')}
          onPress={onEditParty}
        />
      )}
    </>
  );
}

function MemberTile({ age, heightCm, status }: PartyMember & { status: Eligibility }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const unit = useSetting('heightUnit');
  const { icon, tone } = MEMBER_MARKS[status];
  const ageLabel = t('waits.ride.age', { count: age });
  const statusLabel = t(`waits.ride.member.${status}`);

  function getCaption(): string {
    if (heightCm !== null) {
      const height = formatNumber(convertHeight(heightCm, unit));
      return t(`waits.height.${unit}`, { cm: height, inches: height });
    }
    return age >= ADULT_AGE ? t('waits.ride.adult') : statusLabel;
  }

  return (
    <Card
      accessible
      role="img"
      aria-label={`${ageLabel}: ${statusLabel}`}
      tone={tone}
      style={styles.member}>
      <Icon icon={icon} tone={tone} />
      <Text isCentered variant="titleDense" tone={tone}>
        {ageLabel}
      </Text>
      <Text isCentered variant="caption" tone={tone}>
        {getCaption()}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  members: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  member: {
    minWidth: 64,
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
});
