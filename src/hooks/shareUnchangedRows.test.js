import { shareUnchangedRows } from './shareUnchangedRows';

const buildRows = (...ids) => ids.map(id => ({ id, name: `Event ${id}` }));

it('keeps the identity of a row that an insertion moves', () => {
  const previousRows = buildRows('b');
  expect(shareUnchangedRows(previousRows, buildRows('a', 'b'))[1]).toBe(previousRows[0]);
});

it('keeps the identity of an unchanged list', () => {
  const previousRows = buildRows('a', 'b');
  expect(shareUnchangedRows(previousRows, buildRows('a', 'b'))).toBe(previousRows);
});

it.each([
  ['an edit', [{ id: 'a', name: 'Renamed' }, ...buildRows('b')]],
  ['a new order', buildRows('b', 'a')],
  ['a removal', buildRows('a')],
  ['an empty list', []],
  ['rows without ids', [{ userId: 'u' }]],
])('returns the new rows for %s', (_change, nextRows) => {
  expect(shareUnchangedRows(buildRows('a', 'b'), nextRows)).toEqual(nextRows);
});
