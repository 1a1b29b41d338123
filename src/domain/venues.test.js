import { suggestVenues } from './venues.js';

function buildEvent(id, venueName, month) {
  return { id, venueName, venueTz: 'Europe/Berlin', updatedAt: `2027-${month}-01T00:00:00.000Z` };
}

const EVENTS = [
  buildEvent('older', 'Nürburgring', '01'),
  buildEvent('newer', 'Nurburgring', '03'),
  buildEvent('other', 'Hockenheim', '02'),
];

it('offers each venue once, as last edited', () => {
  expect(suggestVenues(EVENTS, '').map(({ id }) => id)).toEqual(['newer', 'other']);
});

it('filters by the typed text, ignoring case and accents', () => {
  expect(suggestVenues(EVENTS, 'NÜR').map(({ id }) => id)).toEqual(['newer']);
});
