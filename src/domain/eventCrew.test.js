import { findPreviousCrewedEvent, getBusyRangesByUserId, groupByJobTitle } from './eventCrew.js';

it('keeps only the busy dates within the range', () => {
  const busyRanges = [
    { userId: 'ada', startDate: '2027-05-03', endDate: '2027-05-07' },
    { userId: 'ben', startDate: '2027-05-10', endDate: '2027-05-11' },
  ];
  const weekend = { startDate: '2027-05-07', endDate: '2027-05-09' };
  expect([...getBusyRangesByUserId(busyRanges, weekend)]).toEqual([
    ['ada', [{ startDate: '2027-05-07', endDate: '2027-05-07' }]],
  ]);
});

it('groups job titles ignoring case, largest first', () => {
  const jobTitles = ['Tyres', 'Mechanic', 'mechanic', ''];
  expect(groupByJobTitle(jobTitles.map((jobTitle, id) => ({ id, jobTitle })))).toEqual([
    { label: 'Mechanic', membershipIds: [1, 2] },
    { label: 'Tyres', membershipIds: [0] },
  ]);
});

it('skips other teams’, cancelled, crewless and later events for the previous crew', () => {
  const buildEvent = (id, day, fields) => ({
    id,
    startDate: `2027-05-${day}`,
    teamId: 'team',
    status: 'published',
    crewCount: 3,
    ...fields,
  });
  const event = buildEvent('current', '20');
  const events = [
    buildEvent('earlier', '01'),
    buildEvent('previous', '02'),
    buildEvent('otherTeam', '03', { teamId: 'other' }),
    buildEvent('cancelled', '04', { status: 'cancelled' }),
    buildEvent('crewless', '05', { crewCount: 0 }),
    event,
    buildEvent('later', '27'),
  ];
  expect(findPreviousCrewedEvent(events, event).id).toBe('previous');
});
