import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '../../components/ListRow';
import { useListContentStyle } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { ModalSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { MIN_SEARCHABLE_COUNT } from '../../domain/members.js';
import { normalizeSearchText } from '../../domain/text.js';
import { spacing } from '../../theme';

/**
 * A full-height, searchable sheet of `options`, each the keyed props of a `CheckRow`.
 *
 * @param {{ options: { key: string, title: string, subtitle?: string }[] }} props
 */
export function OptionSheet({ options, shortcuts, ...sheetProps }) {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query);
  const matchingOptions = options.filter(({ title, subtitle = '' }) =>
    normalizeSearchText(`${title} ${subtitle}`).includes(searchText),
  );

  return (
    <ModalSheet isScrollable={false} {...sheetProps}>
      <View style={styles.controls}>
        {options.length >= MIN_SEARCHABLE_COUNT && (
          <SearchInput
            label={t('workspace.vehicle.search')}
            value={query}
            onChangeText={setQuery}
          />
        )}
        {shortcuts}
      </View>
      <FlashList
        key={query}
        data={matchingOptions}
        keyExtractor={option => option.key}
        renderItem={({ item: { key, ...rowProps } }) => <CheckRow {...rowProps} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyle}
        ListEmptyComponent={
          <Text color="textMuted" style={styles.noResults}>
            {t('workspace.vehicle.noResults')}
          </Text>
        }
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.edge, paddingBottom: spacing.xs },
  noResults: { paddingVertical: spacing.xl, textAlign: 'center' },
});
