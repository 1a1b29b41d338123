// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import { z } from 'zod';
import { limitCodePoints } from '../limitCodePoints.js';

export const errorCodeSchema = z.enum([
  'MALFORMED_REQUEST',
  'UNAUTHORIZED',
  'INVALID_CREDENTIALS',
  'INVALID_REFRESH_TOKEN',
  'ACCOUNT_DELETED',
  'FORBIDDEN',
  'INVALID_PASSWORD',
  'EMAIL_NOT_VERIFIED',
  'ACCOUNT_PENDING_DELETION',
  'NOT_FOUND',
  'LAST_MANAGER',
  'PAYLOAD_TOO_LARGE',
  'VALIDATION_FAILED',
  'INVALID_CODE',
  'LIMIT_EXCEEDED',
  'RATE_LIMITED',
  'INTERNAL_ERROR',
  'SERVICE_UNAVAILABLE',
]);

export const errorDetailSchema = z.object({
  path: z.string().optional(),
  message: z.string().optional(),
  id: z.string().optional(),
  name: z.string().optional(),
  retryAfterSeconds: z.number().int().optional(),
});

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  details: z.array(errorDetailSchema),
});

export const signUpRequestSchema = z.object({
  email: limitCodePoints(z.string().trim().check(z.email()), { maxLength: 254 }),
  password: limitCodePoints(z.string(), { minLength: 10, maxLength: 128 }),
  displayName: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  homeTz: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 64 }),
});

export const userSchema = z.object({
  id: z.uuid(),
  email: limitCodePoints(z.string().trim().check(z.email()), { maxLength: 254 }),
  displayName: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  homeTz: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 64 }),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const loginResponseSchema = z.object({
  accessToken: limitCodePoints(z.string(), { minLength: 1 }),
  refreshToken: limitCodePoints(z.string(), { minLength: 1 }),
  user: userSchema,
});

export const verifyRequestSchema = z.object({
  email: limitCodePoints(z.string().trim().check(z.email()), { maxLength: 254 }),
  password: limitCodePoints(z.string(), { minLength: 1, maxLength: 128 }),
  code: z.string().regex(new RegExp('^\\d{6}$')),
});

export const loginRequestSchema = z.object({
  email: limitCodePoints(z.string().trim().check(z.email()), { maxLength: 254 }),
  password: limitCodePoints(z.string(), { minLength: 1, maxLength: 128 }),
});

export const tokenPairSchema = z.object({
  accessToken: limitCodePoints(z.string(), { minLength: 1 }),
  refreshToken: limitCodePoints(z.string(), { minLength: 1 }),
});

export const refreshTokenRequestSchema = z.object({
  refreshToken: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 200 }),
});

export const codeRequestSchema = z.object({
  email: limitCodePoints(z.string().trim().check(z.email()), { maxLength: 254 }),
});

export const passwordResetConfirmRequestSchema = z.object({
  email: limitCodePoints(z.string().trim().check(z.email()), { maxLength: 254 }),
  code: z.string().regex(new RegExp('^\\d{6}$')),
  newPassword: limitCodePoints(z.string(), { minLength: 10, maxLength: 128 }),
});

export const accountExportSchema = z.object({
  exportedAt: z.iso.datetime(),
  user: userSchema,
  data: z.record(z.string(), z.array(z.record(z.string(), z.any()))),
});

export const deleteAccountRequestSchema = z.object({
  password: limitCodePoints(z.string(), { minLength: 1, maxLength: 128 }),
});

export const changePasswordRequestSchema = z.object({
  currentPassword: limitCodePoints(z.string(), { minLength: 1, maxLength: 128 }),
  newPassword: limitCodePoints(z.string(), { minLength: 10, maxLength: 128 }),
});

export const healthResponseSchema = z.object({ status: z.literal('ok') });

export const successResponses = {
  'POST /auth/signup': { status: 202, schema: null },
  'POST /auth/verify': { status: 200, schema: loginResponseSchema },
  'POST /auth/login': { status: 200, schema: loginResponseSchema },
  'POST /auth/refresh': { status: 200, schema: tokenPairSchema },
  'POST /auth/logout': { status: 204, schema: null },
  'POST /auth/resend-code': { status: 202, schema: null },
  'POST /auth/password-reset': { status: 202, schema: null },
  'POST /auth/password-reset/confirm': { status: 204, schema: null },
  'POST /account/export': { status: 200, schema: accountExportSchema },
  'POST /account/delete': { status: 204, schema: null },
  'POST /account/password': { status: 200, schema: tokenPairSchema },
  'GET /health': { status: 200, schema: healthResponseSchema },
};
