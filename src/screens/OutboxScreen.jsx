import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { List } from '../components/List';
import { Screen, useListContentStyle } from '../components/Screen';
import { BackHeader } from '../components/ScreenHeader';
import { SectionHeading } from '../components/SectionHeading';
import { SyncBanner } from '../components/SyncBanner';
import { SyncRefreshControl } from '../components/SyncRefreshControl';
import { useOutbox } from '../hooks/useOutbox';
import { spacing } from '../theme';
import { OutboxCard } from './Outbox/OutboxCard';

/** The changes that were not saved, then those that wait, each group after a heading row. */
function buildRows(entries) {
  const createSection = (headingKey, sectionEntries) =>
    sectionEntries.length > 0 ? [{ id: headingKey, headingKey }, ...sectionEntries] : [];
  const isWaiting = entry => entry.status === 'waiting';
  return [
    ...createSection(
      'sync.failedHeading',
      entries.filter(entry => !isWaiting(entry)),
    ),
    ...createSection('sync.waitingHeading', entries.filter(isWaiting)),
  ];
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();
  const { data: entries } = useOutbox();
  const header = <BackHeader title={t('sync.title')} />;

  if (entries?.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CloudCheck}
          title={t('sync.empty.title')}
          message={t('sync.empty.message')}
        />
      </Screen>
    );
  }

  const renderRow = ({ item }) =>
    item.headingKey ? (
      <SectionHeading title={t(item.headingKey)} style={styles.heading} />
    ) : (
      <OutboxCard entry={item} />
    );

  return (
    <Screen header={header} isScrollable={false}>
      <List
        data={buildRows(entries ?? [])}
        renderItem={renderRow}
        keyExtractor={row => row.id}
        getItemType={row => (row.headingKey ? 'heading' : 'entry')}
        ListHeaderComponent={SyncBanner}
        contentContainerStyle={listContentStyle}
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
});
