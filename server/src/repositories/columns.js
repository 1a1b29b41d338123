/** `homeTz` -> `home_tz`. Field names come from the schemas, never from a request. */
export const getColumnName = fieldName =>
  fieldName.replaceAll(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

function formatColumn(fieldName) {
  const columnName = getColumnName(fieldName);
  if (fieldName.endsWith('At')) {
    return `to_char(${columnName} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  if (fieldName.endsWith('Time')) return `to_char(${columnName}, 'HH24:MI')`;
  return columnName;
}

/** Returns the select list that yields the fields of `rowSchema`, in their wire format. */
export function buildSelectList(rowSchema) {
  return Object.keys(rowSchema.shape)
    .map(fieldName => `${formatColumn(fieldName)} AS "${fieldName}"`)
    .join(', ');
}
