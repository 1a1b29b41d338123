/**
 * @typedef {object} Backend The real or the in-memory server.
 * @property {string} apiUrl
 * @property {typeof fetch} fetch
 * @property {{ waitForCode(address: string): Promise<string> }} mailSink
 */

/** Sends `route`, such as 'POST /teams', and resolves with `{ status, body }` for any status. */
export async function sendRequest(backend, route, { body, accessToken } = {}) {
  const [method, path] = route.split(' ');
  const response = await backend.fetch(`${backend.apiUrl}${path}`, {
    method,
    headers: {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : undefined };
}

/** As sendRequest, but resolves with the body and throws for an error status. */
export async function requestBody(backend, route, options) {
  const { status, body } = await sendRequest(backend, route, options);
  if (status >= 400) {
    throw new Error(`${route} returned ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
