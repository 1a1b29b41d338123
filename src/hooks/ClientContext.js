import { createContext } from 'react';

/** `{ services, client, timeStore }`, provided by ClientProvider. */
export const ClientContext = createContext(null);
