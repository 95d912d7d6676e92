import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ParkEmblem } from '../../../components/artwork/ParkEmblem';
import { Card } from '../../../components/Card';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import type { PlanItem, TripDay } from '../../../domain/trip';
import { useParkName } from '../../../i18n/useParkName';
import { spacing } from '../../../theme/tokens';
import { useCatalogEntries } from '../useCatalogEntries';
import { CatalogRow } from './CatalogRow';

const POPULAR_COUNT = 5;

export interface EmptyDayProps {
  day: TripDay;
  onCustomize: (item: PlanItem) => void;
}

/** A day without stops, which offers the park's most popular attractions. */
export function EmptyDay({ day, onCustomize }: EmptyDayProps): ReactNode {
  const { t } = useTranslation();
  const getParkName = useParkName();
  const { entries } = useCatalogEntries(day.parkId);
  return (
    <>
      <Card tone={day.parkId} style={styles.hero}>
        <ParkEmblem parkId={day.parkId} size={112} />
        <Text isCentered role="heading" variant="titleLarge" style={styles.title}>
          {t('planner.emptyDay.title', { park: getParkName(day.parkId) })}
        </Text>
        <Text isCentered tone={day.parkId}>
          {t('planner.emptyDay.message')}
        </Text>
      </Card>
      {entries.length > 0 && (
        <>
          <Text role="heading" variant="titleMedium" style={styles.heading}>
            {t('planner.emptyDay.popular')}
          </Text>
          <ListCard>
            {entries.slice(0, POPULAR_COUNT).map(entry => (
              <CatalogRow key={entry.id} day={day} entry={entry} onCustomize={onCustomize} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 6, paddingVertical: spacing.xl },
  title: { marginTop: 10 },
  heading: { marginTop: 6, paddingHorizontal: spacing.xs },
});
