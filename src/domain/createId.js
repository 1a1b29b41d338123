import { v4 as createUuid } from 'uuid';

/** Returns a random UUID. Rows get their id on the device, so they can be created offline. */
export function createId() {
  return createUuid();
}
