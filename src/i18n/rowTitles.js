import { formatDateRange } from '../domain/dateFormat.js';
import { i18n } from './i18n';

/** The title of a session, schedule item or meal. A meal is named by its kind. */
export function getItemTitle(item) {
  return item.title ?? i18n.t(`common.mealKind.${item.kind}`);
}

/** `Hamburg to Brussels`. */
export function getLegTitle(leg) {
  return i18n.t('weekend.leg.route', { from: leg.fromText, to: leg.toText });
}

/** `Monza · 28–30 May`. */
export function getVenueAndDates(event) {
  return [event.venueName, formatDateRange(event)].filter(Boolean).join(' · ');
}

/** `No. 27` for a race number, and any other number or plate as it was typed. */
export function formatPlateOrNumber({ kind, plateOrNumber }) {
  return kind === 'racecar' && /^\d+$/.test(plateOrNumber)
    ? i18n.t('workspace.vehicle.raceNumber', { number: plateOrNumber })
    : plateOrNumber;
}
