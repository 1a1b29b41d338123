import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useSyncNotices } from '../hooks/useSyncNotices';
import { getEntryReason, getEntryTitle } from '../i18n/outboxText';

/** Shows one toast for each sync that reverted changes, on whichever screen is open. */
export function RejectionToasts() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useSyncNotices(({ entries }) =>
    showToast({
      isError: true,
      message: t('sync.toast', {
        count: entries.length,
        title: getEntryTitle(entries[0]),
        reason: getEntryReason(entries[0]),
      }),
      action: { label: t('sync.review'), onPress: () => navigation.navigate('Outbox') },
    }),
  );

  return null;
}
