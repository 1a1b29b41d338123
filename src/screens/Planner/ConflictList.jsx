import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatDate, formatDateRange } from '../../domain/dateFormat.js';

const INITIAL_COUNT = 2;
const PAGE_SIZE = 10;

/** The month's conflicts. Each opens the entry that the user is most likely able to change. */
export function ConflictList({ conflicts }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_COUNT);
  const hiddenCount = conflicts.length - shownCount;

  return (
    <>
      {conflicts.slice(0, shownCount).map(conflict => (
        <ConflictNotice key={conflict.id} conflict={conflict} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="dangerLink"
          label={t('planner.overlap.showMore', { count: hiddenCount })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function ConflictNotice({ conflict }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startDate, endDate, event, block, otherEvent } = conflict;
  const dates =
    startDate === endDate ? formatDate(startDate, 'weekdayDayMonth') : formatDateRange(conflict);
  const names = block
    ? {
        first: t(`common.blockType.${block.type}`),
        second: [event.name, event.venueName].filter(Boolean).join(', '),
      }
    : { first: event.name, second: otherEvent.name };

  const openEntry = () =>
    block
      ? navigation.navigate('BlockEditor', { blockId: block.id })
      : navigation.navigate('EventDetail', { eventId: (event.canEdit ? event : otherEvent).id });

  return (
    <Notice
      tone="danger"
      title={t('planner.overlap.title', { dates })}
      message={t('planner.overlap.message', names)}
      onPress={openEntry}
    />
  );
}
