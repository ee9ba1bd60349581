import { Refusal, type User } from '@couples/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ApiCall } from '../services/api-client';
import { notifier } from '../services/notifier';
import { resetPreferences, usePreferences } from '../services/preferences';
import { householdsWithQueue, workspacePrefix } from '../sync/storage-keys';
import type { Workspace } from '../sync/workspace';
import { offerToBringOver } from './bring-over';
import { deviceWorkspace } from './device-workspace';
import { copiesKeptFor, keepCopy, unmarkCopy, type KeptCopy } from './kept-copies';
import { accountOf, askServer, readAccount, useSession, writeAccount, type Account } from './session-store';

async function openWorkspace(
  { token, userId, email }: Account,
  householdId: string,
  kept: KeptCopy[],
): Promise<Workspace> {
  const workspace = deviceWorkspace({ userId, householdId }, token);
  workspace.store.subscribe(({ ended, stranded, hasSynced, waiting, refused }, before) => {
    if (stranded && !before.stranded) void keepCopy({ ...workspace.identity, email });
    if (!stranded && before.stranded) void unmarkCopy(workspace.identity);
    if (hasSynced && !before.hasSynced) void takeUpCopies(kept, workspace, token);
    if (ended === before.ended || useSession.getState().workspace !== workspace) return;
    if (ended === 'signedOut') void expireSession();
    // With unsent edits, the user sees them first.
    else if (waiting + refused === 0) void forgetHousehold();
  });
  await workspace.open();
  return workspace;
}

async function takeUpCopies(kept: KeptCopy[], workspace: Workspace, token: string): Promise<void> {
  for (const copy of kept) {
    if (workspacePrefix(copy) === workspacePrefix(workspace.identity)) await unmarkCopy(copy);
    else if (!copy.wasOffered) {
      await offerToBringOver(
        deviceWorkspace(copy, token),
        workspace,
        () => void keepCopy({ ...copy, wasOffered: true }),
      );
    }
  }
}

async function enter(account: Account): Promise<void> {
  const kept = await copiesKeptFor(account.email);
  const { userId: lastUserId } = usePreferences.getState();
  if (kept.some(({ userId }) => userId === lastUserId)) usePreferences.setState({ userId: account.userId });
  else if (lastUserId !== account.userId) resetPreferences(account.userId);
  // Edits left in a household that the user is no longer in are shown to them before they go on.
  const queued = await householdsWithQueue(AsyncStorage, account.userId);
  const isLeft = (id: string): boolean =>
    id !== account.householdId && !kept.some(({ householdId }) => householdId === id);
  const householdId = queued.find(isLeft) ?? account.householdId;
  const previous = useSession.getState().workspace;
  if (previous) {
    useSession.setState({ isLoading: true, workspace: undefined });
    await Promise.all([previous.close(), notifier.clear()]);
  }
  const workspace = householdId ? await openWorkspace(account, householdId, kept) : undefined;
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
    // A workspace finds out first whether the session was ended or lost.
    if (error instanceof Refusal && error.status === 401)
      await (useSession.getState().workspace?.wake() ?? expireSession());
    throw error;
  }
}

/** Goes on without a household that the server has lost. Its copy stays on the phone. */
export async function setHouseholdAside(): Promise<void> {
  const { account } = useSession.getState();
  if (account) await enterAndRemember({ ...account, householdId: null });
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

async function forgetOfferedCopies({ email, token }: Account): Promise<void> {
  for (const copy of await copiesKeptFor(email)) if (copy.wasOffered) await deviceWorkspace(copy, token).forget();
}

export async function forgetAccount(): Promise<void> {
  const { account, workspace } = useSession.getState();
  useSession.setState({ account: undefined, workspace: undefined, notice: undefined });
  await Promise.all([writeAccount(undefined), workspace?.forget(), notifier.clear()]);
  resetPreferences(null);
  if (account) await forgetOfferedCopies(account);
}
