import { useMutation } from '@tanstack/react-query';

/** The pending and error state of an async `action`. It never pauses while the phone is offline. */
export function useAction(action) {
  // Nothing reads a result after its screen has closed, so no timer needs to keep it.
  return useMutation({ mutationFn: action, networkMode: 'always', gcTime: 0 });
}
