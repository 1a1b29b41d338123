import { z } from 'zod';
import { newPasswordSchema, passwordSchema } from './auth.js';
import { instantSchema } from './primitives.js';
import { userSchema } from './user.js';

export const changePasswordRequestSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });

export const deleteAccountRequestSchema = z
  .object({ password: passwordSchema })
  .meta({ id: 'DeleteAccountRequest' });

export const accountExportSchema = z
  .object({
    exportedAt: instantSchema,
    user: userSchema,
    data: z
      .record(z.string(), z.array(z.record(z.string(), z.unknown())))
      .describe('Rows by section, such as personalBlocks or memberships'),
  })
  .meta({ id: 'AccountExport' });
