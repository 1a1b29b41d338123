import { addDays } from '../../src/domain/calendarDate.js';
import { createAccount } from '../api/account.mjs';
import { buildCreate } from '../api/changes.mjs';
import { getTestEmail } from '../testLogins.mjs';
import { getWeekendStart } from './calendar.mjs';
import { BLOCKS, EVENTS, PEOPLE, TEAMS } from './season.mjs';
import { VENUES } from './venues.mjs';
import { buildLiveWeekend, buildPlainWeekend, buildTravelLeg } from './weekend.mjs';

const WEEKEND_DAY_COUNT = 3;

async function mapValues(object, createValue) {
  const entries = Object.entries(object).map(async ([key, value]) => [
    key,
    await createValue(value, key),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function seedTeam({ name, colour, managerKey, jobTitles, invites }, accounts) {
  const manager = accounts[managerKey];
  const team = await manager.createTeam({ name, colour });
  await manager.update('membership', team.membership.id, { jobTitle: 'Team manager' });
  const crewMemberships = await mapValues(jobTitles, (jobTitle, personKey) =>
    manager.addMember(team, accounts[personKey], { jobTitle }),
  );
  await mapValues(invites, (jobTitle, personKey) =>
    manager.invite(team, accounts[personKey].email, { jobTitle }),
  );
  return { ...team, manager, memberships: { [managerKey]: team.membership, ...crewMemberships } };
}

async function seedEvent(definition, venue, team, today) {
  const { name, weekOffset, status = 'published', unassignedKeys = [] } = definition;
  const startDate = getWeekendStart(today, weekOffset);
  const endDate = addDays(startDate, WEEKEND_DAY_COUNT - 1);
  const assignedMemberships = Object.entries(team.memberships)
    .filter(([personKey]) => !unassignedKeys.includes(personKey))
    .map(([, membership]) => membership);

  // Crew see a cancelled event only if it was published first.
  const event = await team.manager.createTeamEvent(
    team,
    { name, ...venue, startDate, endDate, status: status === 'cancelled' ? 'published' : status },
    assignedMemberships,
  );
  if (status === 'cancelled') {
    await team.manager.update('event', event.id, { status });
  } else if (weekOffset === 0) {
    await team.manager.push(buildLiveWeekend(event, team.memberships));
  } else if (status === 'published') {
    const isSprint = definition.teamKey !== 'nordlicht';
    await team.manager.push(buildPlainWeekend(event, { isSprint }));
  }
  return { ...event, status };
}

function seedVehicles(team, events) {
  const eventIds = [events.spa.id, events.monza.id, events.nurburgring.id];
  const vehicles = [
    { kind: 'racecar', label: 'GT3 Evo', plateOrNumber: '27', eventIds },
    {
      kind: 'racecar',
      label: 'GT4 test car',
      plateOrNumber: '72',
      eventIds: [events.clientDay.id],
    },
    {
      kind: 'truck',
      label: 'Race transporter',
      plateOrNumber: 'HH NR 127',
      driverMembershipId: team.memberships.pieter.id,
      eventIds,
    },
  ];
  return team.manager.push(
    vehicles.map(vehicle => buildCreate('vehicle', { teamId: team.id, ...vehicle })),
  );
}

async function seedPersonalRows(accounts, events, today) {
  for (const [personKey, type, weekOffset, firstDayIndex, lastDayIndex, reason] of BLOCKS) {
    const friday = getWeekendStart(today, weekOffset);
    const [startDate, endDate] = [addDays(friday, firstDayIndex), addDays(friday, lastDayIndex)];
    await accounts[personKey].create('personalBlock', { type, startDate, endDate, reason });
  }
  const coachingDate = addDays(getWeekendStart(today, 5), 1);
  await accounts.freelancer.create('event', {
    name: 'Track day coaching',
    ...VENUES.zandvoort,
    startDate: coachingDate,
    endDate: coachingDate,
  });
  await accounts.freelancer.push([
    buildTravelLeg(
      events.misano,
      [-1, '10:05', 'Hamburg', 'Europe/Berlin'],
      [-1, '11:55', 'Bologna', 'Europe/Rome'],
      { bookingRef: 'B5HV2C', note: 'Hire car from terminal 1' },
    ),
  ]);
}

/**
 * Creates the demo through the API, with the Spa weekend live on `today` (YYYY-MM-DD).
 * `emailSuffix` lets several demos share a database.
 *
 * @returns The accounts by key of PEOPLE, plus `teams` and `events` by key of TEAMS and EVENTS.
 *   Each team has its `manager` account and its `memberships` by key of PEOPLE.
 */
export async function seedDemo(backend, { today, emailSuffix = '' }) {
  const accounts = await mapValues(PEOPLE, (person, personKey) =>
    createAccount(backend, { ...person, email: getTestEmail(personKey + emailSuffix) }),
  );
  const teams = await mapValues(TEAMS, team => seedTeam(team, accounts));
  const events = await mapValues(EVENTS, (event, eventKey) =>
    seedEvent(event, VENUES[event.venueKey ?? eventKey], teams[event.teamKey], today),
  );
  await seedVehicles(teams.nordlicht, events);
  await seedPersonalRows(accounts, events, today);
  return { ...accounts, teams, events };
}
