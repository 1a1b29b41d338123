import { createApiClient } from './createApiClient';
import { signUpRequestSchema } from './generated/schemas';

function sendSignUp(fetch) {
  const api = createApiClient({ apiUrl: 'http://api.gridcall.test', fetch });
  return api.sendRequest('POST /auth/signup', { body: {} });
}

afterEach(() => jest.useRealTimers());

test('aborts after 15 seconds when the body stalls behind the headers', async () => {
  jest.useFakeTimers();
  const fetch = jest.fn(async () => new Response(new ReadableStream(), { status: 202 }));
  const outcome = sendSignUp(fetch).catch(error => error);

  await jest.advanceTimersByTimeAsync(14_999);
  const { signal } = fetch.mock.calls[0][0];
  expect(signal.aborted).toBe(false);

  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toMatchObject({ code: 'NETWORK_ERROR', isTimeout: true });
  expect(signal.aborted).toBe(true);
});

test('refuses a 200 from a route that answers 202', async () => {
  await expect(sendSignUp(async () => Response.json({}))).rejects.toMatchObject({
    code: 'NETWORK_ERROR',
  });
});

test("keeps the status of a proxy's error page", async () => {
  await expect(
    sendSignUp(async () => new Response('Bad Gateway', { status: 502 })),
  ).rejects.toMatchObject({ code: 'NETWORK_ERROR', status: 502 });
});

describe('generated length limits', () => {
  const { displayName, password } = signUpRequestSchema.shape;

  test('count an emoji as one character', () => {
    expect(displayName.safeParse('🏁'.repeat(80)).success).toBe(true);
    expect(displayName.safeParse('🏁'.repeat(81)).error.issues).toMatchObject([
      { code: 'too_big', maximum: 80 },
    ]);
  });

  test('refuse five emoji as a ten-character password', () => {
    expect(password.safeParse('🏁'.repeat(5)).error.issues).toMatchObject([
      { code: 'too_small', minimum: 10 },
    ]);
  });

  test('count a name after trimming', () => {
    expect(displayName.safeParse('   ').success).toBe(false);
  });

  test('keep the spaces of a password', () => {
    expect(password.parse(' lights out ')).toBe(' lights out ');
  });
});
