import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../i18n/messages';

/**
 * Tracks one of several requests that need a connection. After `sendRequest(name, request)`,
 * `pendingName` is `name` while `request` runs; then either `completedName` is, or `errorMessage`
 * explains the failure.
 */
export function useTeamRequest() {
  const { haptics } = useServices();
  const { mutate, variables, isPending, isSuccess, error } = useAction(async ({ request }) => {
    await request();
    haptics.notifySuccess();
  });

  return {
    pendingName: isPending ? variables.name : null,
    completedName: isSuccess ? variables.name : null,
    errorMessage: error && getErrorMessage(error),
    sendRequest: (name, request) => mutate({ name, request }),
  };
}
