import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { formatOffset } from '../../domain/time.js';
import { searchTimeZones } from '../../domain/timeZoneSearch.js';
import { useEvents } from '../../hooks/useEvents';
import { useProfile } from '../../hooks/useProfile';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchableList } from '../SearchableList';
import { ModalSheet } from '../Sheet';

/** A searchable sheet of zones, each with its offset at `instant`. The user's own zones lead. */
export function TimeZonePicker({ title, value, instant, onSelect, onClose }) {
  const { t } = useTranslation();
  const { data: events = [] } = useEvents();
  const { data: profile } = useProfile();
  const familiarZones = [
    ...new Set([value, profile?.homeTz, ...events.map(event => event.venueTz)]),
  ];

  const renderZone = ({ item: zone }) => (
    <ListRow
      isAction
      title={`${zone.city}, ${zone.country}`}
      subtitle={zone.otherCities.join(', ')}
      value={formatOffset(instant, zone.timeZone)}
      trailing={zone.timeZone === value && <Icon source={Check} color="accent" />}
      onPress={() => onSelect(zone.timeZone)}
    />
  );

  return (
    <ModalSheet title={title} isScrollable={false} onClose={onClose}>
      <SearchableList
        autoFocus
        searchLabel={t('common.timeZone.search')}
        noResultsMessage={t('common.timeZone.noResults')}
        searchItems={query => searchTimeZones(query, familiarZones)}
        keyExtractor={zone => zone.timeZone}
        renderItem={renderZone}
      />
    </ModalSheet>
  );
}
