// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import { z } from 'zod';
import { limitCodePoints } from '../limitCodePoints.js';

export const changeSchema = z.object({
  changeId: z.uuid(),
  entity: z.enum([
    'user',
    'team',
    'membership',
    'vehicle',
    'event',
    'eventAssignment',
    'session',
    'scheduleItem',
    'meal',
    'hotel',
    'travelLeg',
    'personalBlock',
  ]),
  entityId: z.uuid(),
  operation: z.enum(['create', 'update', 'delete']),
  fields: z.record(z.string(), z.any()).nullable().optional(),
  updatedAt: z.iso.datetime(),
});

export const userFieldsSchema = z.object({
  displayName: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  homeTz: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 64 }),
});

export const teamFieldsSchema = z.object({
  name: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  colour: z.string().regex(new RegExp('^#[0-9A-Fa-f]{6}$')),
});

export const membershipFieldsSchema = z.object({
  teamId: z.uuid(),
  inviteEmail: limitCodePoints(z.string().trim().check(z.email()), { maxLength: 254 }),
  role: z.enum(['manager', 'crew']).optional(),
  jobTitle: limitCodePoints(z.string().trim(), { maxLength: 80 }).optional(),
  status: z.enum(['invited', 'active', 'declined', 'removed']).optional(),
});

export const vehicleFieldsSchema = z.object({
  teamId: z.uuid(),
  kind: z.enum(['racecar', 'truck']),
  label: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  plateOrNumber: limitCodePoints(z.string().trim(), { maxLength: 80 }).optional(),
  driverMembershipId: z.uuid().nullable().optional(),
  eventIds: z.array(z.uuid()).max(2000).optional(),
});

export const eventFieldsSchema = z.object({
  name: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  venueName: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  venueTz: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 64 }),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  teamId: z.uuid().nullable().optional(),
  venueAddress: limitCodePoints(z.string().trim(), { maxLength: 200 }).optional(),
  venueLat: z.number().gte(-90).lte(90).nullable().optional(),
  venueLng: z.number().gte(-180).lte(180).nullable().optional(),
  status: z.enum(['draft', 'published', 'cancelled']).optional(),
});

export const eventAssignmentFieldsSchema = z.object({ eventId: z.uuid(), membershipId: z.uuid() });

export const sessionFieldsSchema = z.object({
  eventId: z.uuid(),
  title: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  kind: z.enum(['practice', 'qualifying', 'race', 'other']),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  location: limitCodePoints(z.string().trim(), { maxLength: 200 }).optional(),
  note: limitCodePoints(z.string().trim(), { maxLength: 1000 }).optional(),
  isTimeConfirmed: z.boolean().optional(),
});

export const scheduleItemFieldsSchema = z.object({
  eventId: z.uuid(),
  title: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime().nullable().optional(),
  location: limitCodePoints(z.string().trim(), { maxLength: 200 }).optional(),
  note: limitCodePoints(z.string().trim(), { maxLength: 1000 }).optional(),
  isTimeConfirmed: z.boolean().optional(),
  assigneeIds: z.array(z.uuid()).max(500).optional(),
  needsAssignee: z.boolean().optional(),
});

export const mealFieldsSchema = z.object({
  eventId: z.uuid(),
  kind: z.enum(['breakfast', 'lunch', 'dinner']),
  startsAt: z.iso.datetime(),
  location: limitCodePoints(z.string().trim(), { maxLength: 200 }).optional(),
  note: limitCodePoints(z.string().trim(), { maxLength: 1000 }).optional(),
});

export const hotelFieldsSchema = z.object({
  eventId: z.uuid(),
  name: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  checkIn: z.iso.date(),
  checkOut: z.iso.date(),
  address: limitCodePoints(z.string().trim(), { maxLength: 200 }).optional(),
  note: limitCodePoints(z.string().trim(), { maxLength: 1000 }).optional(),
  memberIds: z.array(z.uuid()).max(500).optional(),
  isWholeCrew: z.boolean().optional(),
});

export const travelLegFieldsSchema = z.object({
  mode: z.enum(['flight', 'train', 'car', 'ferry']),
  fromText: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 200 }),
  toText: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 200 }),
  departAt: z.iso.datetime(),
  departTz: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 64 }),
  arriveAt: z.iso.datetime(),
  arriveTz: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 64 }),
  eventId: z.uuid().nullable().optional(),
  blockId: z.uuid().nullable().optional(),
  teamId: z.uuid().nullable().optional(),
  membershipId: z.uuid().nullable().optional(),
  bookingRef: limitCodePoints(z.string().trim(), { maxLength: 80 }).optional(),
  note: limitCodePoints(z.string().trim(), { maxLength: 1000 }).optional(),
});

