import { getAffectedQueryKeys, queryKeys } from './queryKeys';

async function refreshQueries(queryClient, userId, dataChanges) {
  const affectedKeys = new Set(
    [queryKeys.outbox(), ...dataChanges.flatMap(getAffectedQueryKeys)].map(
      ([name, id = '*']) => `${name}:${id}`,
    ),
  );
  const filters = {
    queryKey: [userId],
    predicate: ({ queryKey: [, name, id] }) =>
      affectedKeys.has(`${name}:*`) || affectedKeys.has(`${name}:${id}`),
  };
  // Invalidation alone would keep a first read that started before the write.
  await queryClient.cancelQueries(filters);
  // An unobserved result is dropped, so that an editor never opens on outdated values.
  await queryClient.resetQueries({ ...filters, type: 'inactive' });
  await queryClient.invalidateQueries(filters);
}

/** Refreshes the affected queries after each write. The returned function also clears the cache. */
export function connectQueryCache(queryClient, account) {
  const unsubscribe = account.subscribeToDataChanges(dataChanges =>
    refreshQueries(queryClient, account.userId, dataChanges),
  );
  return () => {
    unsubscribe();
    queryClient.removeQueries({ queryKey: [account.userId] });
  };
}
