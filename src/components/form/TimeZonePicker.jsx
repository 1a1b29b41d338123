import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatOffset } from '../../domain/time.js';
import { searchTimeZones } from '../../domain/timeZoneSearch.js';
import { useEvents } from '../../hooks/useEvents';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { useListContentStyle } from '../Screen';
import { SearchInput } from '../SearchInput';
import { ModalSheet } from '../Sheet';
import { Text } from '../Text';

/** A searchable sheet of zones, each with its offset at `instant`. The user's own zones lead. */
export function TimeZonePicker({ title, value, instant, onSelect, onClose }) {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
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
      <View style={styles.search}>
        <SearchInput
          autoFocus
          label={t('common.timeZone.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        key={query}
        data={searchTimeZones(query, familiarZones)}
        keyExtractor={zone => zone.timeZone}
        renderItem={renderZone}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyle}
        ListEmptyComponent={
          <Text color="textMuted" style={styles.noResults}>
            {t('common.timeZone.noResults')}
          </Text>
        }
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.edge, paddingBottom: spacing.sm },
  noResults: { paddingVertical: spacing.xl, textAlign: 'center' },
});
