import { useShallow } from 'zustand/react/shallow';
import { usePreferences } from '../services/preferences';
import type { DraftTarget, DraftValue, StoredDraft } from '../services/stored-drafts';
import type { Glance } from '../sync/glance';
import type { Workspace } from '../sync/workspace';

// Every input shows its draft if it has one, and otherwise follows the record. Drafts are stored as they are typed.

export interface FieldDraft extends StoredDraft {
  glance?: Glance;
}

export type Drafts = Record<string, FieldDraft>;

/** Where an input keeps its draft, what it is for, and what the input shows without one. */
export interface DraftSlot {
  key: string;
  target?: DraftTarget;
  saved: DraftValue;
}

export function draftKey(ownerId: string, field: string): string {
  return `${ownerId}/${field}`;
}

export function allDrafts(): Drafts {
  return usePreferences.getState().drafts as Drafts;
}

/** Renders again only when the result, or something directly in it, is another value. */
export function useDrafts<T>(select: (drafts: Drafts) => T): T {
  return usePreferences(useShallow(({ drafts }) => select(drafts as Drafts)));
}

export function textOf(draft: FieldDraft | undefined): string {
  return typeof draft?.value === 'string' ? draft.value : '';
}

export function putDraft(key: string, draft: FieldDraft): void {
  usePreferences.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export function dropDraft(key: string): void {
  const { [key]: dropped, ...others } = allDrafts();
  if (dropped) usePreferences.setState({ drafts: others });
}

/** FNV-1a. */
export function fingerprintOf(value: DraftValue): number {
  let hash = 0x811c9dc5;
  for (const character of JSON.stringify(value)) hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), 0x01000193);
  return hash;
}

/** Whether the saved value has changed since the draft began. */
export function isOvertaken(draft: FieldDraft | undefined, saved: DraftValue): boolean {
  return draft?.replaces !== undefined && draft.replaces !== fingerprintOf(saved);
}

/** A draft that begins from what is in view now. */
export function newDraft(
  workspace: Workspace,
  { target, saved }: Omit<DraftSlot, 'key'>,
  value: DraftValue,
): FieldDraft {
  const draft = { value, replaces: fingerprintOf(saved) };
  if (!target) return draft;
  return { ...draft, target, glance: workspace.glance(target.id), isPrivate: workspace.view.isPrivate(target.id) };
}

/** Sends a quick add's text to a place, as if its typing had begun there now. */
export function redirectDraft(workspace: Workspace, key: string, target: DraftTarget): void {
  const draft = allDrafts()[key];
  if (!draft || textOf(draft) === '') return;
  putDraft(key, { ...newDraft(workspace, { target, saved: '' }, draft.value), keptAsText: draft.keptAsText });
}

/** More typing. If the place has turned private meanwhile, so does the draft. */
export function continueDraft(workspace: Workspace, draft: FieldDraft, value: DraftValue): FieldDraft {
  const { target, isPrivate } = draft;
  if (!target || isPrivate || !workspace.view.isPrivate(target.id)) return { ...draft, value };
  return { ...draft, value, glance: workspace.glance(target.id), isPrivate: true };
}

/** Takes a keystroke or a choice. An input that is back at its saved value follows the record again. */
export function editDraft(workspace: Workspace, slot: DraftSlot, value: DraftValue): void {
  const draft = allDrafts()[slot.key];
  if (value === slot.saved) dropDraft(slot.key);
  else putDraft(slot.key, draft ? continueDraft(workspace, draft, value) : newDraft(workspace, slot, value));
}
