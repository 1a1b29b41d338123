import { useTranslation } from 'react-i18next';
import { useEventDetail } from '../hooks/useEventDetail';
import { MissingScreen, MissingSheet } from './MissingContent';

/**
 * Calls `children` with the detail of an event that the user may edit. When the event is gone or
 * the permission is lost, it explains that instead, in a sheet if `isSheet`.
 */
export function EditableEvent({ eventId, isSheet, children }) {
  const { t } = useTranslation();
  const { data: eventDetail } = useEventDetail(eventId);

  if (eventDetail === undefined) {
    return null;
  }
  if (eventDetail?.canEdit) {
    return children(eventDetail);
  }
  if (isSheet) {
    return <MissingSheet />;
  }
  return eventDetail ? (
    <MissingScreen title={t('event.readOnly.title')} message={t('event.readOnly.message')} />
  ) : (
    <MissingScreen />
  );
}
