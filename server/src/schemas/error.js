import { z } from 'zod';
import { ERROR_STATUSES } from '../errors.js';

const errorDetailSchema = z
  .object({
    path: z.string().optional().describe('VALIDATION_FAILED: the invalid field'),
    message: z.string().optional().describe('VALIDATION_FAILED: the rule that the field violates'),
    id: z.string().optional().describe('LAST_MANAGER: the id of a team without another manager'),
    name: z.string().optional().describe('LAST_MANAGER: the name of that team'),
    retryAfterSeconds: z.int().optional().describe('RATE_LIMITED: same value as Retry-After'),
  })
  .meta({ id: 'ErrorDetail' });

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.array(errorDetailSchema),
  })
  .meta({ id: 'ErrorResponse' });
