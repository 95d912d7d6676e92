import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { IconTile } from '../../../components/IconTile';
import { ListItem } from '../../../components/ListItem';
import { Sheet } from '../../../components/sheet/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../context/SessionContext';
import { searchItems } from '../../../domain/textSearch';
import type { ItemKind, PlanItem, TripDay } from '../../../domain/trip';
import { createPlanItem } from '../../../domain/trip';
import { spacing } from '../../../theme/tokens';
import { useCatalogEntries } from '../useCatalogEntries';
import { usePlannerFormatters } from '../usePlannerFormatters';
import { CatalogRow } from './CatalogRow';
import { KindChips } from './KindChips';

export interface AddStopSheetProps {
  day: TripDay;
  isOpen: boolean;
  /** Opens the editor on a new item. */
  onCustomize: (item: PlanItem) => void;
  onClose: () => void;
}

/** Browses or searches the park's catalog. It stays open, so that several stops can be added. */
export function AddStopSheet({ day, isOpen, onCustomize, onClose }: AddStopSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayCaption } = usePlannerFormatters();
  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      onClose={onClose}
      title={t('planner.addStop.title')}
      caption={formatDayCaption(day)}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <CatalogBrowser day={day} onCustomize={onCustomize} />
    </Sheet>
  );
}

function CatalogBrowser({
  day,
  onCustomize,
}: Pick<AddStopSheetProps, 'day' | 'onCustomize'>): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { entries, isLoading } = useCatalogEntries(day.parkId);
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<ItemKind>('ride');
  const title = query.trim();
  const matches = title
    ? searchItems(entries, title, entry => [entry.name, ...entry.aliases])
    : entries.filter(entry => entry.kind === kind);

  const ownStopRow = (
    <>
      <ListItem
        hasChevron
        leading={<IconTile icon={PencilLine} />}
        title={title ? t('planner.addStop.addTyped', { name: title }) : t('planner.addStop.addOwn')}
        onPress={() =>
          onCustomize(
            createPlanItem({
              id: createId(),
              kind: title ? 'other' : kind,
              title,
              attractionId: null,
            }),
          )
        }
      />
      <Divider />
    </>
  );
  const emptyContent = isLoading ? (
    <ActivityIndicator aria-label={t('common.loading')} />
  ) : (
    <Text isCentered variant="bodySmall" color="textSecondary">
      {t(entries.length > 0 ? 'planner.addStop.noMatches' : 'planner.addStop.catalogUnavailable')}
    </Text>
  );

  return (
    <>
      <TextField
        isLabelHidden
        isPill
        icon={Search}
        label={t('planner.addStop.search')}
        placeholder={t('planner.addStop.search')}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setQuery}
      />
      {!title && <KindChips selectedKind={kind} onSelect={setKind} />}
      <FlatList
        data={matches}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={ownStopRow}
        ListEmptyComponent={<View style={styles.empty}>{emptyContent}</View>}
        renderItem={({ item }) => <CatalogRow day={day} entry={item} onCustomize={onCustomize} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.xl },
});
