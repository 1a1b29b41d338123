import {
  accountExportSchema,
  changePasswordRequestSchema,
  deleteAccountRequestSchema,
} from '../schemas/account.js';
import { tokenPairSchema } from '../schemas/auth.js';
import { changePassword, deleteAccount, exportAccount } from '../services/accountService.js';

export const accountRoutes = [
  {
    method: 'post',
    path: '/account/export',
    operationId: 'exportAccount',
    summary: 'Return everything that is stored about the user',
    rateLimit: 'account',
    response: { status: 200, schema: accountExportSchema },
    handle: ({ userId }, context) => exportAccount(context, userId),
  },
  {
    method: 'post',
    path: '/account/delete',
    operationId: 'deleteAccount',
    summary: 'Revoke all tokens, end all memberships and schedule the purge',
    rateLimit: 'account',
    body: deleteAccountRequestSchema,
    response: { status: 204 },
    errorCodes: ['INVALID_PASSWORD', 'LAST_MANAGER'],
    handle: ({ userId, body }, context) => deleteAccount(context, userId, body.password),
  },
  {
    method: 'post',
    path: '/account/password',
    operationId: 'changePassword',
    summary: 'Change the password and sign out the other devices',
    rateLimit: 'account',
    body: changePasswordRequestSchema,
    response: { status: 200, schema: tokenPairSchema },
    errorCodes: ['INVALID_PASSWORD'],
    handle: ({ userId, body }, context) => changePassword(context, userId, body),
  },
];
