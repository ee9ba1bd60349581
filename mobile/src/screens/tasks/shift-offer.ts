import { confirm } from '../../stores/dialogs';
import { attemptWithUndo, showToast } from '../../stores/toasts';
import { together } from '../../sync/edits';
import type { Applied, Workspace } from '../../sync/workspace';
import { counted } from '../../utils/wording';
import { shiftSteps, standingShifts, type Shift } from './date-edits';

function distanceOf(shifts: readonly Shift[]): string {
  const [days = 0, ...others] = new Set(shifts.map((shift) => shift.days));
  if (others.length > 0) return 'by as much';
  return `${counted(Math.abs(days), 'day')} ${days > 0 ? 'later' : 'earlier'}`;
}

interface Redating {
  /** What got the new date: a quoted title, or a count. */
  subject: string;
  applied: Applied;
}

/** Asks whether subtasks should follow their parent's new date. If so, one Undo takes back both. */
export function offerShifts(workspace: Workspace, shifts: readonly Shift[], { subject, applied }: Redating): void {
  if (shifts.length === 0) return;
  const distance = distanceOf(shifts);
  const isOne = shifts.length === 1;
  confirm({
    title: isOne ? 'Move the subtask’s date too?' : 'Move the subtasks’ dates too?',
    message: `${counted(shifts.length, 'open subtask')} ${isOne ? 'has a date of its' : 'have dates of their'} own.`,
    action: `Move ${isOne ? 'it' : 'them'} ${distance}`,
    cancel: isOne ? 'Keep its date' : 'Keep their dates',
    isSafe: true,
    onConfirm() {
      const { length } = standingShifts(workspace.view, shifts);
      if (length === 0)
        return showToast(`${isOne ? 'It was' : 'They were'} changed meanwhile, so no subtask was moved`);
      attemptWithUndo(`Moved ${subject} and ${counted(length, 'subtask')} ${distance}`, () =>
        together([applied, shiftSteps(workspace, shifts)]),
      );
    },
  });
}
