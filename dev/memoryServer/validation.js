import { ApiError } from '../../server/src/errors';
import * as generatedSchemas from '../../src/api/generated/schemas';

/** The generated schema of an OpenAPI component, such as 'LoginRequest' or 'eventFields'. */
export function getSchema(componentName) {
  return generatedSchemas[`${componentName[0].toLowerCase()}${componentName.slice(1)}Schema`];
}

export function validate(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) {
    const details = error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
    throw new ApiError('VALIDATION_FAILED', 'The value does not match its schema', details);
  }
  return data;
}
