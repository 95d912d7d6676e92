import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ATTRACTION_ICONS } from '../../components/rides/attractionIcons';
import { spacing } from '../../theme/tokens';
import { TimelineRow } from './day/TimelineRow';
import { KIND_ICONS } from './useCatalogEntries';

const EXAMPLE_STOPS = [
  { title: 'Seven Dwarfs Mine Train', icon: KIND_ICONS.ride, time: '09:00', wait: 35, oldWait: 80 },
  {
    title: 'Peter Pan’s Flight',
    icon: ATTRACTION_ICONS.dark_ride,
    time: '09:50',
    wait: 35,
    oldWait: 65,
  },
  { title: 'Jungle Cruise', icon: ATTRACTION_ICONS.boat, time: '10:40', wait: 25, oldWait: 50 },
  {
    title: 'Columbia Harbour House',
    icon: KIND_ICONS.meal,
    time: '12:30',
    wait: null,
    oldWait: null,
  },
];

/** The example day that the locked Planner segment shows. */
export function PlannerExample(): ReactNode {
  return (
    <Card style={styles.card}>
      {EXAMPLE_STOPS.map(({ title, icon, time, wait, oldWait }, index) => (
        <TimelineRow
          key={title}
          item={{
            id: title,
            kind: wait ? 'ride' : 'meal',
            title,
            attractionId: null,
            time,
            isFixedTime: !wait,
            isDone: false,
          }}
          parkId="magic-kingdom"
          icon={icon}
          estimate={{ id: title, status: 'scheduled', time, waitMinutes: wait }}
          previousWaitMinutes={oldWait}
          isFirst={index === 0}
          isLast={index === EXAMPLE_STOPS.length - 1}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
