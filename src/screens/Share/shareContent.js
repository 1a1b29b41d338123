import { createCalendarFile } from '../../domain/calendarExport.js';
import { formatDaySheet } from '../../domain/daySheet.js';
import { i18n } from '../../i18n/i18n';
import { getItemTitle, getLegTitle } from '../../i18n/rowTitles';

export function getDaySheetText(detail, date) {
  return formatDaySheet(detail, date, {
    getItemTitle,
    formatZone: offset => i18n.t('weekend.trackTime', { offset }),
    unconfirmed: i18n.t('weekend.tbc'),
    unassigned: i18n.t('weekend.item.unassigned'),
    until: i18n.t('weekend.until'),
    cancelled: i18n.t('timetable.share.cancelled'),
    empty: i18n.t('weekend.emptyDay.title'),
  });
}

/** The argument of `sharing.shareFile`; `content` is the input of `createCalendarFile`. */
export function getCalendarAttachment(name, content) {
  return {
    fileName: `${name}.ics`,
    mimeType: 'text/calendar',
    content: createCalendarFile(content, {
      getItemTitle,
      getLegTitle: leg => `${i18n.t(`common.travelMode.${leg.mode}`)}: ${getLegTitle(leg)}`,
      unconfirmed: i18n.t('weekend.tbc'),
      busy: i18n.t('timetable.share.busy'),
    }),
  };
}
