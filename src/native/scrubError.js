const NAME_PATTERN = /^\w*Error$/;
const CODE_PATTERN = /^([A-Z][A-Z_]*|\d{1,4})$/;
const FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/**
 * Returns an Error with only the class name, error code and stack frames of `thrownValue`.
 * Messages can quote SQL, form input or rows, and no pattern recognizes a name or a private
 * reason, so the message is dropped whole.
 */
export function scrubError(thrownValue) {
  if (!(thrownValue instanceof Error)) {
    return new Error(`Thrown value of type ${typeof thrownValue}`);
  }

  const name = NAME_PATTERN.test(thrownValue.name) ? thrownValue.name : 'Error';
  const code = CODE_PATTERN.test(thrownValue.code) ? thrownValue.code : null;
  // The stack starts with the message, whose lines can look like frames.
  const messageLines = new Set(String(thrownValue.message).split('\n'));
  const frames = String(thrownValue.stack)
    .split('\n')
    .filter(line => FRAME_PATTERN.test(line) && !messageLines.has(line));

  const scrubbedError = new Error(code === null ? name : `${name} ${code}`);
  scrubbedError.name = name;
  scrubbedError.code = code;
  scrubbedError.stack = [scrubbedError.message, ...frames].join('\n');
  return scrubbedError;
}
