import { errorResponseSchema, successResponses } from '../../src/api/generated/schemas';
import { findRoute } from '../api/routes';
import { sendRequest } from '../api/request.mjs';

async function checkResponse(route, response) {
  const text = await response.text();
  if (!response.ok) {
    errorResponseSchema.parse(JSON.parse(text));
    expect(route?.statuses ?? [404]).toContain(response.status);
    return;
  }
  const { status, schema } = successResponses[route.name];
  expect(response.status).toBe(status);
  if (schema) {
    schema.parse(JSON.parse(text));
  } else {
    expect(text).toBe('');
  }
}

/** Returns `backend` with a fetch that fails for any response that openapi.json does not describe. */
export function withResponseValidation(backend) {
  return {
    ...backend,
    async fetch(url, options) {
      const response = await backend.fetch(url, options);
      await checkResponse(findRoute(options.method, new URL(url).pathname), response.clone());
      return response;
    },
  };
}

/** Sends a request, as `account` if there is one, and returns '<status> <code>' of its refusal. */
export async function getRefusal(backend, route, { body, account } = {}) {
  const response = await sendRequest(backend, route, { body, accessToken: account?.accessToken });
  return `${response.status} ${response.body?.code}`;
}
