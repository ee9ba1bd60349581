import { changedFields, duePartsInZone, weekdayOf, type Cadence, type Edits } from '@couples/domain';
import { OWN_WEEK_START } from '../../../services/region';
import { showMenu, type Choice } from '../../../stores/dialogs';
import { shelveDrafts } from '../../../stores/draft-watch';
import { attempt, attemptWithUndo, showToast } from '../../../stores/toasts';
import type { Glance } from '../../../sync/glance';
import type { Shown } from '../../../sync/view';
import type { Workspace } from '../../../sync/workspace';
import { repeatWording } from '../../../utils/repeat-wording';
import { counted } from '../../../utils/wording';
import { editChore, isCurrentRound, skipRound, stopChore } from './chore-edits';
import { canTakeTurns, nextRoundSentence } from './chore-wording';
import { cadenceOf, repeatEdits, repeatFormOf, type RepeatForm } from './repeat-form';

type Task = Shown<'task'>;

const USUAL_CADENCES: Pick<Cadence, 'every' | 'unit'>[] = [
  { every: 1, unit: 'day' },
  { every: 1, unit: 'week' },
  { every: 2, unit: 'week' },
  { every: 1, unit: 'month' },
  { every: 1, unit: 'year' },
];

export const TURNS_HINT = 'Each round goes to the next person';

export function openRepeatForm(workspace: Workspace, task: Task): RepeatForm {
  return repeatFormOf(task, OWN_WEEK_START, workspace.now());
}

export function showRepeatMenu(workspace: Workspace, task: Task, openEditor: () => void): void {
  const { id, repeat, takeTurns } = task;
  const glance = workspace.glance(id);
  const opened = openRepeatForm(workspace, task);
  const due = duePartsInZone(opened.zone, task) ?? { date: opened.date, time: null };
  const save = (edits: Edits<'task'>): void => void attempt(() => editChore(workspace, id, edits, glance));

  const usual = USUAL_CADENCES.map((cadence): Choice => {
    const form: RepeatForm = { ...opened, ...cadence, ...due, from: 'due', weekdays: [weekdayOf(due.date)] };
    const label = repeatWording(cadenceOf(form));
    const isChosen = repeat !== null && label === repeatWording(repeat);
    function onPress(): void {
      if (!isChosen || changedFields(opened, due).length > 0) save(repeatEdits(task, opened, form));
    }
    return { label, icon: 'repeat', isChosen, onPress };
  });

  showMenu('Repeat', [
    ...usual,
    { label: 'Custom…', icon: 'sliders', onPress: openEditor },
    repeat !== null &&
      canTakeTurns(workspace.view, task) && {
        label: 'Take turns',
        detail: TURNS_HINT,
        icon: 'users',
        isChosen: takeTurns,
        onPress: () => save({ takeTurns: !takeTurns }),
      },
    repeat !== null && {
      label: 'Don’t repeat',
      detail: 'This round stays, as the last',
      icon: 'x',
      onPress: () =>
        attemptWithUndo(`“${task.title}” no longer repeats`, () => editChore(workspace, id, { repeat: null }, glance)),
    },
  ]);
}

function skip(workspace: Workspace, { id, title }: Task): void {
  const current = workspace.view.get('task', id);
  if (current?.status === 'done') return showToast(`“${title}” was ${current.doneBy ? 'done' : 'skipped'} meanwhile`);
  const applied = attempt(() => skipRound(workspace, id));
  if (!applied) return;
  const sentences = [`Skipped “${title}”`, nextRoundSentence(workspace.view, applied)];
  showToast(sentences.filter(Boolean).join('. '), applied.undo);
}

export function skipChoice(workspace: Workspace, task: Task, beforeSkipping?: () => void): Choice | false {
  function onPress(): void {
    beforeSkipping?.();
    skip(workspace, task);
  }
  return isCurrentRound(task) && { label: 'Skip this time', icon: 'skip-forward', onPress };
}

/** In place of deleting a chore's current round. */
export function askSkipOrStop(workspace: Workspace, task: Task, glance: Glance, beforeEither?: () => void): void {
  function stop(): void {
    beforeEither?.();
    shelveDrafts(workspace, task.id);
    attemptWithUndo(`Stopped “${task.title}”`, () => stopChore(workspace, task.id, glance));
  }
  const steps = task.total > 0 ? ` and its ${counted(task.total, 'subtask')}` : '';
  showMenu(`Skip or stop “${task.title}”?`, [
    skipChoice(workspace, task, beforeEither),
    {
      label: 'Stop repeating',
      detail: `Deletes this round${steps}. Finished rounds stay`,
      icon: 'trash-2',
      isDanger: true,
      onPress: stop,
    },
  ]);
}
