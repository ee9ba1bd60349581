import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  noteSchema,
  orderSchema,
  patchOf,
  reminderSchema,
  requiredText,
} from '../field-schemas.ts';
import { isActiveMember } from '../household/members.ts';
import { TEXT_LIMITS } from '../limits.ts';
import { followList, requireContainer, requireList } from '../lists/placement.ts';
import { changedFields, isEntity, type Stored } from '../records.ts';
import { Refusal } from '../refusal.ts';
import { DAY_MS } from '../time/dates.ts';
import { repeatSchema } from '../time/repeat.ts';
import type { Draft } from '../write/draft.ts';
import type { EntityRules } from '../write/entity-rules.ts';
import { unseenChangeOf } from '../write/history.ts';
import { checkAssignee, releaseLeaver } from './assignees.ts';
import { choreCommands } from './chores/chore-commands.ts';
import { redirectLateWrite } from './chores/late-writes.ts';
import { isSkipped, RULE_FIELDS } from './chores/next-round.ts';
import { copiedChoreFields, putBackInChore } from './chores/put-back.ts';
import { choreFieldsOf } from './chores/settle-chore.ts';
import { rollUpLater } from './roll-up.ts';
import { PARENT_CANNOT_NEST, progressOf, statusFromSubtasks } from './subtasks.ts';
import { statusGroupsOf } from './task-groups.ts';
import { toDoGroupsOf } from './today.ts';

type Task = Stored<'task'>;

/** A group of every task and subtask that belongs on the calendar. */
export const CALENDAR_TASKS = 'calendarTasks';

const PLACE = ['listId', 'parentTaskId'];
const COMPLETION = ['status', 'doneBy', 'doneAt'];
const BOOKKEEPING = ['order', ...Object.keys(copiedChoreFields)];

export const taskFields = z.strictObject({
  listId: idSchema,
  parentTaskId: idSchema.nullable(),
  order: orderSchema,
  title: requiredText('Title', TEXT_LIMITS.taskTitle),
  note: noteSchema,
  assigneeId: idSchema.nullable(),
  dueAt: instantSchema.nullable(),
  allDay: z.boolean(),
  showOnCalendar: z.boolean(),
  reminder: reminderSchema,
  repeat: repeatSchema.nullable(),
  takeTurns: z.boolean(),
  status: z.enum(['open', 'done']),
});

