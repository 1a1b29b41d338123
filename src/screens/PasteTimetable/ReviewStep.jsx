import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { getZoneCity } from '../../domain/time.js';
import { createReviewChanges, filterReviewRows, isRowSaved } from '../../domain/timetableReview.js';
import { getErrorMessage } from '../../i18n/messages';
import { ReviewList } from './ReviewList';
import { RowEditor } from './RowEditor';

/** `save` is the action that stores the changes. Rows that the filter hides are not saved. */
export function ReviewStep({ eventDetail, review, save, onEditText }) {
  const { t } = useTranslation();
  const [editTarget, setEditTarget] = useState(null);
  const shownRows = filterReviewRows(review.rows, review.query);
  const savedRows = shownRows.filter(isRowSaved);
  const changeCount = savedRows.length + review.removedIds.length;
  const isAllNew = savedRows.filter(row => !row.stored).length === changeCount;

  const handleEditDone = fields => {
    review.saveRow(editTarget, fields);
    setEditTarget(null);
  };

  const header = (
    <BackHeader
      eyebrow={t('timetable.review.eyebrow', { city: getZoneCity(eventDetail.event.venueTz) })}
      title={t('timetable.review.title')}
    >
      <Button
        isCompact
        variant="secondary"
        label={t('timetable.review.editText')}
        onPress={onEditText}
      />
    </BackHeader>
  );
  const footer = (
    <>
      {save.error && <Notice role="alert" tone="danger" message={getErrorMessage(save.error)} />}
      <Button
        label={t(isAllNew ? 'timetable.review.saveSessions' : 'timetable.review.saveChanges', {
          count: changeCount,
        })}
        isDisabled={changeCount === 0}
        isLoading={save.isPending}
        onPress={() => save.mutate(createReviewChanges(savedRows, review.removedIds, eventDetail))}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <ReviewList
        eventDetail={eventDetail}
        review={review}
        shownRows={shownRows}
        onEdit={setEditTarget}
      />
      {editTarget && (
        <RowEditor
          {...editTarget}
          eventDetail={eventDetail}
          rows={review.rows}
          onDone={handleEditDone}
          onClose={() => setEditTarget(null)}
        />
      )}
    </Screen>
  );
}
