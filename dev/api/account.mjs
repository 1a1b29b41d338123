import { randomUUID } from 'node:crypto';
import { getTestEmail, TEST_PASSWORD } from '../testLogins.mjs';
import { buildCreate, buildPushBody } from './changes.mjs';
import { requestBody } from './request.mjs';

const MAX_PUSH_CHANGE_COUNT = 100;

export function createUniqueEmail() {
  return getTestEmail(`crew-${randomUUID().slice(0, 8)}`);
}

/** One signed-in user of the API. Every method throws when the server refuses. */
class Account {
  deviceId = randomUUID();

  constructor(backend, { password, user, accessToken, refreshToken }) {
    Object.assign(this, { backend, password, user, accessToken, refreshToken });
    this.id = user.id;
    this.email = user.email;
  }

  request(route, body) {
    return requestBody(this.backend, route, { body, accessToken: this.accessToken });
  }

  /** Pushes any number of `{ entity, operation, entityId, fields }`, in order. */
  async push(changes) {
    for (let startIndex = 0; startIndex < changes.length; startIndex += MAX_PUSH_CHANGE_COUNT) {
      const batch = changes.slice(startIndex, startIndex + MAX_PUSH_CHANGE_COUNT);
      const { results } = await this.request(
        'POST /sync/push',
        buildPushBody(this.deviceId, batch),
      );
      const failedIndex = results.findIndex(result => result.status !== 'applied');
      if (failedIndex !== -1) {
        const [change, result] = [batch, results].map(list => JSON.stringify(list[failedIndex]));
        throw new Error(`Change ${change} was not applied: ${result}`);
      }
    }
  }

  /** Creates a row, with defaults for omitted fields, and returns `{ id, ...fields }`. */
  async create(entity, fields) {
    const change = buildCreate(entity, fields);
    await this.push([change]);
    return { id: change.entityId, ...change.fields };
  }

  update(entity, entityId, fields) {
    return this.push([{ entity, operation: 'update', entityId, fields }]);
  }

  delete(entity, entityId) {
    return this.push([{ entity, operation: 'delete', entityId, fields: {} }]);
  }

  /** The rows of one scope, or undefined when the user cannot see it. */
  async pullScope(scopeKey) {
    const { scopes } = await this.request(`GET /sync/pull?scopes=${scopeKey}`);
    return scopes.find(scope => scope.key === scopeKey)?.rows;
  }

  /** Returns the team plus `membership`, which is this user's. */
  async createTeam({ name = 'Nordkamm Racing', colour = '#E8442E' } = {}) {
    const team = await this.request('POST /teams', { name, colour });
    const { memberships } = await this.pullScope(`team:${team.id}`);
    return { ...team, membership: memberships[0] };
  }

  /** Returns the invited membership. `fields` may hold `role` and `jobTitle`. */
  invite(team, inviteEmail, fields) {
    return this.create('membership', { teamId: team.id, inviteEmail, ...fields });
  }

  /** Invites `account`, accepts on its behalf, and returns the active membership. */
  async addMember(team, account, fields) {
    const membership = await this.invite(team, account.email, fields);
    await account.request(`POST /invites/${membership.id}/accept`);
    return { ...membership, userId: account.id };
  }

  /** Creates an event, published unless `fields` says otherwise, and assigns `memberships`. */
  async createTeamEvent(team, fields, memberships = []) {
    const event = await this.create('event', { teamId: team.id, ...fields });
    await this.push(
      memberships.map(({ id }) =>
        buildCreate('eventAssignment', { eventId: event.id, membershipId: id }),
      ),
    );
    return event;
  }
}

/** Signs in to an existing account, as a further device with its own tokens. */
export async function signIn(backend, { email, password = TEST_PASSWORD }) {
  const login = await requestBody(backend, 'POST /auth/login', { body: { email, password } });
  return new Account(backend, { ...login, password });
}

/** Signs up and verifies the address with the mailed code. */
export async function createAccount(
  backend,
  {
    email = createUniqueEmail(),
    password = TEST_PASSWORD,
    displayName = 'Alex Morgan',
    homeTz = 'Europe/Berlin',
  } = {},
) {
  await requestBody(backend, 'POST /auth/signup', {
    body: { email, password, displayName, homeTz },
  });
  const code = await backend.mailSink.waitForCode(email);
  const login = await requestBody(backend, 'POST /auth/verify', {
    body: { email, password, code },
  });
  return new Account(backend, { ...login, password });
}
