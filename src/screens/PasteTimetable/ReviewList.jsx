import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/dateFormat.js';
import { spacing } from '../../theme';
import { formatSessionDayAndTimes } from './describeRow';
import { listReviewItems } from './listReviewItems';
import { DayQuestion, ReviewFilter } from './ReviewHeader';
import { ReviewRow, SessionCard } from './ReviewRow';
import { UnparsedLine } from './UnparsedLine';

const MAX_EXPANDED_LINE_COUNT = 2;

/** `onEdit` receives `{ row }` to correct a row, or `{ line }` to add a listed line by hand. */
export function ReviewList({ eventDetail, review, shownRows, onEdit }) {
  const { t } = useTranslation();
  const { event, sessions } = eventDetail;
  const { rows, unparsedLines, headingLines, removedIds } = review;
  const [isLineListOpen, setIsLineListOpen] = useState(false);
  const [areHeadingsShown, setAreHeadingsShown] = useState(false);
  const isLineListFixed = rows.length === 0 || unparsedLines.length <= MAX_EXPANDED_LINE_COUNT;
  const areLinesShown = isLineListFixed || isLineListOpen;

  const renderersByType = {
    dayQuestion: () => <DayQuestion event={event} review={review} />,
    noSessions: () => (
      <EmptyState
        icon={ClipboardX}
        title={t('timetable.review.emptyTitle')}
        message={t('timetable.review.emptyMessage')}
      />
    ),
    unparsedNotice: () => (
      <Notice
        tone="warning"
        title={t('timetable.review.unparsed', { count: unparsedLines.length })}
        message={t(
          areLinesShown ? 'timetable.review.unparsedOpen' : 'timetable.review.unparsedClosed',
        )}
        {...(!isLineListFixed && {
          'aria-expanded': isLineListOpen,
          onPress: () => setIsLineListOpen(!isLineListOpen),
        })}
      />
    ),
    unparsedLine: ({ line }) => (
      <UnparsedLine line={line} event={event} onAdd={() => onEdit({ line })} />
    ),
    filter: () => <ReviewFilter review={review} shownRows={shownRows} />,
    noMatches: () => <Text color="textMuted">{t('timetable.review.noMatches')}</Text>,
    day: ({ date, rowCount }) => (
      <SectionHeading
        title={formatDate(date, 'weekdayDayMonth')}
        detail={t('timetable.sessionCount', { count: rowCount })}
      />
    ),
    row: ({ row }) => (
      <ReviewRow
        row={row}
        timeZone={event.venueTz}
        isRevision={sessions.length > 0}
        onToggle={() => review.setRowsTicked([row], !row.isTicked)}
        onEdit={() => onEdit({ row })}
      />
    ),
    missingHeading: () => (
      <SectionHeading
        title={t('timetable.review.missing')}
        detail={t('timetable.review.missingHint')}
      />
    ),
    missingSession: ({ session }) => (
      <SessionCard
        title={session.title}
        subtitle={formatSessionDayAndTimes(session, event.venueTz)}
        badges={
          removedIds.includes(session.id)
            ? [{ tone: 'danger', label: t('timetable.review.willBeRemoved') }]
            : []
        }
        isChecked={removedIds.includes(session.id)}
        onToggle={() => review.toggleRemoval(session.id)}
      />
    ),
    headingsToggle: () => (
      <Button
        variant="link"
        aria-expanded={areHeadingsShown}
        label={t('timetable.review.headings', { count: headingLines.length })}
        onPress={() => setAreHeadingsShown(!areHeadingsShown)}
      />
    ),
    headingLine: ({ line }) => (
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {t('timetable.review.lineReason', { lineNumber: line.lineNumber, reason: line.text })}
      </Text>
    ),
  };

  return (
    <List
      data={listReviewItems(review, shownRows, event.venueTz, { areLinesShown, areHeadingsShown })}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) => (
        <View style={[styles.item, styles[item.type]]}>{renderersByType[item.type](item)}</View>
      )}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.edge, paddingBottom: 6 },
  filter: { paddingTop: spacing.xs, paddingBottom: 0 },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  missingHeading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
