import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import Plane from 'lucide-react-native/icons/plane';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSeasonContent } from '../../domain/calendarExport.js';
import { useBlocks } from '../../hooks/useBlocks';
import { useDateClock } from '../../hooks/useDateClock';
import { useEvents } from '../../hooks/useEvents';
import { useReadTimetables } from '../../hooks/useReadTimetables';
import { useServices } from '../../hooks/useServices';
import { useTravelLegs } from '../../hooks/useTravelLegs';
import { CalendarOptions } from './CalendarOptions';
import { getCalendarAttachment } from './shareContent';
import { ShareSheet } from './ShareSheet';

const DEFAULT_PARTS = { hasTimetables: true, hasTravel: true, hasBlocks: false, hasPast: false };

export function SeasonShareSheet() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const clock = useDateClock();
  const readTimetables = useReadTimetables();
  const allRows = {
    events: useEvents().data,
    travelLegs: useTravelLegs().data,
    blocks: useBlocks().data,
  };
  const [parts, setParts] = useState(DEFAULT_PARTS);

  if (!Object.values(allRows).every(Boolean)) {
    return null;
  }

  const { events, travelLegs, blocks } = selectSeasonContent(allRows, parts.hasPast, clock);
  const personalRows = {
    travelLegs: parts.hasTravel ? travelLegs : [],
    blocks: parts.hasBlocks ? blocks : [],
  };
  const options = [
    { name: 'hasTimetables', icon: Flag, subtitle: t('timetable.share.hasTimetablesHint') },
    travelLegs.length > 0 && {
      name: 'hasTravel',
      icon: Plane,
      subtitle: t('timetable.share.hasTravelCount', { count: travelLegs.length }),
    },
    blocks.length > 0 && {
      name: 'hasBlocks',
      icon: CalendarOff,
      subtitle: t('timetable.share.hasBlocksHint'),
    },
    { name: 'hasPast', icon: History },
  ]
    .filter(Boolean)
    .map(option => ({ ...option, title: t(`timetable.share.${option.name}`) }));

  const shareCalendar = async () => {
    const eventDetails = parts.hasTimetables
      ? await readTimetables(events)
      : events.map(event => ({ event, team: event.team }));
    await sharing.shareFile(
      getCalendarAttachment(t('timetable.share.seasonFileName'), { eventDetails, ...personalRows }),
    );
  };

  return (
    <ShareSheet
      eyebrow={t('timetable.share.format.calendar')}
      title={t('timetable.share.seasonTitle')}
      shareLabel={t('timetable.share.action.calendar')}
      isEmpty={[events, ...Object.values(personalRows)].every(rows => rows.length === 0)}
      onShare={shareCalendar}
    >
      <CalendarOptions
        fixedRow={{
          icon: CalendarDays,
          title: t('teams.eventCount', { count: events.length }),
          subtitle: t('timetable.share.eventsHint'),
        }}
        options={options}
        values={parts}
        onChange={setParts}
      />
    </ShareSheet>
  );
}
