import { getEntryContext, getEntryReason, getEntryTitle, listEntryLines } from './outboxText';

const SESSION_EDIT = {
  entity: 'session',
  operation: 'update',
  title: 'Qualifying',
  subject: {},
  fields: { startsAt: '2027-05-08T12:25:00.000Z', note: '' },
  eventName: '6 Hours of Spa',
  teamName: null,
  timeZone: 'Europe/Brussels',
};

it('names the action and the event', () => {
  expect(getEntryContext(SESSION_EDIT)).toBe('Edit to session · 6 Hours of Spa');
});

it('lists the edited fields in the venue’s time, a cleared one too', () => {
  expect(listEntryLines(SESSION_EDIT)).toEqual(['Start: Sat 8, 14:25', 'Note: none']);
});

it('leaves ids, empty fields and the title out of a new row', () => {
  const fields = { eventId: 'e1', title: 'Qualifying', kind: 'qualifying', note: '' };
  expect(listEntryLines({ ...SESSION_EDIT, operation: 'create', fields })).toEqual([
    'Kind: Qualifying',
  ]);
});

it('titles a block by its type', () => {
  expect(getEntryTitle({ entity: 'personalBlock', subject: { type: 'timeoff' } })).toBe('Time off');
});

it('gives a plain reason for an error code that it does not know', () => {
  expect(getEntryReason({ status: 'rejected', errorCode: 'NEW_CODE' })).toBe(
    'It no longer fits with what else has changed.',
  );
});
