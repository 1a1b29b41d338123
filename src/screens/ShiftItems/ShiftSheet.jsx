import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { showErrorToast } from '../../components/showErrorToast';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useImmediateSave } from '../../components/useImmediateSave';
import { formatDate, formatDuration } from '../../domain/dateFormat.js';
import { listDefaultShiftIds, shiftItemTimes } from '../../domain/shiftItemTimes.js';
import { toggleIds } from '../../domain/toggleIds.js';
import { useAction } from '../../hooks/useAction';
import { useDisplayZone } from '../../hooks/useDisplayZone';
import { useFilterExistingRows } from '../../hooks/useFilterExistingRows';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../i18n/messages';
import { getItemTitle } from '../../i18n/rowTitles';
import { MinuteStepper } from './MinuteStepper';
import { ShiftRow } from './ShiftRow';

const DEFAULT_MINUTES = 15;

export function ShiftSheet({ event, sameDayItems, laterItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const saveImmediately = useImmediateSave();
  const filterExistingRows = useFilterExistingRows();
  const { haptics } = useServices();
  const { timeZone, isHomeTime } = useDisplayZone(event.venueTz);
  const [minuteCount, setMinuteCount] = useState(DEFAULT_MINUTES);
  const [checkedIds, setCheckedIds] = useState(() => listDefaultShiftIds(sameDayItems));
  const [shownDayCount, setShownDayCount] = useState(0);

  const [firstItem] = sameDayItems;
  const laterDates = [...new Set(laterItems.map(item => item.startDate))];
  const movedItems = [...sameDayItems, ...laterItems].filter(item => checkedIds.includes(item.id));
  const isSeenByCrew = Boolean(event.teamId) && event.status === 'published';

  const undoMove = async undoChanges => {
    const changes = await filterExistingRows(undoChanges);
    if (changes.length === 0) {
      showToast({ isError: true, message: t('timetable.shift.nothingToUndo') });
    } else if (await saveImmediately(changes)) {
      showToast({ message: t('timetable.shift.undone') });
    }
  };

  const move = useAction(async () => {
    const { changes, undoChanges } = shiftItemTimes(movedItems, minuteCount);
    await saveChanges(changes);
    haptics.notifySuccess();
    navigation.goBack();
    showToast({
      message: t(minuteCount > 0 ? 'timetable.shift.movedLater' : 'timetable.shift.movedEarlier', {
        count: changes.length,
        duration: formatDuration(Math.abs(minuteCount)),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => undoMove(undoChanges).catch(showErrorToast),
      },
    });
  });

  const renderRow = item => (
    <ShiftRow
      key={item.id}
      item={item}
      timeZone={timeZone}
      minuteCount={minuteCount}
      isChecked={checkedIds.includes(item.id)}
      onPress={() => setCheckedIds(toggleIds(checkedIds, [item.id]))}
    />
  );

  const footer = (
    <>
      {move.error && <Notice role="alert" tone="danger" message={getErrorMessage(move.error)} />}
      <Button
        label={t('timetable.shift.move', { count: movedItems.length })}
        isDisabled={movedItems.length === 0 || minuteCount === 0}
        isLoading={move.isPending}
        onPress={() => move.mutate()}
      />
    </>
  );

  return (
    <Sheet
      eyebrow={t('timetable.shift.eyebrow', {
        day: formatDate(firstItem.startDate, 'weekdayDayMonth'),
        title: getItemTitle(firstItem),
      })}
      title={t('timetable.shift.title')}
      footer={footer}
      onClose={() => navigation.goBack()}
    >
      <MinuteStepper minuteCount={minuteCount} onChange={setMinuteCount} />
      <ListGroup label={t('timetable.shift.whatMoves', { context: isHomeTime ? 'home' : 'track' })}>
        {sameDayItems.map(renderRow)}
      </ListGroup>
      {laterDates.slice(0, shownDayCount).map(date => (
        <ListGroup key={date} label={formatDate(date, 'weekdayDayMonth')}>
          {laterItems.filter(item => item.startDate === date).map(renderRow)}
        </ListGroup>
      ))}
      {isSeenByCrew && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t('timetable.shift.crewHint')}
        </Text>
      )}
      {shownDayCount < laterDates.length && (
        <Button
          variant="link"
          label={t('timetable.shift.showDay', {
            day: formatDate(laterDates[shownDayCount], 'weekdayDayMonth'),
          })}
          onPress={() => setShownDayCount(shownDayCount + 1)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
