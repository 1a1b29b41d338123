import { listTravelLegs } from '../database/personalQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/** The legs that the user entered and those that a team booked for them (with `teamId`), by departure. */
export function useTravelLegs() {
  return useAccountQuery(queryKeys.travelLegs(), listTravelLegs);
}
