import {
  changedFields,
  daysBetween,
  dueAfterDays,
  dueOn,
  dueParts,
  instantSchema,
  NO_DUE,
  parseOrRefuse,
  type Due,
} from '@couples/domain';
import { asOneEdit } from '../../stores/as-one-edit';
import { patchRecords } from '../../sync/edits';
import type { Shown, View } from '../../sync/view';
import type { Applied, Workspace } from '../../sync/workspace';
import { groupedBy } from '../../utils/grouped-by';

type Task = Shown<'task'>;

/** A subtask as it stood when its parent's date moved by so many days. */
export interface Shift {
  step: Task;
  days: number;
}

function writeDues(workspace: Workspace, dues: readonly { id: string; due: Due }[]): Applied {
  const batches = groupedBy(dues, ({ due }) => due);
  for (const { key } of batches) parseOrRefuse(instantSchema.nullable(), key.dueAt);
  const writes = batches.map(({ key, items }) => () => {
    const ids = items.map(({ id }) => id);
    return patchRecords(workspace, 'task', ids, key);
  });
  return asOneEdit(workspace, writes);
}

/** Each task keeps its own time of day. */
export function setDates(workspace: Workspace, tasks: readonly Task[], date: string | null): Applied {
  const dueOf = (task: Task): Due => (date === null ? NO_DUE : dueOn(date, dueParts(task)?.time ?? null));
  return writeDues(
    workspace,
    tasks.map((task) => ({ id: task.id, due: dueOf(task) })),
  );
}

/** The open, dated subtasks that could follow these tasks to a new date, apart from any that get it themselves. */
export function shiftsFor(view: View, tasks: readonly Task[], date: string): Shift[] {
  return tasks.flatMap((parent) => {
    const days = daysBetween(dueParts(parent)?.date ?? date, date);
    if (days === 0) return [];
    const steps = view.within('task', parent.id).filter(({ status, dueAt }) => status === 'open' && dueAt !== null);
    return steps.filter((step) => !tasks.includes(step)).map((step) => ({ step, days }));
  });
}

/** Leaves out the subtasks that someone has finished, dated, moved or deleted since the offer was made. */
export function standingShifts(view: View, shifts: readonly Shift[]): Shift[] {
  return shifts.filter(({ step: { id, status, dueAt, allDay, parentTaskId } }) => {
    const current = view.get('task', id);
    return current && changedFields(current, { status, dueAt, allDay, parentTaskId }).length === 0;
  });
}

/** It writes the new dates and not the distance, so two people who make the same move make it once. */
export function shiftSteps(workspace: Workspace, shifts: readonly Shift[]): Applied {
  const dues = standingShifts(workspace.view, shifts).map(({ step, days }) => ({
    id: step.id,
    due: dueAfterDays(step, days),
  }));
  return writeDues(workspace, dues);
}
