import { EDITS } from './edits.mjs';

class NoCandidateError extends Error {}

/** Returns `rows` in creation order. Ids that the server generates differ between two runs. */
function sortByCreation(rows, { getIdIndex }) {
  return rows.sort((first, second) => getIdIndex(first.id) - getIdIndex(second.id));
}

/**
 * @param {object[]} unsortedRows The rows that the user's device shows, each with `entity`.
 * @param {number[]} choices Consumed in a cycle by `pick` and `pickSome`.
 * @returns {import('./edits.mjs').EditContext}
 */
export function createEditContext({ world, user, unsortedRows, choices }) {
  const rows = sortByCreation(
    unsortedRows.filter(row => row.id),
    world,
  );
  const rowsById = new Map(rows.map(row => [row.id, row]));
  let choiceCount = 0;
  const getChoice = () => choices[choiceCount++ % choices.length];
  const listVisible = entity => rows.filter(row => row.entity === entity);
  const managedTeamIds = listVisible('membership')
    .filter(row => row.userId === user.id && row.role === 'manager' && row.status === 'active')
    .map(row => row.teamId);

  function isEditable(row) {
    const teamId = row.entity === 'team' ? row.id : row.teamId;
    if (teamId !== undefined) {
      return teamId === null || managedTeamIds.includes(teamId);
    }
    return !row.eventId || (rowsById.has(row.eventId) && isEditable(rowsById.get(row.eventId)));
  }

  return {
    user,
    users: world.users,
    createId: world.createId,
    text: world.createText(),
    listVisible,
    list: (entity, fields = {}) =>
      listVisible(entity).filter(
        row =>
          isEditable(row) && Object.entries(fields).every(([name, value]) => row[name] === value),
      ),
    pick(values) {
      if (values.length === 0) {
        throw new NoCandidateError();
      }
      return values[getChoice() % values.length];
    },
    pickSome: values => values.filter(() => getChoice() % 3 === 1),
  };
}

/** Returns `{ editName, change }` for the first of `editNames` that has a row to act on, if any. */
export function buildFirstPossibleEdit(editNames, context) {
  for (const editName of editNames) {
    try {
      return { editName, change: EDITS[editName](context) };
    } catch (error) {
      if (!(error instanceof NoCandidateError)) {
        throw error;
      }
    }
  }
  return undefined;
}
