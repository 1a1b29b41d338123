import { useContext } from 'react';
import { ClientContext } from './ClientContext';

/** The `services` object that App received. */
export function useServices() {
  return useContext(ClientContext).services;
}
