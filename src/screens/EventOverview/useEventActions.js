import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/Confirmation';
import { showToast } from '../../components/Toast';
import { useImmediateSave } from '../../components/useImmediateSave';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** The actions that change an event's status or delete it. The destructive ones ask for confirmation. */
export function useEventActions({ event, team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saveImmediately = useImmediateSave();
  const isOffline = useSyncStatus(status => status.isOffline);
  const context = team ? 'team' : 'personal';
  const target = { entity: 'event', entityId: event.id };

  const saveStatus = status =>
    saveImmediately([{ ...target, operation: 'update', fields: { status } }]);

  const confirmAction = (actionName, options) =>
    confirm({
      title: t(`event.${actionName}.title`, { name: event.name }),
      message: t(`event.${actionName}.message`, { context }),
      confirmLabel: t(`event.${actionName}.action`),
      cancelLabel: t('event.overview.keep'),
      ...options,
    });

  return {
    async publishEvent() {
      if (await saveStatus('published')) {
        showToast({ message: t(isOffline ? 'event.publish.queued' : 'event.publish.done') });
      }
    },
    async unpublishEvent() {
      if (await confirmAction('unpublish')) {
        await saveStatus('draft');
      }
    },
    async cancelEvent() {
      if (await confirmAction('cancel', { isDestructive: true })) {
        await saveStatus('cancelled');
      }
    },
    restoreEvent() {
      return saveStatus(team && !event.publishedAt ? 'draft' : 'published');
    },
    async deleteEvent() {
      if (await confirmAction('delete', { isDestructive: true })) {
        // Leaving first keeps the event's screens from reporting that it has gone.
        navigation.popToTop();
        await saveImmediately([{ ...target, operation: 'delete' }]);
      }
    },
  };
}
