import type { Client, Live } from '@emt/client';
import { createContext, use, useSyncExternalStore, type Context } from 'react';
import type { Platform } from '../platform/platform';

export interface Services {
  client: Client;
  platform: Platform;
}

export const ServicesContext = createContext<Services | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A screen was rendered outside the provider that it needs.');
  return value;
}

export const useClient = (): Client => useProvided(ServicesContext).client;

export const usePlatform = (): Platform => useProvided(ServicesContext).platform;

export const useLive = <Value>(live: Live<Value>): Value => useSyncExternalStore(live.subscribe, live.get);
