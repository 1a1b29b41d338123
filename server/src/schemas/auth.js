import { z } from 'zod';
import { emailSchema, limitText } from './primitives.js';
import { userFieldsSchema, userSchema } from './user.js';

const MAX_PASSWORD_LENGTH = 128;

// Passwords are not trimmed: a space is a valid character in any position.
export const newPasswordSchema = limitText(z.string(), {
  minLength: 10,
  maxLength: MAX_PASSWORD_LENGTH,
});

// No minimum, so that a short wrong password is refused as a wrong password.
export const passwordSchema = limitText(z.string(), {
  minLength: 1,
  maxLength: MAX_PASSWORD_LENGTH,
});

const codeSchema = z.string().regex(/^\d{6}$/, 'Must be six digits');

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, ...userFieldsSchema.shape })
  .meta({ id: 'SignUpRequest' });

export const verifyRequestSchema = z
  .object({ email: emailSchema, password: passwordSchema, code: codeSchema })
  .meta({ id: 'VerifyRequest' });

export const loginRequestSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'LoginRequest' });

export const refreshTokenRequestSchema = z
  .object({ refreshToken: z.string().min(1).max(200) })
  .meta({ id: 'RefreshTokenRequest' });

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const passwordResetConfirmRequestSchema = z
  .object({ email: emailSchema, code: codeSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordResetConfirmRequest' });

export const tokenPairSchema = z
  .object({ accessToken: z.string().min(1), refreshToken: z.string().min(1) })
  .meta({ id: 'TokenPair' });

export const loginResponseSchema = z
  .object({ ...tokenPairSchema.shape, user: userSchema })
  .meta({ id: 'LoginResponse' });
