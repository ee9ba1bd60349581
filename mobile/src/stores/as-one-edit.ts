import { orRefusal, Refusal } from '@couples/domain';
import type { Applied, Workspace } from '../sync/workspace';

/** What a quick add has made. */
export interface Added extends Applied {
  /** The new rows of the list or task that was added to. */
  ids: string[];
  /** Such as "2 tasks and 5 subtasks". */
  summary: string;
}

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