export const personalBlockFieldsSchema = z.object({
  type: z.enum(['workshop', 'travel', 'timeoff', 'other']),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  allDay: z.boolean().optional(),
  startTime: z.string().regex(new RegExp('^([01]\\d|2[0-3]):[0-5]\\d$')).nullable().optional(),
  endTime: z.string().regex(new RegExp('^([01]\\d|2[0-3]):[0-5]\\d$')).nullable().optional(),
  reason: limitCodePoints(z.string().trim(), { maxLength: 200 }).nullable().optional(),
});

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

export const changeResultSchema = z.object({
  changeId: z.string(),
  status: z.enum(['applied', 'superseded', 'rejected']),
  statusCode: z.number().int().optional(),
  code: z.string().optional(),
  message: z.string().optional(),
});

export const pushResponseSchema = z.object({ results: z.array(changeResultSchema) });

export const pushRequestSchema = z.object({
  deviceId: z.uuid(),
  sentAt: z.iso.datetime(),
  changes: z.array(z.object({ changeId: z.string() }).catchall(z.any())).max(100),
});

export const personalBlockSchema = z.object({
  id: z.uuid(),
  type: z.enum(['workshop', 'travel', 'timeoff', 'other']),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  allDay: z.boolean(),
  startTime: z.string().regex(new RegExp('^([01]\\d|2[0-3]):[0-5]\\d$')).nullable(),
  endTime: z.string().regex(new RegExp('^([01]\\d|2[0-3]):[0-5]\\d$')).nullable(),
  reason: limitCodePoints(z.string().trim(), { maxLength: 200 }).nullable(),
  userId: z.uuid(),
  updatedAt: z.iso.datetime(),
});

export const travelLegSchema = z.object({
  id: z.uuid(),
  mode: z.enum(['flight', 'train', 'car', 'ferry']),
  fromText: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 200 }),
  toText: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 200 }),
  departAt: z.iso.datetime(),
  departTz: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 64 }),
  arriveAt: z.iso.datetime(),
  arriveTz: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 64 }),
  eventId: z.uuid().nullable(),
  blockId: z.uuid().nullable(),
  teamId: z.uuid().nullable(),
  membershipId: z.uuid().nullable(),
  bookingRef: limitCodePoints(z.string().trim(), { maxLength: 80 }),
  note: limitCodePoints(z.string().trim(), { maxLength: 1000 }),
  ownerUserId: z.uuid().nullable(),
  updatedAt: z.iso.datetime(),
});

export const inviteSchema = z.object({
  id: z.uuid(),
  teamId: z.uuid(),
  teamName: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  teamColour: z.string().regex(new RegExp('^#[0-9A-Fa-f]{6}$')),
  role: z.enum(['manager', 'crew']),
  jobTitle: limitCodePoints(z.string().trim(), { maxLength: 80 }),
});

export const teamSchema = z.object({
  id: z.uuid(),
  name: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  colour: z.string().regex(new RegExp('^#[0-9A-Fa-f]{6}$')),
  createdBy: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const membershipSchema = z.object({
  id: z.uuid(),
  teamId: z.uuid(),
  inviteEmail: limitCodePoints(z.string().trim().check(z.email()), { maxLength: 254 }).nullable(),
  role: z.enum(['manager', 'crew']),
  jobTitle: limitCodePoints(z.string().trim(), { maxLength: 80 }),
  status: z.enum(['invited', 'active', 'declined', 'removed']),
  userId: z.uuid().nullable(),
  displayName: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }).nullable(),
  updatedAt: z.iso.datetime(),
});

export const vehicleSchema = z.object({
  id: z.uuid(),
  teamId: z.uuid(),
  kind: z.enum(['racecar', 'truck']),
  label: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  plateOrNumber: limitCodePoints(z.string().trim(), { maxLength: 80 }),
  driverMembershipId: z.uuid().nullable(),
  eventIds: z.array(z.uuid()).max(2000),
  updatedAt: z.iso.datetime(),
});

