import { useMutation } from '@tanstack/react-query';

/** The pending and error state of an async `action`. It never pauses while the phone is offline. */
export function useAction(action) {
  return useMutation({ mutationFn: action, networkMode: 'always' });
}
