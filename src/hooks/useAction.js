import { useMutation } from '@tanstack/react-query';
import { useSingleFlight } from './useSingleFlight';

/**
 * The pending and error state of an async `action`. It never pauses while the phone is offline, and
 * `mutate` does nothing while the action is pending.
 */
export function useAction(action) {
  const runSingleFlight = useSingleFlight();
  // Nothing reads a result after its screen has closed, so no timer needs to keep it.
  const { mutateAsync, ...state } = useMutation({
    mutationFn: action,
    networkMode: 'always',
    gcTime: 0,
  });
  // The caller receives a rejection through `error`.
  const mutate = variables => runSingleFlight(() => mutateAsync(variables).catch(() => {}));
  return { ...state, mutate };
}
