import { changedFields, describeIssue, deviceZone, repeatSchema, weekdayOf } from '@couples/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../../../components/basics/Button';
import { Label, Problem } from '../../../components/basics/Label';
import { MomentRow } from '../../../components/dates/MomentRow';
import { GoneScreen } from '../../../components/feedback/GoneScreen';
import { Segments } from '../../../components/forms/Segments';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Card } from '../../../components/layout/Card';
import { FormScroll } from '../../../components/layout/FormScroll';
import { StackScreen } from '../../../components/layout/Screen';
import { useRecord, useView, useWorkspace } from '../../../hooks/useWorkspace';
import type { ScreenProps } from '../../../navigation/routes';
import { formatDay, OWN_WEEK_START } from '../../../services/region';
import { confirm } from '../../../stores/dialogs';
import { attempt, showToast } from '../../../stores/toasts';
import type { Shown } from '../../../sync/view';
import { layout } from '../../../theme/layout';
import { repeatWording } from '../../../utils/repeat-wording';
import { editChore } from './chore-edits';
import { openRepeatForm, TURNS_HINT } from './chore-menus';
import { canTakeTurns } from './chore-wording';
import { IntervalField } from './IntervalField';
import { cadenceOf, comingDates, firstDateOf, hasWeekdays, repeatEdits, type RepeatForm } from './repeat-form';
import { WeekdayPicker } from './WeekdayPicker';

const COUNTED_FROM = { due: 'On schedule', done: 'After it’s done' };
const PREVIEWED_DATES = 4;

function problemWith(form: RepeatForm): string | undefined {
  const issue = repeatSchema.safeParse({ ...cadenceOf(form), from: form.from, zone: form.zone }).error?.issues[0];
  return issue && describeIssue(issue);
}

function Preview({ form, dates }: { form: RepeatForm; dates: string[] }): ReactNode {
  const days = dates.map((date) => formatDay(date).replaceAll(' ', '\u00a0')).join(' · ');
  return (
    <Card isPadded style={layout.tight}>
      <Label kind="strong">{repeatWording({ ...cadenceOf(form), from: form.from })}</Label>
      <Label kind="meta">{form.from === 'done' ? `If done on time: ${days}` : days}</Label>
      {form.time !== null && form.zone !== deviceZone() && (
        <Label kind="meta">{`The time is that of ${form.zone.replaceAll('_', ' ')}`}</Label>
      )}
    </Card>
  );
}

function RepeatEditor({ task }: { task: Shown<'task'> }): ReactNode {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [opened] = useState(() => ({ task, form: openRepeatForm(workspace, task), glance: workspace.glance(task.id) }));
  const [form, setForm] = useState(opened.form);
  const offersTurns = useView((view) => canTakeTurns(view, task));
  // A second tap can come before the screen has gone.
  const isSaved = useRef(false);
  const problem = problemWith(form);
  const set = (changes: Partial<RepeatForm>): void => setForm((old) => ({ ...old, ...changes }));

  usePreventRemove(changedFields(opened.form, form).length > 0, ({ data }) => {
    const onConfirm = (): void => navigation.dispatch(data.action);
    if (isSaved.current) onConfirm();
    else confirm({ title: 'Discard your changes?', action: 'Discard', cancel: 'Keep editing', onConfirm });
  });

  function setDate(date: string): void {
    const weekday = weekdayOf(date);
    set({ date, weekdays: form.weekdays.length > 1 ? form.weekdays : [weekday] });
  }

  function save(): void {
    if (isSaved.current) return;
    if (problem) return showToast(problem);
    const edits = repeatEdits(opened.task, opened.form, form);
    if (Object.keys(edits).length > 0 && !attempt(() => editChore(workspace, task.id, edits, opened.glance))) return;
    isSaved.current = true;
    navigation.goBack();
  }

  return (
    <StackScreen title="Repeat" footer={<Button label="Save repeat" onPress={save} />}>
      <FormScroll>
        <IntervalField every={form.every} unit={form.unit} onChange={set} />
        {hasWeekdays(form) && (
          <WeekdayPicker
            weekdays={form.weekdays}
            weekStart={OWN_WEEK_START}
            onChange={(weekdays) => set({ weekdays, weekStart: OWN_WEEK_START })}
          />
        )}
        <Problem>{problem}</Problem>
        <Segments label="Next round" options={COUNTED_FROM} value={form.from} onChange={(from) => set({ from })} />
        <Card>
          <MomentRow title="Starting" mode="date" value={problem ? form.date : firstDateOf(form)} onChoose={setDate} />
          <MomentRow
            title="Time"
            mode="time"
            value={form.time}
            onChoose={(time) => set({ time })}
            onClear={() => set({ time: null })}
          />
          {offersTurns && (
            <SwitchRow
              icon="users"
              title="Take turns"
              detail={TURNS_HINT}
              isOn={form.takeTurns}
              onChange={(takeTurns) => set({ takeTurns })}
            />
          )}
        </Card>
        {!problem && <Preview form={form} dates={comingDates(opened.task, opened.form, form, PREVIEWED_DATES)} />}
      </FormScroll>
    </StackScreen>
  );
}

export function RepeatEditorScreen({ route: { params } }: ScreenProps<'RepeatEditor'>): ReactNode {
  const task = useRecord('task', params.id);
  return task ? <RepeatEditor task={task} /> : <GoneScreen title="Task" canBePrivate />;
}
