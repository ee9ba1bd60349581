import { orRefusal, Refusal, type Edits, type WritableEntity } from '@couples/domain';
import { deleteRecords } from '../sync/edits';
import type { Glance } from '../sync/glance';
import type { Applied, Workspace } from '../sync/workspace';

/** What a quick add has made. */
export interface Added extends Applied {
  /** The new rows of the list or task that was added to. */
  ids: string[];
  /** Such as "2 tasks and 5 subtasks". */
  summary: string;
}

export interface Creation<E extends WritableEntity> {
  id: string;
  fields: Edits<E>;
}

/** Past this many, one deletion does the job of an Undo for each line. */
const MOST_TAKEN_BACK = 50;

/** A part that can no longer be undone does not hold up the others, and is reported once they are. */
function undoAll(parts: readonly Applied[]): void {
  const results = [...parts].reverse().map((part) => orRefusal(() => part.undo()));
  const refusal = results.find((result) => result instanceof Refusal);
  if (refusal) throw refusal;
}

/** Makes several writes with one Undo, and tells the screens once. If one is refused, none stays. */
export function asOneEdit(workspace: Workspace, writes: readonly (() => Applied)[]): Applied {
  const parts: Applied[] = [];
  workspace.inOneGo(() => {
    try {
      for (const write of writes) parts.push(write());
    } catch (error) {
      undoAll(parts);
      throw error;
    }
  });
  return { edits: parts.flatMap(({ edits }) => edits), undo: () => workspace.inOneGo(() => undoAll(parts)) };
}

/** Makes the `outer` records, and then the `inner` ones that go in them, as one edit. */
export function createAll<E extends WritableEntity>(
  workspace: Workspace,
  entity: E,
  { outer, inner = [] }: { outer: readonly Creation<E>[]; inner?: readonly Creation<E>[] },
  glance?: Glance,
): Applied {
  const writes = [...outer, ...inner].map(
    (each) => () => workspace.submit({ op: 'create', entity, ...each }, { glance }),
  );
  const applied = asOneEdit(workspace, writes);
  if (writes.length <= MOST_TAKEN_BACK) return applied;
  const ids = outer.map(({ id }) => id);
  return { ...applied, undo: () => void workspace.inOneGo(() => deleteRecords(workspace, entity, ids)) };
}
