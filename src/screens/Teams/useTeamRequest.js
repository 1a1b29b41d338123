import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../i18n/messages';

/**
 * Tracks a request that needs a connection. `sendRequest(name, request)` never rejects:
 * `pendingName` is `name` while `request` runs, and then either `completedName` is, or
 * `errorMessage` explains the failure.
 */
export function useTeamRequest() {
  const { haptics } = useServices();
  const [state, setState] = useState({});

  async function sendRequest(name, request) {
    setState({ pendingName: name });
    try {
      await request();
      haptics.notifySuccess();
      setState({ completedName: name });
    } catch (error) {
      setState({ errorMessage: getErrorMessage(error) });
    }
  }

  return { ...state, sendRequest };
}
