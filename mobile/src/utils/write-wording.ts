import {
  ERASE_COMMAND,
  fieldsSetBy,
  idsNamedBy,
  isEmptyValue,
  KEPT_TEXT_COMMAND,
  rulesOf,
  type Write,
} from '@couples/domain';
import type { QueuedWrite } from '../sync/queue/queued-write';
import { capitalised, listed } from './wording';

/** The queued writes on one record, or one write on many. */
export type WriteGroup = [QueuedWrite, ...QueuedWrite[]];

export interface WriteWording {
  /** What the user did, and to what. */
  action: string;
  /** Its list and parent. */
  place: string;
  /** All that they had typed or picked. */
  text: string;
}

const COMMAND_VERBS: Record<string, string> = {
  'clear-bought': 'clear',
  [ERASE_COMMAND]: 'erase',
  [KEPT_TEXT_COMMAND]: 'choose a text for',
};

/** What setting a field does. The first that a write sets speaks for those after it. */
const FIELD_VERBS: Record<string, (value: unknown) => string> = {
  deleted: (value) => (value ? 'delete' : 'restore'),
  shared: (value) => (value ? 'share' : 'stop sharing'),
  status: (value) => (value === 'done' ? 'tick' : 'untick'),
  bought: (value) => (value ? 'tick' : 'untick'),
  listId: () => 'move',
  order: () => 'reorder',
  assigneeId: (value) => (value ? 'assign' : 'unassign'),
  repeat: (value) => (value ? 'set the repeat of' : 'stop repeating'),
  dueAt: () => 'reschedule',
};

const PICKED_FIELDS = { date: 'Date', startTime: 'Starts', endTime: 'Ends', couponExpires: 'Expires' };

export function groupByRecord(entries: readonly QueuedWrite[]): WriteGroup[] {
  const groups = new Map<string, WriteGroup>();
  for (const entry of entries) {
    const ids = idsNamedBy(entry.write).join();
    const group = groups.get(ids);
    if (group) group.push(entry);
    else groups.set(ids, [entry]);
  }
  return [...groups.values()];
}

export function verbOf(write: Write): string {
  if (write.op === 'create') return 'add';
  if (write.op === 'takeBack') return 'undo a change to';
  if (write.op === 'command') return COMMAND_VERBS[write.name] ?? write.name;
  const fields = fieldsSetBy(write);
  const name = Object.keys(FIELD_VERBS).find((each) => each in fields) ?? '';
  return FIELD_VERBS[name]?.(fields[name]) ?? 'edit';
}

function valuesIn(write: Write): Record<string, unknown> {
  if (write.op !== 'command' || write.name !== KEPT_TEXT_COMMAND) return fieldsSetBy(write);
  const { field, value } = write.args as { field: string; value?: unknown };
  return { [field]: value };
}

/** Each field's last text. One typed over a refused text did not start from it, so that one is shown too. */
function textOf(group: WriteGroup): string {
  const rules = rulesOf(group[0].write.entity);
  const byPhone = new Map<string | undefined, Record<string, unknown>>();
  for (const { write } of group)
    byPhone.set(write.base?.phone, { ...byPhone.get(write.base?.phone), ...valuesIn(write) });

  const lines = [...byPhone.values()].flatMap((values) => {
    const typed = Object.entries(rules.typedFields).map(([name, { label, kind }]) => {
      const speaksForItself = kind === 'note' || rules.nameOf({ [name]: name }) === name;
      return [speaksForItself ? '' : `${label}: `, values[name]] as const;
    });
    const picked = Object.entries(PICKED_FIELDS).map(([name, label]) => [`${label}: `, values[name]] as const);
    return [...typed, ...picked].flatMap(([lead, value]) =>
      (typeof value === 'string' || typeof value === 'number') && !isEmptyValue(value) ? [`${lead}${value}`] : [],
    );
  });
  return [...new Set(lines)].join('\n');
}

/** Queued writes in the user's terms. */
export function describeWrites(group: WriteGroup): WriteWording {
  const { write } = group[0];
  const rules = rulesOf(write.entity);
  const count = idsNamedBy(write).length;
  const named = group.findLast(({ subject, within }) => subject ?? within);
  const subject = named?.subject ?? rules.nameOf(fieldsSetBy(write));
  const one = subject ? `“${subject}”` : rules.label;
  const verbs = new Set(group.map((entry) => verbOf(entry.write)));
  if (verbs.has('add')) verbs.delete('edit');
  return {
    action: `${capitalised(listed([...verbs]))} ${count > 1 ? `${count} ${rules.label}s` : one}`,
    place: named?.within?.join(' › ') ?? '',
    text: textOf(group),
  };
}
