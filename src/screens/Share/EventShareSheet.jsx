import Flag from 'lucide-react-native/icons/flag';
import Plane from 'lucide-react-native/icons/plane';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/dateFormat.js';
import { DETAIL_INDENT } from '../../domain/daySheet.js';
import { selectMemberView } from '../../domain/memberView.js';
import { buildTimeline, listDayTabs } from '../../domain/timeline.js';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { CalendarOptions } from './CalendarOptions';
import { getCalendarAttachment, getDaySheetText } from './shareContent';
import { ShareSheet } from './ShareSheet';

const FORMATS = ['daySheet', 'calendar'];

export function EventShareSheet({ detail, initialDate }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { event, team, sessions, scheduleItems, meals } = detail;
  const [format, setFormat] = useState('daySheet');
  const [date, setDate] = useState(initialDate ?? event.startDate);
  const [parts, setParts] = useState({ hasSchedule: true, hasTravel: true });

  const { travelLegs } = selectMemberView(detail, detail.membership);
  const daySheetText = getDaySheetText(detail, date);
  const options = [
    { name: 'hasSchedule', icon: Wrench, count: scheduleItems.length + meals.length },
    { name: 'hasTravel', icon: Plane, count: travelLegs.length },
  ]
    .filter(({ count }) => count > 0)
    .map(({ name, icon, count }) => ({
      name,
      icon,
      title: t(`timetable.share.${name}`),
      subtitle: t(`timetable.share.${name}Count`, { count }),
    }));

  const shareDaySheet = () => sharing.shareText({ title: event.name, message: daySheetText });
  const shareCalendar = () =>
    sharing.shareFile(
      getCalendarAttachment(event.name, {
        eventDetails: [parts.hasSchedule ? detail : { event, team, sessions }],
        travelLegs: parts.hasTravel ? travelLegs : [],
      }),
    );

  return (
    <ShareSheet
      eyebrow={event.name}
      title={t('timetable.share.title')}
      shareLabel={t(`timetable.share.action.${format}`)}
      onShare={format === 'daySheet' ? shareDaySheet : shareCalendar}
    >
      <SegmentedTabs
        tabs={FORMATS.map(value => ({ value, label: t(`timetable.share.format.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      {format === 'daySheet' ? (
        <DaySheetPreview detail={detail} date={date} text={daySheetText} onChangeDate={setDate} />
      ) : (
        <CalendarOptions
          fixedRow={{
            icon: Flag,
            title: t('timetable.share.eventRow'),
            subtitle: t('timetable.sessionCount', { count: sessions.length }),
          }}
          options={options}
          values={parts}
          onChange={setParts}
        />
      )}
    </ShareSheet>
  );
}

function DaySheetPreview({ detail, date, text, onChangeDate }) {
  const [title, subtitle, , ...itemLines] = text.split('\n');
  return (
    <>
      <ChipRow>
        {listDayTabs(detail.event, buildTimeline(detail)).map(tabDate => (
          <Chip
            key={tabDate}
            role="radio"
            label={formatDate(tabDate, 'weekdayDay')}
            isSelected={tabDate === date}
            onPress={() => onChangeDate(tabDate)}
          />
        ))}
      </ChipRow>
      <Card>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
        {itemLines.map((line, lineIndex) =>
          line.startsWith(DETAIL_INDENT) ? (
            <Text key={lineIndex} variant="caption" color="textMuted" style={styles.detailLine}>
              {line.trim()}
            </Text>
          ) : (
            <Text key={lineIndex} variant="captionStrong" style={styles.itemLine}>
              {line}
            </Text>
          ),
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  itemLine: { marginTop: spacing.sm },
  detailLine: { marginLeft: spacing.lg },
});
