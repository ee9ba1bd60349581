import type { ListKind, WritableEntity } from '@couples/domain';

/** Text as it was typed, or what a switch or chooser was set to. */
export type DraftValue = string | boolean | null;

/** A record's field or, with no field, the list or task that a quick add goes into. */
export interface DraftTarget {
  entity: WritableEntity;
  id: string;
  field?: string;
}

/** An edit that is not saved yet. It holds none of the record's own text, since the record may go private. */
export interface StoredDraft {
  value: DraftValue;
  target?: DraftTarget;
  /** Sync's account of what was in view at the first keystroke. */
  glance?: unknown;
  /** Some of it was typed while its place was private. */
  isPrivate?: boolean;
  /** A fingerprint of the saved value at the first keystroke, which tells whether that has changed since. */
  replaces?: number;
  /** It has given way to a newer value, and is saved only if the user asks for it. */
  isSetAside?: boolean;
  /** The phrases in a quick add's text that are to stay in the title. */
  keptAsText?: string[];
}

const ITEM_FIELDS = ['name', 'quantity', 'couponText', 'couponSaving'];

function targetOfOldDraft(key: string, chosenLists: Partial<Record<ListKind, string>>): DraftTarget | undefined {
  if (key === 'task' || key === 'shopping') {
    const listId = chosenLists[key];
    return listId ? { entity: 'list', id: listId } : undefined;
  }
  const [id, field] = key.split('/');
  if (!id || !field) return undefined;
  if (field === 'subtask') return { entity: 'task', id };
  // The key does not name the entity. This guess is put right once the record is found.
  return { entity: ITEM_FIELDS.includes(field) ? 'shoppingItem' : 'task', id, field };
}

/** Release 0.1.0 stored the text alone, under the same keys. */
export function upgradeDrafts(
  texts: Record<string, string>,
  chosenLists: Partial<Record<ListKind, string>>,
): Record<string, StoredDraft> {
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [key, { value, target: targetOfOldDraft(key, chosenLists) }]),
  );
}
