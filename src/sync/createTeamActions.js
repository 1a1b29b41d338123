/** Sends the waiting changes, on which a request can depend (a queued invite, a new manager). */
export async function flushOutbox(account) {
  if (account.status.getState().waitingCount > 0) {
    await account.sync();
  }
}

/** The team requests that need a connection. Each resolves after the sync that shows its result. */
export function createTeamActions(getAccount) {
  async function sendAndSync(route, options) {
    const account = getAccount();
    await flushOutbox(account);
    const body = await account.api.sendRequest(route, options);
    await account.sync();
    return body;
  }
  const sendForTeam = route => teamId => sendAndSync(route, { params: { path: { teamId } } });
  const sendForInvite = route => membershipId =>
    sendAndSync(route, { params: { path: { membershipId } } });

  return {
    createTeam: ({ id, name, colour }) =>
      sendAndSync('POST /teams', { body: { id, name, colour } }),
    deleteTeam: sendForTeam('DELETE /teams/{teamId}'),
    leaveTeam: sendForTeam('POST /teams/{teamId}/leave'),
    acceptInvite: sendForInvite('POST /invites/{membershipId}/accept'),
    declineInvite: sendForInvite('POST /invites/{membershipId}/decline'),
    resendInvite: sendForInvite('POST /invites/{membershipId}/resend'),
  };
}
