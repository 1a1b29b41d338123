import { z } from 'zod';
import {
  passwordResetConfirmRequestSchema,
  verifyRequestSchema,
} from '../../api/generated/schemas.js';

// People paste a code with the spaces or dashes that their mail app shows.
const codeSchema = z
  .string()
  .transform(text => text.replace(/[\s-]/g, ''))
  .refine(code => verifyRequestSchema.shape.code.safeParse(code).success, {
    params: { messageKey: 'auth.code.invalid' },
  });

export const verifyFormSchema = z.object({ code: codeSchema });

export const newPasswordFormSchema = z.object({
  code: codeSchema,
  newPassword: passwordResetConfirmRequestSchema.shape.newPassword,
});

export const MIN_PASSWORD_LENGTH = newPasswordFormSchema.shape.newPassword.meta().minLength;
