import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * Structural sharing that pairs the rows of a list by `id`. The default pairs them by index, so one
 * inserted row would give every later row a new identity and re-render it.
 */
export function shareUnchangedRows(previousData, nextData) {
  if (!Array.isArray(previousData) || !nextData?.[0]?.id) {
    return replaceEqualDeep(previousData, nextData);
  }
  const previousRowById = new Map(previousData.map(row => [row.id, row]));
  const rows = nextData.map(row => replaceEqualDeep(previousRowById.get(row.id), row));
  const isUnchanged =
    rows.length === previousData.length && rows.every((row, index) => row === previousData[index]);
  return isUnchanged ? previousData : rows;
}
