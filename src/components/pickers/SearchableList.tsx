import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { searchItems } from '../../domain/textSearch';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/tokens';
import { Divider } from '../Divider';
import { ListItem } from '../ListItem';
import { RadioMark } from '../SelectionMarks';
import { Text } from '../Text';
import { TextField } from '../TextField';

export interface SearchableOption {
  code: string;
  name: string;
  caption: string;
  aliases: readonly string[];
  leading: ReactNode;
}

export interface SearchableListProps {
  searchLabel: string;
  options: readonly SearchableOption[];
  selectedCode: string | null;
  onSelect: (code: string) => void;
}

/** A search field over options in alphabetical order, with the selected option first. */
export function SearchableList({
  searchLabel,
  options,
  selectedCode,
  onSelect,
}: SearchableListProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const [query, setQuery] = useState('');

  const sortedOptions = useMemo(() => {
    const collator = new Intl.Collator(locale);
    return [
      ...options.filter(({ code }) => code === selectedCode),
      ...options
        .filter(({ code }) => code !== selectedCode)
        .sort((first, second) => collator.compare(first.name, second.name)),
    ];
  }, [locale, options, selectedCode]);
  const matches = searchItems(sortedOptions, query, ({ name, code, aliases }) => [
    name,
    code,
    ...aliases,
  ]);

  return (
    <>
      <TextField
        isLabelHidden
        isPill
        autoCorrect={false}
        icon={Search}
        label={searchLabel}
        placeholder={searchLabel}
        returnKeyType="search"
        onChangeText={setQuery}
      />
      <FlatList
        data={matches}
        initialNumToRender={12}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ code }) => code}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text isCentered color="textSecondary" style={styles.empty}>
            {t('common.pickers.noMatches', { query })}
          </Text>
        }
        renderItem={({ item }) => (
          <ListItem
            role="radio"
            aria-checked={item.code === selectedCode}
            title={item.name}
            caption={item.caption}
            leading={item.leading}
            trailing={item.code === selectedCode && <RadioMark isChecked />}
            onPress={() => onSelect(item.code)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.xl },
});
