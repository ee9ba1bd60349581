import { dueOn, type Edits, type OutlineLine } from '@couples/domain';
import type { ReactNode } from 'react';
import { ListQuickAdd } from '../../../components/lists/ListQuickAdd';
import { useToday } from '../../../hooks/useNow';
import type { Reveal } from '../../../hooks/useReveal';
import { usePreferences, type TaskView } from '../../../services/preferences';
import type { Added } from '../../../stores/as-one-edit';
import type { Glance } from '../../../sync/glance';
import type { Workspace } from '../../../sync/workspace';
import { addLinesToList } from '../task-adds';

const PROMPTS: Record<TaskView, string> = {
  all: 'Add a task',
  mine: 'Add a task for me',
  today: 'Add a task for today',
};

/** A task added in Mine is one's own, and one added in Today is due today, unless its line says otherwise. */
export function AddTask({ reveal }: Pick<Reveal<string>, 'reveal'>): ReactNode {
  const taskView = usePreferences((preferences) => preferences.taskView);
  const today = useToday();

  function add(workspace: Workspace, listId: string, lines: OutlineLine[], glance?: Glance): Added {
    const presets: Record<TaskView, Edits<'task'>> = {
      all: {},
      mine: { assigneeId: workspace.identity.userId },
      today: dueOn(today, null),
    };
    const withPreset = (line: OutlineLine): OutlineLine =>
      line.isNested ? line : { ...line, taskFields: { ...presets[taskView], ...line.taskFields } };
    return addLinesToList(workspace, listId, lines.map(withPreset), glance);
  }

  return <ListQuickAdd kind="task" label="Add a task" prompt={PROMPTS[taskView]} add={add} reveal={reveal} />;
}
