import {
  fieldsSetBy,
  idsNamedBy,
  isPrivate,
  Refusal,
  rulesOf,
  valueOf,
  type RecordSource,
  type Write,
} from '@couples/domain';
import type { Overlay, Trial } from '../overlay';
import { foldMoves, movesByRecord, withReplacements } from './fold-moves';
import type { QueuedWrite } from './queued-write';

/** Text could, and so could moving or restoring something private into a place that turns out to be shared. */
function couldGiveAway(write: Write, wasPrivate: boolean): boolean {
  if (write.op === 'create' || write.op === 'takeBack') return true;
  if (write.op === 'command') return write.args !== undefined;
  if (write.fields.deleted) return false;
  const { placeFields = [], isSlight } = rulesOf(write.entity);
  return Object.entries(write.fields).some(([name, value]) => {
    if (name === 'deleted' || placeFields.includes(name)) return wasPrivate;
    return !isSlight?.(name, value);
  });
}

function areAllPrivate(records: RecordSource, { write }: QueuedWrite): boolean {
  return idsNamedBy(write).every((id) => isPrivate(records, id));
}

function namesAny({ write }: QueuedWrite, ids: ReadonlySet<string>): boolean {
  return idsNamedBy(write).some((id) => ids.has(id));
}

function marked(entry: QueuedWrite): QueuedWrite {
  return entry.write.private ? entry : { ...entry, write: { ...entry.write, private: true } };
}

/** The tried write, with the private mark if it needs one. */
export function markedIfPrivate({ entry, after }: Trial, before: RecordSource): QueuedWrite {
  const wasPrivate = entry.restores !== undefined || idsNamedBy(entry.write).some((id) => isPrivate(before, id));
  return areAllPrivate(after, entry) && couldGiveAway(entry.write, wasPrivate) ? marked(entry) : entry;
}

/** The records that a tried write would take out of the others' sight. */
export function hiddenBy({ edits, after }: Trial, before: RecordSource): string[] {
  const ids = edits.flatMap((edit) => edit.before?.id ?? []);
  return ids.filter((id) => isPrivate(after, id) && !isPrivate(before, id));
}

/**
 * Rewrites unsent writes so that nothing which ends up private is shared on the way.
 * `start` has the records before any of them, and `end` after all.
 */
export function keptPrivate(entries: readonly QueuedWrite[], start: Overlay, end: RecordSource): QueuedWrite[] {
  const exposed = exposedIds(entries, start, end);
  const replacements = new Map<QueuedWrite, QueuedWrite | undefined>();
  const hiderKeys = new Set(entries.filter((entry) => entry.hides && areAllPrivate(end, entry)).map(({ key }) => key));

  for (const [id, moves] of movesByRecord(entries, start)) {
    const record = end.get(id);
    if (!record || !exposed.has(id) || moves.every(({ write }) => write.op === 'create')) continue;
    for (const { key } of moves) hiderKeys.add(key);
    if (moves.length > 1) for (const [old, fresh] of foldMoves(moves, record)) replacements.set(old, fresh);
  }

  const direct = withReplacements(entries, replacements).map((entry) =>
    namesAny(entry, exposed) && areAllPrivate(end, entry) ? asIfPrivateAllAlong(entry, end) : entry,
  );
  const hiders = direct.filter(({ key }) => hiderKeys.has(key));
  const others = direct.filter(({ key }) => !hiderKeys.has(key));
  return withMarks(hidersFirst({ hiders, others, exposed }, start, end), start);
}

/** Records that end up private, and that some write would leave shared. */
function exposedIds(entries: readonly QueuedWrite[], start: Overlay, end: RecordSource): Set<string> {
  const overlay = start.branch();
  const endingPrivate = new Set(entries.flatMap(({ write }) => idsNamedBy(write)).filter((id) => isPrivate(end, id)));
  const exposed = new Set<string>();
  for (const entry of entries) {
    const trial = overlay.tryOut(entry);
    if (!(trial instanceof Refusal)) {
      for (const id of sharedBy(trial, overlay.records, endingPrivate)) exposed.add(id);
      overlay.commit(trial);
    }
    for (const id of idsNamedBy(entry.write))
      if (endingPrivate.has(id) && !isPrivate(overlay.records, id)) exposed.add(id);
  }
  return exposed;
}

/** Those of `ids` that a tried write would show to the others, also by sharing what holds them. */
function sharedBy({ entry, after }: Trial, before: RecordSource, ids: ReadonlySet<string>): string[] {
  const isShared = (id: string): boolean => isPrivate(before, id) && !isPrivate(after, id);
  return idsNamedBy(entry.write).some(isShared) ? [...ids].filter(isShared) : [];
}

/** Going private clears some fields, such as who else a record is for, and a private record refuses to have them set. */
function asIfPrivateAllAlong(entry: QueuedWrite, end: RecordSource): QueuedWrite {
  let { write } = entry;
  const record = 'id' in write ? end.get(write.id) : undefined;
  for (const [name, value] of Object.entries(fieldsSetBy(write))) {
    if (record && 'fields' in write && value !== null && valueOf(record, name) === null) {
      write = { ...write, fields: { ...write.fields, [name]: null } };
    }
  }
  const cleared = write === entry.write ? entry : { ...entry, write };
  return couldGiveAway(write, false) ? marked(cleared) : cleared;
}

interface Unordered {
  /** The writes that take records out of sight. */
  hiders: QueuedWrite[];
  others: QueuedWrite[];
  exposed: ReadonlySet<string>;
}

/** Each hider goes as early as it can: after what it needs, and after what is to stay shared has moved out. */
function hidersFirst({ hiders, others, exposed }: Unordered, start: Overlay, end: RecordSource): QueuedWrite[] {
  const overlay = start.branch();
  const ordered: QueuedWrite[] = [];

  function firstReady(
    entries: QueuedWrite[],
    isRight: (trial: Trial) => boolean,
    waiting: ReadonlySet<string> = new Set(),
  ): Trial | undefined {
    const passedOver = new Set<string>();
    for (const entry of entries) {
      const ids = idsNamedBy(entry.write);
      const trial = ids.some((id) => waiting.has(id) || passedOver.has(id)) ? undefined : overlay.tryOut(entry);
      if (trial && !(trial instanceof Refusal) && isRight(trial)) return trial;
      for (const id of ids) passedOver.add(id);
    }
    return undefined;
  }

  function hidesRightly(trial: Trial): boolean {
    return (
      areAllPrivate(trial.after, trial.entry) && hiddenBy(trial, overlay.records).every((id) => isPrivate(end, id))
    );
  }

  while (hiders.length > 0) {
    const trial =
      firstReady(hiders, hidesRightly) ??
      firstReady(others, (other) => sharedBy(other, overlay.records, exposed).length === 0, exposed) ??
      firstReady(others, () => true);
    if (!trial) break;
    overlay.commit(trial);
    const from = hiders.includes(trial.entry) ? hiders : others;
    ordered.push(...from.splice(from.indexOf(trial.entry), 1));
  }
  return [...ordered, ...hiders, ...others];
}

function withMarks(entries: readonly QueuedWrite[], start: Overlay): QueuedWrite[] {
  const overlay = start.branch();
  return entries.map((entry) => {
    const trial = overlay.tryOut(entry);
    if (trial instanceof Refusal) return entry;
    const checked = markedIfPrivate(trial, overlay.records);
    overlay.commit(trial);
    return checked;
  });
}
