import { Refusal, type User } from '@couples/domain';
import { create } from 'zustand';
import { createApiClient, type ApiCall } from '../services/api-client';
import { deleteItemAsync, getItemAsync, setItemAsync } from '../services/secure-storage';
import { SERVER_URL } from '../services/server';
import type { Workspace } from '../sync/workspace';

const ACCOUNT_KEY = 'v1.account';

export interface Account {
  token: string;
  userId: string;
  email: string;
  householdId: string | null;
}

interface Session {
  isLoading: boolean;
  account?: Account;
  workspace?: Workspace;
  /** Why the user is looking at the sign-in screen, if it was not their choice. */
  notice?: string;
}

export const useSession = create<Session>(() => ({ isLoading: true }));

export function accountOf(token: string, { id, email, householdId }: User): Account {
  return { token, userId: id, email, householdId };
}

export async function readAccount(): Promise<Account | undefined> {
  // A keychain that cannot be read, as after a restore to a new phone, means signing in again.
  return getItemAsync(ACCOUNT_KEY)
    .then((text) => (text ? (JSON.parse(text) as Account) : undefined))
    .catch(() => undefined);
}

export function writeAccount(account: Account | undefined): Promise<void> {
  return account ? setItemAsync(ACCOUNT_KEY, JSON.stringify(account)) : deleteItemAsync(ACCOUNT_KEY);
}

/** The server is there, and has said why it cannot serve this app. */
export class ServerProblem extends Error {}

const UNREACHABLE = 'Cannot reach the server. Check your connection and try again.';

/** A call that is not queued: it works now, or throws with the reason. */
export async function askServer<Body>(call: ApiCall, token = useSession.getState().account?.token): Promise<Body> {
  const reply = await createApiClient(SERVER_URL, token)<Body>(call);
  if (reply.kind === 'ok') return reply.body;
  if (reply.kind === 'refused') throw new Refusal(reply.status as Refusal['status'], reply.message);
  throw reply.problem ? new ServerProblem(reply.problem) : new Error(UNREACHABLE);
}
