import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function EmptyDay({ view, date, isOnlyMine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = view.event.id;

  if (isOnlyMine) {
    return (
      <EmptyState
        icon={CalendarClock}
        title={t('weekend.emptyDay.filteredTitle')}
        message={t('weekend.emptyDay.filteredMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarClock}
      title={t('weekend.emptyDay.title')}
      message={t(view.canEdit ? 'weekend.emptyDay.editorMessage' : 'weekend.emptyDay.crewMessage')}
    >
      {view.canEdit && (
        <>
          <Button
            label={t('timetable.paste.title')}
            onPress={() => navigation.navigate('PasteTimetable', { eventId })}
          />
          <Button
            variant="secondary"
            label={t('weekend.emptyDay.addSession')}
            onPress={() => navigation.navigate('ItemEditor', { eventId, entity: 'session', date })}
          />
        </>
      )}
    </EmptyState>
  );
}
