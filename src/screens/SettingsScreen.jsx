import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../components/Avatar';
import { QueuedBadge } from '../components/Badge';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { TitleHeader } from '../components/ScreenHeader';
import { SyncBanner } from '../components/SyncBanner';
import { Text } from '../components/Text';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useServices } from '../hooks/useServices';
import { spacing } from '../theme';
import { AccountSettings } from './Settings/AccountSettings';
import { DataSettings } from './Settings/DataSettings';
import { SyncSettings } from './Settings/SyncSettings';
import { TimeSettings } from './Settings/TimeSettings';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const user = useCurrentUser();

  return (
    <Screen header={<TitleHeader title={t('settings.title')} />}>
      <SyncBanner />
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} size={48} />}
          title={user.displayName}
          subtitle={user.email}
          badge={user.isQueued && <QueuedBadge />}
          onPress={() => navigation.navigate('ProfileEditor')}
          style={styles.profile}
        />
      </ListGroup>
      <TimeSettings user={user} />
      <SyncSettings />
      <DataSettings />
      <AccountSettings />
      <Text variant="caption" color="textMuted" style={styles.version}>
        {t('settings.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { paddingVertical: spacing.md },
  version: { textAlign: 'center' },
});
