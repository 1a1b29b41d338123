import { randomUUID } from 'node:crypto';
import { buildSignUp } from './apiClient.js';

/** One valid request for each operation of openapi.json, by operationId. */
export function buildValidRequests(season) {
  const { email, password, refreshToken } = season.manager;
  const code = '123456';
  const teamParams = { teamId: season.teamId };
  const inviteParams = { membershipId: season.inviteId };
  return {
    signUp: { body: buildSignUp() },
    verifyEmail: { body: { email, password, code } },
    logIn: { body: { email, password } },
    refreshTokens: { body: { refreshToken } },
    logOut: { body: { refreshToken: 'unknown' } },
    resendCode: { body: { email } },
    requestPasswordReset: { body: { email } },
    confirmPasswordReset: { body: { email, code, newPassword: password } },
    exportAccount: { body: {} },
    deleteAccount: { body: { password } },
    changePassword: { body: { currentPassword: 'incorrect', newPassword: password } },
    getHealth: { query: { unused: '' } },
    pushChanges: { body: { deviceId: randomUUID(), sentAt: new Date().toISOString(), changes: [] } },
    pullScopes: { query: { since: '2027-05-08T08:00:00.000Z', manifestHash: 'a', scopes: 'user' } },
    createTeam: { body: { name: 'Nordlys', colour: '#0055FF' } },
    deleteTeam: { params: teamParams },
    leaveTeam: { params: teamParams },
    acceptInvite: { params: inviteParams },
    declineInvite: { params: inviteParams },
    resendInvite: { params: inviteParams },
  };
}
