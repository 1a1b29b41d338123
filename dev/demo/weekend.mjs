import { addDays } from '../../src/domain/calendarDate.js';
import { buildCreate } from '../api/changes.mjs';
import { getEventInstant } from './calendar.mjs';

// [dayIndex, start, end, title, kind]
const SPRINT_SESSIONS = [
  [0, '10:00', '11:00', 'Free practice 1', 'practice'],
  [0, '14:30', '15:30', 'Free practice 2', 'practice'],
  [1, '09:45', '10:15', 'Qualifying', 'qualifying'],
  [1, '14:00', '15:00', 'Race 1', 'race'],
  [2, '14:15', '15:15', 'Race 2', 'race'],
];
const ENDURANCE_SESSIONS = [
  [0, '11:00', '12:30', 'Free practice 1', 'practice'],
  [0, '16:20', '17:50', 'Free practice 2', 'practice'],
  [1, '09:00', '10:00', 'Free practice 3', 'practice'],
  [1, '14:25', '14:55', 'Qualifying', 'qualifying'],
  [2, '08:40', '09:00', 'Warm-up', 'other'],
  [2, '11:00', '17:00', 'Race', 'race'],
];

// [dayIndex, start, end, title, location, note, assignee keys (none is the whole crew)]
// prettier-ignore
const LIVE_SCHEDULE = [
  [0, '07:15', null, 'Leave the hotel', 'Hotel car park', 'Two vans. Bring your pass.', []],
  [0, '08:30', '09:30', 'Scrutineering', 'Technical bay', '', ['callum', 'tomasz']],
  [0, '09:45', '10:15', 'Run plan meeting', 'Engineering truck', '', ['freelancer', 'aiko', 'sophie']],
  [0, '18:30', '19:15', 'Track walk', 'Pit exit', '', ['freelancer', 'sophie']],
  [1, '07:30', null, 'Leave the hotel', 'Hotel car park', '', []],
  [1, '11:30', '12:00', 'Pit stop practice', 'Garage 14', 'Bring fireproofs', ['freelancer', 'callum', 'ines', 'tomasz']],
  [1, '13:15', '13:45', 'Collect qualifying tyres', 'Tyre compound', 'Sets 7 and 8', ['ines', 'pieter']],
  [1, '16:00', '16:30', 'Debrief', 'Engineering truck', '', ['freelancer', 'aiko', 'sophie']],
  [1, '17:00', '19:00', 'Race preparation', 'Garage 14', 'New brakes and driveshafts', ['callum', 'tomasz']],
  [2, '09:20', '09:50', 'Strategy meeting', 'Engineering truck', 'Rain is forecast from 14:00.', ['freelancer', 'aiko', 'manager']],
  [2, '10:15', '10:45', 'Grid', 'Starting grid', 'Team kit and radios', []],
  [2, '17:30', '20:00', 'Pack down', 'Garage 14', '', ['callum', 'ines', 'pieter', 'tomasz']],
];

// [dayIndex, start, kind, location, note]
const LIVE_MEALS = [
  [0, '06:30', 'breakfast', 'Hotel restaurant', ''],
  [0, '13:00', 'lunch', 'Team hospitality', ''],
  [0, '20:00', 'dinner', 'Team hospitality', ''],
  [1, '06:45', 'breakfast', 'Hotel restaurant', ''],
  [1, '12:30', 'lunch', 'Team hospitality', ''],
  [1, '20:00', 'dinner', 'Brasserie du Raidillon, Stavelot', 'Table booked under Nordlicht'],
  [2, '06:30', 'breakfast', 'Hotel restaurant', ''],
  [2, '13:00', 'lunch', 'Garage 14', 'Sandwiches between stops'],
];

const LIVE_ROOMS = [
  ['Room 12', ['freelancer', 'tomasz']],
  ['Room 14', ['callum', 'pieter']],
  ['Room 15', ['aiko', 'ines']],
  ['Room 21', ['manager', 'sophie']],
];

