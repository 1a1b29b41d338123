import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SwitchField } from '../../components/form/SwitchField';
import { getEventMove } from '../../domain/forms/eventForm.js';
import { formatTime, getZoneCity } from '../../domain/time.js';
import { useColors } from '../../theme';

function listTimedRows({ sessions, scheduleItems, meals }) {
  return [...sessions, ...scheduleItems, ...meals];
}

function QuestionCard(switchProps) {
  const colors = useColors();
  return (
    <Card style={{ backgroundColor: colors.accentSurface }}>
      <SwitchField {...switchProps} />
    </Card>
  );
}

/** Offers to move the event's rows along with its dates. */
export function MoveItemsQuestion({ eventDetail, initialValues }) {
  const { t } = useTranslation();
  const values = useWatch();
  const { dayCount } = getEventMove(values, { initialValues, event: eventDetail.event });
  const rowCount = listTimedRows(eventDetail).length + eventDetail.hotels.length;

  if (dayCount === 0 || rowCount === 0) {
    return null;
  }
  return (
    <QuestionCard
      name="shouldMoveItems"
      label={t(dayCount > 0 ? 'event.editor.moveLater' : 'event.editor.moveEarlier', {
        count: Math.abs(dayCount),
      })}
      hint={t(values.shouldMoveItems ? 'event.editor.moveOn' : 'event.editor.moveOff')}
    />
  );
}

/** Asks what a new zone does to the times already entered, with the first of them as an example. */
export function KeepWallTimesQuestion({ eventDetail, initialValues }) {
  const { t } = useTranslation();
  const values = useWatch();
  const { event } = eventDetail;
  const { timeZone } = getEventMove(values, { initialValues, event });
  const [exampleRow] = listTimedRows(eventDetail);

  if (timeZone === event.venueTz || !exampleRow) {
    return null;
  }
  return (
    <QuestionCard
      name="shouldKeepWallTimes"
      label={t('event.editor.keepTimes')}
      hint={t(
        values.shouldKeepWallTimes ? 'event.editor.keepTimesOn' : 'event.editor.keepTimesOff',
        {
          time: formatTime(exampleRow.startsAt, event.venueTz),
          convertedTime: formatTime(exampleRow.startsAt, timeZone),
          city: getZoneCity(timeZone),
        },
      )}
    />
  );
}
