import { useQuery } from '@tanstack/react-query';
import { shareUnchangedRows } from './shareUnchangedRows';
import { useAccount } from './useAccount';

/** The TanStack Query options for a `query` of src/database. */
export function getAccountQueryOptions(account, queryKey, query, parameters = {}) {
  return {
    queryKey: [account?.userId, ...queryKey],
    queryFn: () => account.read(query, parameters),
    enabled: account !== null && Object.values(parameters).every(Boolean),
    structuralSharing: shareUnchangedRows,
    // A read fails while signing out closes the database; any other failure is a fault.
    throwOnError: () => account?.isOpen(),
  };
}

/** Runs a query of src/database. It stays pending while signed out or while a parameter is nullish. */
export function useAccountQuery(queryKey, query, parameters) {
  return useQuery(getAccountQueryOptions(useAccount(), queryKey, query, parameters));
}
