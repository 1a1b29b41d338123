import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { List } from './List';
import { useListContentStyle } from './Screen';
import { SearchInput } from './SearchInput';
import { Text } from './Text';

/**
 * A search field and `shortcuts` over a list, which fill a sheet. Other props go to the list.
 *
 * @param {object} props
 * @param {(query: string) => object[]} props.searchItems Returns the list's data.
 * @param {boolean} [props.isSearchShown] The field also stays while it holds a query.
 */
export function SearchableList({
  searchItems,
  searchLabel,
  noResultsMessage,
  isSearchShown = true,
  autoFocus,
  shortcuts,
  ...listProps
}) {
  const listContentStyle = useListContentStyle();
  const [query, setQuery] = useState('');

  return (
    <>
      <View style={styles.controls}>
        {(isSearchShown || query !== '') && (
          <SearchInput
            autoFocus={autoFocus}
            label={searchLabel}
            value={query}
            onChangeText={setQuery}
          />
        )}
        {shortcuts}
      </View>
      <List
        key={query}
        data={searchItems(query)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyle}
        ListEmptyComponent={
          <Text color="textMuted" style={styles.noResults}>
            {noResultsMessage}
          </Text>
        }
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.edge, paddingBottom: spacing.xs },
  noResults: { paddingVertical: spacing.xl, textAlign: 'center' },
});
