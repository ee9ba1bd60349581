import { rulesOf, type Refusal } from '@couples/domain';
import { confirm, type Confirmation } from '../../stores/dialogs';
import { showToast } from '../../stores/toasts';
import type { QueuedWrite } from '../../sync/queue/queued-write';
import type { Workspace } from '../../sync/workspace';
import { othersIn } from '../../utils/audience-wording';
import { capitalised, counted } from '../../utils/wording';
import { describeWrites, groupByRecord, verbOf, type WriteGroup } from '../../utils/write-wording';

const NAMED_DEPENDENTS = 3;

function reportFailures([first]: Refusal[]): void {
  if (first) showToast(`Still not saved: ${first.message}`);
}

export function retry(workspace: Workspace, entries: readonly QueuedWrite[]): void {
  reportFailures(workspace.refusals.retry(entries));
}

export function dismiss(workspace: Workspace, group: WriteGroup): void {
  showToast('Edit dismissed', workspace.refusals.dismiss(group));
}

/** The question to ask before sending refused writes in spite of what stopped them, if they can be. */
export function overruling(workspace: Workspace, group: WriteGroup): Confirmation | undefined {
  const stopped = group.find(({ reason }) => reason);
  if (!stopped) return undefined;
  const { write, reason, refusal } = stopped;
  const onConfirm = (): void => reportFailures(workspace.refusals.overrule(group, reason));
  if (reason === 'shared') {
    const message = `You made this edit in private. ${othersIn(workspace)} will see it.`;
    return {
      title: `Save it to the shared ${rulesOf(write.entity).label}?`,
      message,
      action: 'Save anyway',
      onConfirm,
    };
  }
  const title = `${describeWrites([stopped]).action} anyway?`;
  return { title, message: `${refusal}.`, action: `${capitalised(verbOf(write))} anyway`, onConfirm };
}

function dependentsWarning(dependents: readonly WriteGroup[]): string {
  if (dependents.length === 0) return '';
  const actions = dependents.slice(0, NAMED_DEPENDENTS).map((group) => describeWrites(group).action);
  const more = dependents.length > actions.length ? '…' : '.';
  return ` ${counted(dependents.length, 'other edit')} cannot be saved without it: ${actions.join(', ')}${more}`;
}

export function askToDiscard(workspace: Workspace, group: WriteGroup): void {
  const keys = group.map(({ key }) => key);
  const countUnsent = (): number =>
    workspace.outbox.pending().filter(({ key, unsent }) => unsent && keys.includes(key)).length;
  const wasUnsent = countUnsent() === keys.length;
  const fate = wasUnsent ? 'It will not be sent.' : 'It may have reached the server already. If it has, it stays.';
  confirm({
    title: 'Discard this edit?',
    message: fate + dependentsWarning(groupByRecord(workspace.dependentsOf(keys))),
    action: 'Discard',
    onConfirm() {
      if (wasUnsent && countUnsent() < keys.length) showToast('Too late to discard: it was sent meanwhile');
      else workspace.discard(keys);
    },
  });
}
