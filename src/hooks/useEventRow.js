import { useEventDetail } from './useEventDetail';

/** An event's `detail` and the `row` that `findRow` picks from it, for a details sheet. */
export function useEventRow(eventId, findRow) {
  const { data: detail } = useEventDetail(eventId);
  return { detail, row: detail && (findRow(detail) ?? null) };
}
