import {createContext, use} from 'react';
import type {Client} from '../client';

export const ClientContext = createContext<Client | null>(null);

/** The signed-in account's connection to the server. */
export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient needs a signed-in account');
  return client;
}
