import type { Session } from '@emt/client';
import { createContext } from 'react';
import { useProvided } from './services';

export type Account = Exclude<Session, { state: 'signed_out' }>;

export const AccountContext = createContext<Account | null>(null);

/** The signed-in employee and their company. Every screen but the first sign-in has one. */
export const useAccount = (): Account => useProvided(AccountContext);
