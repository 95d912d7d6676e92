import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListItem } from '../../../components/ListItem';
import { useHeightLabel } from '../../../components/rides/useHeightLabel';
import { useToast } from '../../../components/toast/useToast';
import { useServices } from '../../../context/SessionContext';
import type { PlanItem, TripDay } from '../../../domain/trip';
import { createPlanItem, MAX_ITEM_COUNT, saveItem } from '../../../domain/trip';
import { joinCaption } from '../../../i18n/joinCaption';
import { spacing } from '../../../theme/tokens';
import type { CatalogEntry } from '../useCatalogEntries';
import { useUpdateDay } from './useUpdateDay';

export interface CatalogRowProps {
  day: TripDay;
  entry: CatalogEntry;
  /** Opens the editor on a new item, to give it a time or to add the entry a second time. */
  onCustomize: (item: PlanItem) => void;
}

/** An attraction or restaurant, with a button that adds it to `day` at once. */
export function CatalogRow({ day, entry, onCustomize }: CatalogRowProps): ReactNode {
  const { t } = useTranslation();
  const { createId, device } = useServices();
  const getHeightLabel = useHeightLabel();
  const showToast = useToast();
  const updateDay = useUpdateDay(day.id);
  const hasEntry = ({ items }: TripDay): boolean =>
    items.some(item => item.attractionId === entry.id);
  const isAdded = hasEntry(day);
  const createItem = (): PlanItem =>
    createPlanItem({ id: createId(), kind: entry.kind, title: entry.name, attractionId: entry.id });

  function addItem(): void {
    if (day.items.length >= MAX_ITEM_COUNT) {
      showToast({ message: t('planner.limits.stops', { limit: MAX_ITEM_COUNT }), isError: true });
      return;
    }
    device.playHaptic('selection');
    updateDay(current => (hasEntry(current) ? current : saveItem(current, createItem())));
  }

  return (
    <View style={styles.row}>
      <ListItem
        leading={<IconTile icon={entry.icon} tone={day.parkId} />}
        title={entry.name}
        caption={joinCaption(
          t(`planner.kinds.${entry.kind}`),
          entry.kind === 'ride' ? getHeightLabel(entry.minHeightInches) : entry.land,
          entry.warning,
        )}
        style={styles.item}
        onPress={() => onCustomize(createItem())}
      />
      <IconButton
        icon={isAdded ? Check : Plus}
        variant={isAdded ? 'primary' : 'subtle'}
        label={t(isAdded ? 'planner.addStop.added' : 'planner.addStop.add', { name: entry.name })}
        aria-disabled={isAdded}
        onPress={isAdded ? undefined : addItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  item: { flex: 1 },
});
