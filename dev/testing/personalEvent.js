import { createAccount } from '../api/account.mjs';
import { createMemoryServer } from '../memoryServer/createMemoryServer';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

const SATURDAY_MORNING = '2027-05-08T06:00:00.000Z';

/**
 * Renders Season for an account with one personal event, on that event's Saturday. `rows` are
 * `[entity, fields]` pairs; all but a personal block belong to the event.
 */
export async function renderPersonalEvent(rows = [], serviceOptions = {}) {
  const account = await createAccount(createMemoryServer());
  const event = await account.create('event');
  for (const [entity, fields] of rows) {
    const parent = entity === 'personalBlock' ? {} : { eventId: event.id };
    await account.create(entity, { ...parent, ...fields });
  }
  const app = await renderApp({ account, now: SATURDAY_MORNING, ...serviceOptions });
  return {
    ...app,
    account,
    openWeekend: () => pressButton(new RegExp(event.name)),
    pullSessions: async () => (await account.pullScope(`event:${event.id}`)).sessions,
  };
}
