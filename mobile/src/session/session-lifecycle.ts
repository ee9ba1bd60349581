import { Refusal, type User } from '@couples/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createApiClient, type ApiCall } from '../services/api-client';
import { notifier } from '../services/notifier';
import { resetPreferences, usePreferences } from '../services/preferences';
import { openWebSocket, SERVER_URL } from '../services/server';
import { adaptSocket } from '../services/socket';
import { systemClock } from '../sync/ports';
import { householdsWithQueue } from '../sync/storage-keys';
import { Workspace } from '../sync/workspace';
import { accountOf, askServer, readAccount, useSession, writeAccount, type Account } from './session-store';

async function openWorkspace({ token, userId }: Account, householdId: string): Promise<Workspace> {
  const workspace = new Workspace(
    { userId, householdId },
    {
      storage: AsyncStorage,
      api: createApiClient(SERVER_URL, token),
      openSocket: (events) => adaptSocket(openWebSocket(token), events),
      clock: systemClock,
      newId: randomUUID,
    },
  );
  workspace.store.subscribe(({ ended, waiting, refused }, before) => {
    if (ended === before.ended || useSession.getState().workspace !== workspace) return;
    if (ended === 'signedOut') void expireSession();
    // With unsent edits, the user sees them first.
    else if (waiting + refused === 0) void forgetHousehold();
  });
  await workspace.open();
  return workspace;
}

async function enter(account: Account): Promise<void> {
  if (usePreferences.getState().userId !== account.userId) resetPreferences(account.userId);
  // Edits left in a household that the user is no longer in are shown to them before they go on.
  const queued = await householdsWithQueue(AsyncStorage, account.userId);
  const householdId = queued.find((id) => id !== account.householdId) ?? account.householdId;
  await useSession.getState().workspace?.close();
  const workspace = householdId ? await openWorkspace(account, householdId) : undefined;
  useSession.setState({ isLoading: false, account, workspace, notice: undefined });
}

export async function enterAndRemember(account: Account): Promise<void> {
  await writeAccount(account);
  await enter(account);
}

/** Opens from what the phone has stored, without waiting for the network. */
export async function resumeSession(): Promise<void> {
  const [account] = await Promise.all([readAccount(), usePreferences.persist.rehydrate()]);
  if (account) await enter(account);
  else useSession.setState({ isLoading: false });
}

/** Finds a household that the user entered on another phone, or by a call whose answer was lost. */
export async function lookForHousehold(): Promise<void> {
  const user = await askAsUser<User>({ method: 'GET', path: '/me' }).catch(() => undefined);
  const { account, workspace } = useSession.getState();
  if (user?.householdId && account && !workspace) await enterAndRemember(accountOf(account.token, user));
}

export async function askAsUser<Body>(call: ApiCall): Promise<Body> {
  try {
    return await askServer<Body>(call);
  } catch (error) {
    if (error instanceof Refusal && error.status === 401) await expireSession();
    throw error;
  }
}

export async function forgetHousehold(): Promise<void> {
  const { account, workspace } = useSession.getState();
  if (!account || !workspace) return;
  const householdId = account.householdId === workspace.identity.householdId ? null : account.householdId;
  useSession.setState({ isLoading: true, workspace: undefined });
  await Promise.all([workspace.forget(), notifier.clear()]);
  usePreferences.setState({ drafts: {}, expandedTaskIds: [], chosenLists: {} });
  await enterAndRemember({ ...account, householdId });
}

/** The server ended the session. The queue stays for when the same user is back. */
async function expireSession(): Promise<void> {
  const { account, workspace } = useSession.getState();
  const hasUnsent = (workspace?.outbox.size ?? 0) > 0;
  const notice = `You were signed out.${hasUnsent ? ' Sign in again to send the edits that are waiting.' : ''}`;
  useSession.setState({ account: undefined, workspace: undefined, notice });
  // Another tab may have signed in since.
  if ((await readAccount())?.token === account?.token) await writeAccount(undefined);
  await Promise.all([workspace?.forgetRecords(), notifier.clear()]);
}

export async function forgetAccount(): Promise<void> {
  const { workspace } = useSession.getState();
  useSession.setState({ account: undefined, workspace: undefined, notice: undefined });
  await Promise.all([writeAccount(undefined), workspace?.forget(), notifier.clear()]);
  resetPreferences(null);
}
