import { scrubError } from './scrubError';

const HERMES_FRAMES = [
  '    at saveBlock (address at index.android.bundle:1:482913)',
  '    at apply (native)',
].join('\n');

function buildError(message, properties = {}) {
  const stack = `TypeError: ${message}\n${HERMES_FRAMES}`;
  return Object.assign(new TypeError(message), { stack }, properties);
}

test('keeps the class name and frames and drops the message', () => {
  const error = scrubError(buildError('Invalid reason "family"'));

  expect(error.message).toBe('TypeError');
  expect(error.stack).toBe(`TypeError\n${HERMES_FRAMES}`);
});

test('drops message lines that look like frames', () => {
  const error = scrubError(buildError('Invalid note: meet\n  at the clinic 09:30:00'));

  expect(error.stack).toBe(`TypeError\n${HERMES_FRAMES}`);
});

test.each([
  ['NETWORK_ERROR', 'TypeError NETWORK_ERROR'],
  [19, 'TypeError 19'],
  ['alex@example.com', 'TypeError'],
])('reports the code %p as "%s"', (code, expectedMessage) => {
  expect(scrubError(buildError('failed', { code })).message).toBe(expectedMessage);
});

test('drops causes, details and a name that is not a class name', () => {
  const properties = { name: 'Alex', cause: new Error('family'), details: ['family'] };

  const error = scrubError(buildError('failed', properties));

  expect({ ...error, cause: error.cause }).toEqual({ name: 'Error', code: null });
});

test('reports only the type of a value that is not an Error', () => {
  expect(scrubError('family').message).toBe('Thrown value of type string');
});

test('keeps the code and frames of an error that is scrubbed twice', () => {
  const error = scrubError(scrubError(buildError('failed', { code: 19 })));

  expect(error.stack).toBe(`TypeError 19\n${HERMES_FRAMES}`);
});
