import { deleteAccount, leaveHousehold, signOut } from '../../session/account-actions';
import { useSession } from '../../session/session-store';
import { confirm, showMenu } from '../../stores/dialogs';
import { showToast } from '../../stores/toasts';
import { activeMembers } from '../../utils/members';
import { counted } from '../../utils/wording';

function unsentWarning(): string {
  const { outbox } = useSession.getState().workspace ?? {};
  const count = outbox ? outbox.size + outbox.refusedCount : 0;
  return count > 0 ? `${counted(count, 'unsent edit')} will be lost.` : '';
}

function leavingWarning(): string {
  const { workspace } = useSession.getState();
  if (!workspace) return '';
  return activeMembers(workspace.view).length > 1
    ? 'What you shared stays with the others, and your open tasks become unassigned.'
    : 'You are the last member, so the household and everything in it will be deleted for good.';
}

function ask(title: string, sentences: string[], action: string, act: () => Promise<void>): void {
  const onConfirm = (): void => void act().catch((error: Error) => showToast(error.message));
  confirm({ title, message: sentences.filter(Boolean).join(' '), action, onConfirm });
}

export function askToSignOut(): void {
  const { workspace } = useSession.getState();
  const hasOnlyCopy = workspace?.store.getState().stranded ?? workspace?.recovery.store.getState().offer;
  const sentences = hasOnlyCopy
    ? ['This phone has data that the server has lost. Signing out erases it.', unsentWarning()]
    : [unsentWarning() || 'Your data stays on the server, and leaves this phone.'];
  ask('Sign out?', sentences, 'Sign out', signOut);
}

export function askToLeave(householdId: string): void {
  ask('Leave this household?', [unsentWarning(), leavingWarning()], 'Leave household', () =>
    leaveHousehold(householdId),
  );
}

export function askToDeleteAccount(): void {
  const erased = 'Your email, password and private lists will be erased. This cannot be undone.';
  ask('Delete your account?', [unsentWarning(), erased, leavingWarning()], 'Delete account', deleteAccount);
}

export function showAccountMenu(title: string): void {
  showMenu(title, [
    { label: 'Sign out', icon: 'log-out', onPress: askToSignOut },
    { label: 'Delete account', icon: 'trash-2', isDanger: true, onPress: askToDeleteAccount },
  ]);
}
