import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import type { ItemKind } from '../../../domain/trip';
import { ITEM_KINDS } from '../../../domain/trip';
import { KIND_ICONS } from '../useCatalogEntries';

export interface KindChipsProps {
  selectedKind: ItemKind | null;
  onSelect: (kind: ItemKind) => void;
}

export function KindChips({ selectedKind, onSelect }: KindChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {ITEM_KINDS.map(kind => (
        <Chip
          key={kind}
          icon={kind === 'other' ? undefined : KIND_ICONS[kind]}
          label={t(`planner.kinds.${kind}`)}
          isSelected={kind === selectedKind}
          style={styles.chip}
          onPress={() => onSelect(kind)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: 80 },
});
