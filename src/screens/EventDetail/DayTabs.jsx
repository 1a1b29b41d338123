import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { isDateInRange } from '../../domain/calendarDate.js';
import { formatDate } from '../../domain/dateFormat.js';

/** One tab for each venue date. A dot marks the days that have a changed item. */
export function DayTabs({ dates, items, date, onChange }) {
  const { t } = useTranslation();
  const changedItems = items.filter(item => item.change);
  const tabs = dates.map(value => {
    const label = formatDate(value, 'weekdayDay');
    const hasMark = changedItems.some(item => isDateInRange(value, item));
    const accessibilityLabel = hasMark ? t('weekend.dayWithChanges', { day: label }) : label;
    return { value, label, hasMark, accessibilityLabel };
  });
  return <SegmentedTabs tabs={tabs} value={date} onChange={onChange} />;
}
