import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BlockRow } from '../../components/BlockRow';
import { EventRow } from '../../components/EventRow';
import { SectionHeading } from '../../components/SectionHeading';
import { formatMonthHeading } from '../../domain/dateFormat.js';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';

/** Draws one `SeasonRow` of domain/season.js. */
export const SeasonRow = memo(({ row }) => {
  switch (row.type) {
    case 'month':
      return <MonthRow month={row.month} trackDayCount={row.trackDayCount} />;
    case 'block':
      return <BlockRow block={row.block} />;
    default:
      return <EventRow event={row.event} conflicts={row.conflicts} />;
  }
});

const MonthRow = memo(function Month({ month, trackDayCount }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <SectionHeading
      title={formatMonthHeading(month, today)}
      detail={trackDayCount > 0 && t('season.trackDays', { count: trackDayCount })}
      style={styles.month}
    />
  );
});

const styles = StyleSheet.create({
  month: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
