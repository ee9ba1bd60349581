import {
  LIMITS,
  ordersAtEnd,
  type Edits,
  type Gesture,
  type Patch,
  type Position,
  type WritableEntity,
} from '@couples/domain';
import type { Glance } from './glance';
import type { Applied, Workspace } from './workspace';

/** Returns the new record's id. */
export function createRecord<E extends WritableEntity>(
  workspace: Workspace,
  entity: E,
  fields: Edits<E>,
  glance?: Glance,
): string {
  const id = workspace.newId();
  workspace.submit({ op: 'create', entity, id, fields }, { glance });
  return id;
}

/** The orders for new rows after these. */
export function ordersAfter(workspace: Workspace, siblings: readonly Position[], count: number): number[] {
  const chance = parseInt(workspace.newId().slice(0, 8), 16) / 2 ** 32;
  return ordersAtEnd(siblings, count, chance);
}

/** One gesture on any number of records, in as few writes as the server allows. */
function inBatches(
  workspace: Workspace,
  ids: readonly string[],
  gestureOn: (ids: string[]) => Gesture,
  glance?: Glance,
): Applied {
  const parts: Applied[] = [];
  for (let start = 0; start < ids.length; start += LIMITS.idsPerWrite) {
    parts.push(workspace.submit(gestureOn(ids.slice(start, start + LIMITS.idsPerWrite)), { glance }));
  }
  return together(parts);
}

export function patchRecords<E extends WritableEntity>(
  workspace: Workspace,
  entity: E,
  allIds: readonly string[],
  fields: Patch<E>,
  glance?: Glance,
): Applied {
  // One record gets a write of its own, which the phone refuses at once if the record is gone.
  function gestureOn(ids: string[]): Gesture {
    const [id] = ids;
    return id && ids.length === 1 ? { op: 'patch', entity, id, fields } : { op: 'patchMany', entity, ids, fields };
  }
  return inBatches(workspace, allIds, gestureOn, glance);
}

export function deleteRecords(
  workspace: Workspace,
  entity: WritableEntity,
  ids: readonly string[],
  glance?: Glance,
): Applied {
  return patchRecords(workspace, entity, ids, { deleted: true }, glance);
}

export function runCommand(
  workspace: Workspace,
  entity: WritableEntity,
  allIds: readonly string[],
  name: string,
  args?: object,
): Applied {
  return inBatches(workspace, allIds, (ids) => ({ op: 'command', entity, ids, name, args }));
}

export function together(parts: readonly Applied[]): Applied {
  return {
    edits: parts.flatMap(({ edits }) => edits),
    undo() {
      for (const part of [...parts].reverse()) part.undo();
    },
  };
}
