import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import { SeasonSkeleton } from './SeasonSkeleton';

/** Stands in for the event rows. It says "No events yet" only once a sync has shown that. */
export function SeasonEmptyState({ hasEvents, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const { isFirstSyncPending, isOffline, isSyncing } = useSyncStatus();
  const addEventProps = {
    label: t('season.addPersonalEvent'),
    onPress: () => navigation.navigate('EventEditor', {}),
  };

  if (isFirstSyncPending && !isOffline) {
    return <SeasonSkeleton />;
  }
  if (isFirstSyncPending) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('season.notLoaded.title')}
        message={t('season.notLoaded.message')}
      >
        <Button label={t('common.tryAgain')} isLoading={isSyncing} onPress={() => syncNow()} />
        <Button variant="secondary" {...addEventProps} />
      </EmptyState>
    );
  }
  const stateName = hasEvents ? 'nothingUpcoming' : 'empty';
  return (
    <View style={!isCompact && styles.fullSize}>
      <EmptyState
        icon={isCompact ? Flag : undefined}
        title={t(`season.${stateName}.title`)}
        message={t(`season.${stateName}.message`)}
      >
        <Button {...addEventProps} />
        <Button
          variant="secondary"
          label={t('teams.join.title')}
          onPress={() => navigation.navigate('JoinTeam')}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  fullSize: { paddingTop: spacing.xxl },
});
