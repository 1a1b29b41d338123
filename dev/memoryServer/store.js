/** The in-memory server's state. Rows have their wire shape, and ids are unique across entities. */
export function createStore() {
  const recordsById = new Map();

  const list = (entity, values = {}) =>
    [...recordsById.values()]
      .filter(record => record.entity === entity)
      .map(record => record.row)
      .filter(row => Object.entries(values).every(([name, value]) => row[name] === value));

  return {
    /** `{ userId, password, code, isVerified, isDeleted }` by e-mail address. */
    accounts: new Map(),
    /** `{ userId, accessToken, refreshToken, isRevoked }` for each issued token pair. */
    tokenPairs: [],
    pushResultsByChangeId: new Map(),

    /** The rows of `entity` whose fields equal `values`. */
    list,
    find: (entity, values) => list(entity, values)[0],
    insert(entity, fields) {
      const row = { ...fields, updatedAt: new Date().toISOString() };
      recordsById.set(row.id, { entity, row });
      return row;
    },
    update: (row, fields) => Object.assign(row, { updatedAt: new Date().toISOString() }, fields),
    remove: row => recordsById.delete(row.id),
  };
}

export function findActiveMembership(store, teamId, user) {
  return store.find('membership', { teamId, userId: user.id, status: 'active' });
}

export function isManager(store, teamId, user) {
  return findActiveMembership(store, teamId, user)?.role === 'manager';
}

export function isLastManager(store, membership) {
  const { teamId } = membership;
  const managers = store.list('membership', { teamId, role: 'manager', status: 'active' });
  return managers.length === 1 && managers[0] === membership;
}
