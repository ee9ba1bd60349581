import {
  changedFields,
  idsNamedBy,
  isEntity,
  type Gesture,
  type Patch,
  type RecordEdit,
  type Stored,
} from '@couples/domain';

export interface Reversal {
  gesture: Gesture;
  restores?: Stored[];
}

/** The writes that take a patch back, worked out from what it changed. */
export function reversalsOf(gesture: Gesture, edits: readonly RecordEdit[]): Reversal[] {
  if (gesture.op === 'create' || gesture.op === 'step') return [];
  const { entity, fields } = gesture;
  if (fields.deleted) {
    const restores = edits.map(({ after }) => after).filter(({ state }) => state !== 'live');
    return [{ gesture: { ...gesture, fields: { deleted: false } }, restores }];
  }

  const named = new Set(idsNamedBy(gesture));
  const idsByOldValues = new Map<string, string[]>();
  const reassignments: Reversal[] = [];
  for (const { before, after } of edits) {
    // A move into a private list unassigns, so moving back must assign again.
    if (
      isEntity(before, 'task') &&
      'listId' in fields &&
      changedFields(before.fields, after.fields).includes('assigneeId')
    ) {
      reassignments.push({ gesture: patchOn(entity, [before.id], { assigneeId: before.fields.assigneeId }) });
    }
    if (!before || !named.has(before.id)) continue;
    const oldValues = JSON.stringify(before.fields, Object.keys(fields));
    idsByOldValues.set(oldValues, [...(idsByOldValues.get(oldValues) ?? []), before.id]);
  }
  const reversals = Array.from(idsByOldValues, ([oldValues, ids]) => ({
    gesture: patchOn(entity, ids, JSON.parse(oldValues) as Patch),
  }));
  return [...reversals, ...reassignments];
}

/** One record gets a write of its own, since a write on many skips in silence those that are gone. */
export function patchOn(entity: Gesture['entity'], ids: string[], fields: Patch): Gesture {
  const [id] = ids;
  return id && ids.length === 1 ? { op: 'patch', entity, id, fields } : { op: 'patchMany', entity, ids, fields };
}
