import { readLine, type ReadLine, type ReadPhrase } from '@couples/domain';
import { OWN_WEEK_START } from '../services/region';
import { allDrafts, putDraft, textOf, useDrafts, type FieldDraft } from '../stores/drafts';
import type { Workspace } from '../sync/workspace';
import { activeMembers } from '../utils/members';
import { hasLineBreak } from '../utils/pasted-text';
import { useNow } from './useNow';
import { useRecords, useView, useWorkspace } from './useWorkspace';

/** What a quick add's text says, if it is one line for a task. It goes by the screen's clock, so it agrees with the chips. */
export function readDraft({ view, identity }: Workspace, draft: FieldDraft | undefined): ReadLine | undefined {
  const text = textOf(draft);
  if (!draft?.target || hasLineBreak(text)) return undefined;
  const { entity, id } = draft.target;
  if (entity !== 'task' && view.get('list', id)?.kind !== 'task') return undefined;
  return readLine(text, {
    now: useNow.getState(),
    members: activeMembers(view),
    userId: identity.userId,
    weekStart: OWN_WEEK_START,
    isSubtask: entity === 'task',
    isPrivate: view.isPrivate(id),
    keptAsText: draft.keptAsText ?? [],
  });
}

export function usePhrases(key: string): ReadLine | undefined {
  const workspace = useWorkspace();
  const draft = useDrafts((drafts) => drafts[key]);
  // The same text reads differently when any of these changes.
  useNow();
  useRecords('member');
  useView((view) => draft?.target && view.get(draft.target.entity, draft.target.id) && view.isPrivate(draft.target.id));
  return readDraft(workspace, draft);
}

export function toggleKeptAsText(key: string, { words }: ReadPhrase): void {
  const draft = allDrafts()[key];
  if (!draft) return;
  const kept = draft.keptAsText ?? [];
  const keptAsText = kept.includes(words) ? kept.filter((other) => other !== words) : [...kept, words];
  putDraft(key, { ...draft, keptAsText });
}
