import { z } from 'zod';
import { emailSchema, idSchema, instantSchema, nameSchema, timeZoneSchema } from './primitives.js';

export const userFieldsSchema = z
  .object({ displayName: nameSchema, homeTz: timeZoneSchema })
  .meta({ id: 'UserFields' });

export const userSchema = z
  .object({
    id: idSchema,
    email: emailSchema,
    ...userFieldsSchema.shape,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'User' });
