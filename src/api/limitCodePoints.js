/**
 * Adds length limits in Unicode code points, as the server counts them; zod's own count UTF-16
 * units. Reports zod's `too_small` and `too_big` issues, and exposes the limits as `schema.meta()`.
 */
export function limitCodePoints(stringSchema, { minLength = 0, maxLength = Infinity }) {
  return stringSchema
    .check(({ value, issues }) => {
      // A code point has one or two UTF-16 units, so most strings need no exact count.
      if (value.length <= maxLength && value.length >= minLength * 2) {
        return;
      }
      const codePointCount = [...value].length;
      const issue = { origin: 'string', inclusive: true, input: value, continue: true };
      if (codePointCount < minLength) {
        issues.push({ ...issue, code: 'too_small', minimum: minLength });
      } else if (codePointCount > maxLength) {
        issues.push({ ...issue, code: 'too_big', maximum: maxLength });
      }
    })
    .meta({ minLength, maxLength });
}