export const taskRules: EntityRules<'task'> = {
  label: 'task',
  collection: 'tasks',
  createFields: taskFields
    .partial()
    .required({ title: true })
    .refine((task) => task.listId ?? task.parentTaskId, 'A task needs a listId or a parentTaskId'),
  patchFields: patchOf(taskFields),
  copiedFields: {
    createdBy: idSchema,
    doneBy: idSchema.nullable(),
    doneAt: instantSchema.nullable(),
    ...copiedChoreFields,
  },
  commands: choreCommands,
  defaults: {
    parentTaskId: null,
    note: '',
    assigneeId: null,
    dueAt: null,
    allDay: false,
    showOnCalendar: true,
    reminder: 'none',
    repeat: null,
    takeTurns: false,
    choreId: null,
    plan: null,
    nextRound: null,
    status: 'open',
    doneBy: null,
    doneAt: null,
  },
  origin: ({ userId, stamp }) => ({ order: stamp, createdBy: userId, createdAt: stamp }),
  nameOf: (task) => task.title,
  authorOf: (task) => task.createdBy,
  typedFields: { title: { label: 'Title', kind: 'line' }, note: { label: 'Note', kind: 'note' } },
  linkedFields: [PLACE, COMPLETION, ['dueAt', 'allDay']],
  isSlight: (name, value) => BOOKKEEPING.includes(name) || (COMPLETION.includes(name) && value !== 'open'),
  placeFields: PLACE,
  holderOf: (task) => task.parentTaskId ?? task.listId,
  holdsRecords: (task) => task.fields.parentTaskId === null,
  redirect: redirectLateWrite,

  permit(_draft, task) {
    if (task.state === 'withdrawn') throw new Refusal(409, 'This round was withdrawn');
  },

  review(draft, task, winners, sent) {
    const ignored: string[] = [];
    if (sent.parentTaskId ?? { ...task.fields, ...winners }.parentTaskId) ignored.push('listId');
    if (winners.status && hasSubtasks(draft, task)) ignored.push('status');
    if (task.fields.nextRound) ignored.push(...RULE_FIELDS);
    // An order means nothing among other neighbours than the writer saw.
    const isReorder = PLACE.every((name) => !(name in sent));
    const placeNames = task.fields.parentTaskId ? ['parentTaskId'] : PLACE;
    if (isReorder && placeNames.some((name) => unseenChangeOf(draft.context, task, name))) ignored.push('order');
    return ignored;
  },

  settle(draft, task, before, written) {
    const current = (): Task => draft.find('task', task.id) ?? task;
    const { listId, parentTaskId, status, allDay, dueAt } = task.fields;
    const changed = changedFields(before?.fields ?? {}, task.fields);
    const moved = PLACE.some((name) => changed.includes(name));
    const isTickAfterSkip = written.status !== undefined && !changed.includes('status') && isSkipped(task.fields);
    const ticked = isTickAfterSkip || COMPLETION.some((name) => changed.includes(name));

    if (allDay && dueAt !== null && dueAt % DAY_MS !== 0) {
      throw new Refusal(400, 'An all-day task is due at midnight UTC of its date');
    }
    if (moved || written.assigneeId || changed.includes('assigneeId')) {
      const list = requireList(draft, parentTaskId ? requireParent(draft, task).fields.listId : listId, 'task');
      if (written.assigneeId) checkAssignee(draft, written.assigneeId, list);
      followList(draft, task, list);
    }
    draft.derive(current(), choreFieldsOf(draft, current(), before, written));
    if (status === 'open' || (written.status && changed.includes('status'))) markWhoFinished(draft, current());
    if (isTickAfterSkip) draft.derive(current(), { doneBy: draft.context.userId });
    if (ticked || changed.includes('assigneeId')) releaseLeaver(draft, current());
    if (moved || ticked) for (const id of [before?.fields.parentTaskId, parentTaskId]) rollUpLater(draft, id);
    // An Undo gives a task its old status, which holds only if it has no subtasks.
    if (before && ticked && !parentTaskId && !written.status) rollUpLater(draft, task.id);
    const isChore = task.fields.repeat ?? before?.fields.repeat;
    if (isChore && (ticked || changed.includes('repeat') || changed.includes('nextRound'))) rollUpLater(draft, task.id);
  },

  afterDelete: (draft, task) => rollUpLater(draft, task.fields.parentTaskId),

  unfitInCopy: (draft, { assigneeId }) => (assigneeId && !isActiveMember(draft, assigneeId) ? ['assigneeId'] : []),

  afterPutBack(draft, task, before, copy) {
    const { doneBy = task.fields.doneBy, doneAt } = copy;
    const lacksCredit = task.fields.status === 'done' && !before?.fields.doneBy;
    const credit = lacksCredit && doneAt ? { doneBy, doneAt: Math.min(doneAt, draft.context.stamp) } : {};
    const credited = draft.derive(task, credit);
    if (credited !== task) rollUpLater(draft, task.fields.parentTaskId ?? task.id);
    putBackInChore(draft, credited, copy);
  },

  isCurrent: (task) => task.status === 'open',

  // A transaction can reach a phone in pieces, so a parent's status and a subtask's list come from what is there.
  present(source, task) {
    const parent = source.get(task.fields.parentTaskId ?? '');
    const { listId } = isEntity(parent, 'task') ? parent.fields : task.fields;
    const children = source.childrenOf(task.id).filter((child) => isEntity(child, 'task'));
    const subtasks = children.filter(({ state }) => state === 'live').map(({ fields }) => fields);
    return { ...statusFromSubtasks(subtasks), ...progressOf(subtasks), listId };
  },

  groupsOf: (task, isBuried) => [
    ...(isBuried ? [] : statusGroupsOf(task)),
    ...toDoGroupsOf(task),
    ...(task.dueAt !== null && task.showOnCalendar ? [CALENDAR_TASKS] : []),
  ],
  stackOf: ({ choreId, parentTaskId, doneAt }) =>
    choreId && !parentTaskId && doneAt !== null ? { name: choreId, rank: doneAt } : undefined,
};

function hasSubtasks(draft: Draft, task: Task): boolean {
  return draft.live('task', task.id).length > 0;
}

function requireParent(draft: Draft, task: Task): Task {
  const parent = requireContainer(draft, 'task', task.fields.parentTaskId ?? '');
  if (parent.id === task.id) throw new Refusal(409, 'A task cannot be its own subtask');
  if (parent.fields.parentTaskId) throw new Refusal(409, 'A subtask cannot have subtasks of its own');
  if (hasSubtasks(draft, task)) throw new Refusal(409, PARENT_CANNOT_NEST);
  return parent;
}

function markWhoFinished(draft: Draft, task: Task): void {
  const { userId, stamp } = draft.context;
  const isDone = task.fields.status === 'done';
  draft.derive(task, { doneBy: isDone ? userId : null, doneAt: isDone ? stamp : null });
}