// [person, mode, booking reference, departure, arrival]; each end is [dayIndex, time, place, zone]
// prettier-ignore
const LIVE_TRAVEL = [
  ['freelancer', 'flight', 'K7Q2LM', [-1, '07:15', 'Hamburg', 'Europe/Berlin'], [-1, '08:30', 'Brussels', 'Europe/Brussels']],
  ['freelancer', 'flight', 'K7Q2LM', [2, '21:10', 'Brussels', 'Europe/Brussels'], [2, '22:25', 'Hamburg', 'Europe/Berlin']],
  ['aiko', 'train', 'XW84PD', [-1, '09:01', 'London St Pancras', 'Europe/London'], [-1, '12:05', 'Brussels-Midi', 'Europe/Brussels']],
  ['ines', 'flight', 'T3NB9R', [-1, '06:50', 'Lisbon', 'Europe/Lisbon'], [-1, '10:35', 'Brussels', 'Europe/Brussels']],
  ['manager', 'car', '', [-1, '08:00', 'Hamburg', 'Europe/Berlin'], [-1, '13:30', 'Stavelot', 'Europe/Brussels']],
];

function buildTimes(event, dayIndex, startTime, endTime) {
  return {
    eventId: event.id,
    startsAt: getEventInstant(event, dayIndex, startTime),
    endsAt: endTime && getEventInstant(event, dayIndex, endTime),
  };
}

function buildSessions(event, sessions) {
  return sessions.map(([dayIndex, startTime, endTime, title, kind]) =>
    buildCreate('session', {
      ...buildTimes(event, dayIndex, startTime, endTime),
      title,
      kind,
      isTimeConfirmed: kind !== 'other',
    }),
  );
}

function buildHotel(event, fields) {
  const checkIn = addDays(event.startDate, -1);
  return buildCreate('hotel', { eventId: event.id, checkIn, checkOut: event.endDate, ...fields });
}

/** A travel leg around `event`. Each end is [dayIndex, time, place, zone]. */
export function buildTravelLeg(event, departure, arrival, fields) {
  const getInstant = ([dayIndex, time, , zone]) => getEventInstant(event, dayIndex, time, zone);
  return buildCreate('travelLeg', {
    eventId: event.id,
    fromText: departure[2],
    departAt: getInstant(departure),
    departTz: departure[3],
    toText: arrival[2],
    arriveAt: getInstant(arrival),
    arriveTz: arrival[3],
    ...fields,
  });
}

/** A timetable, a briefing, lunches and one hotel for the whole crew. */
export function buildPlainWeekend(event, { isSprint }) {
  return [
    ...buildSessions(event, isSprint ? SPRINT_SESSIONS : ENDURANCE_SESSIONS),
    buildCreate('scheduleItem', {
      ...buildTimes(event, 0, '08:30', '09:00'),
      title: 'Team briefing',
      location: 'Garage',
    }),
    ...[0, 1].map(dayIndex =>
      buildCreate('meal', {
        eventId: event.id,
        startsAt: getEventInstant(event, dayIndex, '12:45'),
      }),
    ),
    buildHotel(event, { name: 'Paddock Lodge', address: event.venueAddress }),
  ];
}

/** A weekend planned in full. `memberships` is keyed like PEOPLE. */
export function buildLiveWeekend(event, memberships) {
  const getIds = personKeys => personKeys.map(personKey => memberships[personKey].id);
  return [
    ...buildSessions(event, ENDURANCE_SESSIONS),
    ...LIVE_SCHEDULE.map(([dayIndex, startTime, endTime, title, location, note, personKeys]) =>
      buildCreate('scheduleItem', {
        ...buildTimes(event, dayIndex, startTime, endTime),
        title,
        location,
        note,
        assigneeIds: getIds(personKeys),
      }),
    ),
    ...LIVE_MEALS.map(([dayIndex, time, kind, location, note]) => {
      const startsAt = getEventInstant(event, dayIndex, time);
      return buildCreate('meal', { eventId: event.id, startsAt, kind, location, note });
    }),
    ...LIVE_ROOMS.map(([note, personKeys]) =>
      buildHotel(event, { address: 'Rue Haute 8, Stavelot', note, memberIds: getIds(personKeys) }),
    ),
    ...LIVE_TRAVEL.map(([personKey, mode, bookingRef, departure, arrival]) =>
      buildTravelLeg(event, departure, arrival, {
        teamId: event.teamId,
        membershipId: memberships[personKey].id,
        mode,
        bookingRef,
      }),
    ),
  ];
}
