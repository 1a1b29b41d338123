import fc from 'fast-check';
import { EDITS } from './edits.mjs';
import { FAULTS } from './network.mjs';

/** The user of each device. Users 0 and 2 have two phones. */
export const DEVICE_USER_INDEXES = [0, 0, 1, 2, 2, 3];

export const TEAM_ACTION_NAMES = [
  'createTeam',
  'deleteTeam',
  'leaveTeam',
  'acceptInvite',
  'declineInvite',
];

const STEP_COUNT = 30;
const HOUR_MS = 3_600_000;

const createTuple = (arbitrary, length) =>
  fc.array(arbitrary, { minLength: length, maxLength: length });

/** Yields null except with a probability of `percentage` in 100. */
const createOptional = (percentage, arbitrary) =>
  fc.oneof(
    { withCrossShrink: true },
    { weight: 100 - percentage, arbitrary: fc.constant(null) },
    { weight: percentage, arbitrary },
  );

// Shrinking removes steps and faults; a smaller choice would not simplify a failure.
const choice = fc.noShrink(fc.nat(999));
const deviceIndex = fc.nat(DEVICE_USER_INDEXES.length - 1);
const clockOffsetMs = fc.constantFrom(0, HOUR_MS, -HOUR_MS);

// Edits that need the fewest rows, and those that end a team's data, would otherwise dominate.
const RARE_EDIT_PATTERN = /^(delete|rename|removeMember|demote|createPersonal|createOwn)/;
const WEIGHTED_EDIT_NAMES = Object.keys(EDITS).flatMap(name =>
  Array(RARE_EDIT_PATTERN.test(name) ? 1 : 3).fill(name),
);

const edit = fc.noShrink(
  fc.record({
    editNames: createTuple(fc.constantFrom(...WEIGHTED_EDIT_NAMES), 3),
    // Choice 0 is the oldest row, so that devices often edit the same one.
    choices: createTuple(fc.oneof(fc.constant(0), choice), 7),
  }),
);

const fault = fc.record({
  // The two commit faults apply only to a push, so they are drawn more often.
  name: fc.constantFrom(...Object.keys(FAULTS), 'failedCommit', 'lateCommit'),
  otherDeviceIndex: deviceIndex,
  edit,
});

/** One device's turn. Its parts run in this order, and each can be absent. */
const step = fc.record({
  deviceIndex,
  hasExpiredTokens: createOptional(2, fc.constant(true)),
  hasRevokedTokens: createOptional(1, fc.constant(true)),
  deliversDelayedRequest: createOptional(20, fc.constant(true)),
  clockOffsetMs: createOptional(3, clockOffsetMs),
  callCountUntilCrash: createOptional(20, fc.nat(90)),
  outboxAction: createOptional(
    25,
    fc.record({ name: fc.constantFrom('applyAgain', 'applyAgain', 'discard'), choice }),
  ),
  edits: fc.array(edit, { maxLength: 4 }),
  teamAction: createOptional(
    30,
    fc.record({
      // Accepting is the most frequent, so that teams keep members.
      name: fc.constantFrom(
        ...TEAM_ACTION_NAMES,
        'declineInvite',
        ...Array(8).fill('acceptInvite'),
      ),
      choice,
    }),
  ),
  isSynced: createOptional(55, fc.constant(true)),
  // One element for each of the step's first requests.
  faults: createTuple(createOptional(30, fault), 4),
});

export const scenarioArbitrary = fc.record({
  clockOffsetsMs: createTuple(clockOffsetMs, DEVICE_USER_INDEXES.length),
  setUpChoices: createTuple(choice, 31),
  steps: createTuple(createOptional(99, step), STEP_COUNT),
});