export const busyRangeSchema = z.object({
  userId: z.uuid(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
});

export const eventSchema = z.object({
  id: z.uuid(),
  name: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  venueName: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  venueTz: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 64 }),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  teamId: z.uuid().nullable(),
  venueAddress: limitCodePoints(z.string().trim(), { maxLength: 200 }),
  venueLat: z.number().gte(-90).lte(90).nullable(),
  venueLng: z.number().gte(-180).lte(180).nullable(),
  status: z.enum(['draft', 'published', 'cancelled']),
  ownerUserId: z.uuid().nullable(),
  publishedAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime(),
});

export const eventAssignmentSchema = z.object({
  id: z.uuid(),
  eventId: z.uuid(),
  membershipId: z.uuid(),
  updatedAt: z.iso.datetime(),
});

export const sessionSchema = z.object({
  id: z.uuid(),
  eventId: z.uuid(),
  title: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  kind: z.enum(['practice', 'qualifying', 'race', 'other']),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  location: limitCodePoints(z.string().trim(), { maxLength: 200 }),
  note: limitCodePoints(z.string().trim(), { maxLength: 1000 }),
  isTimeConfirmed: z.boolean(),
  updatedAt: z.iso.datetime(),
});

export const scheduleItemSchema = z.object({
  id: z.uuid(),
  eventId: z.uuid(),
  title: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime().nullable(),
  location: limitCodePoints(z.string().trim(), { maxLength: 200 }),
  note: limitCodePoints(z.string().trim(), { maxLength: 1000 }),
  isTimeConfirmed: z.boolean(),
  assigneeIds: z.array(z.uuid()).max(500),
  needsAssignee: z.boolean(),
  updatedAt: z.iso.datetime(),
});

export const mealSchema = z.object({
  id: z.uuid(),
  eventId: z.uuid(),
  kind: z.enum(['breakfast', 'lunch', 'dinner']),
  startsAt: z.iso.datetime(),
  location: limitCodePoints(z.string().trim(), { maxLength: 200 }),
  note: limitCodePoints(z.string().trim(), { maxLength: 1000 }),
  updatedAt: z.iso.datetime(),
});

export const hotelSchema = z.object({
  id: z.uuid(),
  eventId: z.uuid(),
  name: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  checkIn: z.iso.date(),
  checkOut: z.iso.date(),
  address: limitCodePoints(z.string().trim(), { maxLength: 200 }),
  note: limitCodePoints(z.string().trim(), { maxLength: 1000 }),
  memberIds: z.array(z.uuid()).max(500),
  isWholeCrew: z.boolean(),
  updatedAt: z.iso.datetime(),
});

export const scopeRowsSchema = z.object({
  users: z.array(userSchema).optional(),
  personalBlocks: z.array(personalBlockSchema).optional(),
  travelLegs: z.array(travelLegSchema).optional(),
  invites: z.array(inviteSchema).optional(),
  teams: z.array(teamSchema).optional(),
  memberships: z.array(membershipSchema).optional(),
  vehicles: z.array(vehicleSchema).optional(),
  busyRanges: z.array(busyRangeSchema).optional(),
  events: z.array(eventSchema).optional(),
  eventAssignments: z.array(eventAssignmentSchema).optional(),
  sessions: z.array(sessionSchema).optional(),
  scheduleItems: z.array(scheduleItemSchema).optional(),
  meals: z.array(mealSchema).optional(),
  hotels: z.array(hotelSchema).optional(),
});

export const scopeSchema = z.object({
  key: z.string(),
  version: z.string(),
  rows: scopeRowsSchema,
});

export const pullResponseSchema = z.object({
  pulledAt: z.iso.datetime(),
  manifestHash: z.string(),
  manifest: z.record(z.string(), z.string()).optional(),
  scopes: z.array(scopeSchema),
});

export const createTeamRequestSchema = z.object({
  name: limitCodePoints(z.string().trim(), { minLength: 1, maxLength: 80 }),
  colour: z.string().regex(new RegExp('^#[0-9A-Fa-f]{6}$')),
  id: z.uuid().optional(),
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
  'POST /sync/push': { status: 200, schema: pushResponseSchema },
  'GET /sync/pull': { status: 200, schema: pullResponseSchema },
  'POST /teams': { status: 201, schema: teamSchema },
  'DELETE /teams/{teamId}': { status: 204, schema: null },
  'POST /teams/{teamId}/leave': { status: 204, schema: null },
  'POST /invites/{membershipId}/accept': { status: 204, schema: null },
  'POST /invites/{membershipId}/decline': { status: 204, schema: null },
  'POST /invites/{membershipId}/resend': { status: 204, schema: null },
  'GET /health': { status: 200, schema: healthResponseSchema },
};
