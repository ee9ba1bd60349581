import { Refusal, type User } from '@couples/domain';
import { randomUUID } from 'expo-crypto';
import type { ApiCall } from '../services/api-client';
import { REDIRECT_URI } from '../services/server';
import { askAsUser, enterAndRemember, forgetAccount, forgetHousehold } from './session-lifecycle';
import { accountOf, askServer, useSession } from './session-store';

/** A call keeps its key until it has been answered, so that trying again after a lost answer does it once. */
const unanswered = new Map<string, string>();

async function askOnce<Body>(call: ApiCall): Promise<Body> {
  const name = JSON.stringify(call);
  const idempotencyKey = unanswered.get(name) ?? randomUUID();
  unanswered.delete(name);
  return askAsUser<Body>({ ...call, idempotencyKey }).catch((error: unknown) => {
    if (!(error instanceof Refusal)) unanswered.set(name, idempotencyKey);
    throw error;
  });
}

export async function signIn(code: string, codeVerifier: string): Promise<void> {
  const body = { code, codeVerifier, redirectUri: REDIRECT_URI };
  const { token, user } = await askServer<{ token: string; user: User }>({
    method: 'POST',
    path: '/auth/session',
    body,
  });
  await enterAndRemember(accountOf(token, user));
}

/** Works offline too: the token is gone from the phone either way. */
export async function signOut(): Promise<void> {
  const token = useSession.getState().account?.token;
  await forgetAccount();
  await askServer({ method: 'DELETE', path: '/auth/session' }, token).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  // The socket closes before the answer comes, and may have taken the workspace out of the session by then.
  const { workspace } = useSession.getState();
  await askAsUser({ method: 'DELETE', path: '/me' });
  await Promise.all([forgetAccount(), workspace?.forget()]);
}

export async function renameUser(displayName: string): Promise<void> {
  await askAsUser({ method: 'PATCH', path: '/me', body: { displayName } });
}

async function enterHousehold(path: string, body: object): Promise<void> {
  const { id } = await askOnce<{ id: string }>({ method: 'POST', path, body });
  const { account } = useSession.getState();
  if (account) await enterAndRemember({ ...account, householdId: id });
}

export function createHousehold(name: string): Promise<void> {
  return enterHousehold('/households', { name });
}

export function joinHousehold(code: string): Promise<void> {
  return enterHousehold('/households/join', { code });
}

export async function renewInvite(householdId: string): Promise<void> {
  await askOnce({ method: 'POST', path: `/households/${householdId}/invite` });
}

export async function leaveHousehold(householdId: string): Promise<void> {
  await askOnce({ method: 'POST', path: `/households/${householdId}/leave` });
  await forgetHousehold();
}
