import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/basics/Button';
import { Icon } from '../../../components/basics/Icon';
import { Card, CardRow } from '../../../components/layout/Card';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { useMemberName, useView, useViewList } from '../../../hooks/useWorkspace';
import { formatInstant } from '../../../services/region';
import type { Shown, View as Records } from '../../../sync/view';
import { roundDay } from './chore-wording';

type Task = Shown<'task'>;

const SHOWN_AT_FIRST = 5;
const SHOWN_MORE = 25;

function RoundRow({ round }: { round: Task }): ReactNode {
  const navigation = useNavigation();
  const finisher = useMemberName(round.doneBy);
  return (
    <CardRow
      leading={round.doneBy ? <Icon name="check" tone="done" /> : <Icon name="skip-forward" />}
      title={roundDay(round)}
      detail={`${round.doneBy ? `Done by ${finisher}` : 'Skipped'} · ${formatInstant(round.doneAt ?? 0)}`}
      onPress={() => navigation.navigate('TaskDetail', { id: round.id }, { pop: true })}
    />
  );
}

/** The rounds of a chore that were closed before this one, latest first. */
export function EarlierRounds({ task }: { task: Task }): ReactNode {
  const { id } = task;
  const choreId = task.parentTaskId ? '' : (task.choreId ?? '');
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const count = useView((view) => view.countBelow(choreId, id));
  const rounds = useViewList(
    useCallback((view: Records) => view.below('task', choreId, id, limit), [choreId, id, limit]),
  );
  if (rounds.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Earlier rounds" count={count} tone="done" />
      <Card>
        {rounds.map((round) => (
          <RoundRow key={round.id} round={round} />
        ))}
        {count > limit && <Button kind="link" label="Show more" onPress={() => setLimit(limit + SHOWN_MORE)} />}
      </Card>
    </View>
  );
}
