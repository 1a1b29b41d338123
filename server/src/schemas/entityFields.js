import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from './primitives.js';

const MAX_MEMBER_COUNT = 500;

export const optionalNameSchema = createTextSchema({ maxLength: 80 });

export const shortTextSchema = createTextSchema({ maxLength: 200 });

export const noteSchema = createTextSchema({ maxLength: 1000 });

export const membershipIdsSchema = z.array(idSchema).max(MAX_MEMBER_COUNT);

/**
 * Returns the two schemas of an entity: `fields` is what a create carries, and `row` is what a pull
 * returns. Rules that span fields are database constraints, since an update carries only a subset.
 *
 * @param {string} name The OpenAPI component name of the row.
 * @param {object} shapes `required` and `optional` are the fields of a create. `serverSet` adds or
 *   overrides fields of the row.
 */
export function createEntitySchemas(name, { required, optional = {}, serverSet }) {
  const optionalShape = z.object(optional).partial().shape;
  return {
    fields: z.object({ ...required, ...optionalShape }).meta({ id: `${name}Fields` }),
    row: z
      .object({ id: idSchema, ...required, ...optional, ...serverSet, updatedAt: instantSchema })
      .meta({ id: name }),
  };
}
