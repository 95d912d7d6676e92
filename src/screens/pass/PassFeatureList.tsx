import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListItem } from '../../components/ListItem';
import type { EntitlementState } from '../../domain/entitlement';

const FEATURES = [
  { segment: 'assistant', icon: MessageCircle },
  { segment: 'waits', icon: Timer },
  { segment: 'planner', icon: Route },
] as const;

export interface PassFeatureListProps {
  state: EntitlementState;
}

/** What the pass unlocks. With an active pass, each row opens its feature. */
export function PassFeatureList({ state }: PassFeatureListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = state === 'active';

  function openSegment(segment: (typeof FEATURES)[number]['segment']): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Parks', params: { screen: 'ParksHome', params: { segment }, pop: true } },
      { pop: true },
    );
  }

  return (
    <ListCard>
      {FEATURES.map(({ segment, icon }) => (
        <ListItem
          key={segment}
          title={t(`pass.features.${segment}.title`)}
          subtitle={t(`pass.features.${segment}.description`)}
          leading={<IconTile icon={icon} />}
          trailing={state === 'expired' && <Icon icon={Lock} color="textSecondary" size={18} />}
          hasChevron={isActive}
          style={styles.row}
          onPress={isActive ? () => openSegment(segment) : undefined}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
