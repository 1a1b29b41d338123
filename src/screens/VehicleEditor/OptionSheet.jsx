import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../components/ListRow';
import { SearchableList } from '../../components/SearchableList';
import { ModalSheet } from '../../components/Sheet';
import { MIN_SEARCHABLE_COUNT } from '../../domain/members.js';
import { normalizeSearchText } from '../../domain/text.js';

/**
 * A full-height, searchable sheet of `options`, each the keyed props of a `CheckRow`.
 *
 * @param {{ options: { key: string, title: string, subtitle?: string }[] }} props
 */
export function OptionSheet({ options, shortcuts, ...sheetProps }) {
  const { t } = useTranslation();

  const searchOptions = query => {
    const searchText = normalizeSearchText(query);
    return options.filter(({ title, subtitle = '' }) =>
      normalizeSearchText(`${title} ${subtitle}`).includes(searchText),
    );
  };

  return (
    <ModalSheet isScrollable={false} {...sheetProps}>
      <SearchableList
        isSearchShown={options.length >= MIN_SEARCHABLE_COUNT}
        searchLabel={t('workspace.vehicle.search')}
        noResultsMessage={t('workspace.vehicle.noResults')}
        searchItems={searchOptions}
        shortcuts={shortcuts}
        keyExtractor={option => option.key}
        renderItem={({ item: { key, ...rowProps } }) => <CheckRow {...rowProps} />}
      />
    </ModalSheet>
  );
}
