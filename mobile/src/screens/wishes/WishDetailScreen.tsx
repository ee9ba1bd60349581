import { WISH_STEPS, wishEditRefusal, wishStepRefusal, type WishStep } from '@couples/domain';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { KeptTexts } from '../../components/feedback/KeptTexts';
import { SyncMarks } from '../../components/feedback/SyncMarks';
import { NoteLinks } from '../../components/forms/NoteLinks';
import { Card, CardRow } from '../../components/layout/Card';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useMemberName, useRecord, useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { attempt, attemptWithUndo } from '../../stores/toasts';
import { deleteRecords } from '../../sync/edits';
import { stepWish } from './wish-edits';
import { statusOf } from './wish-wording';

const STEP_LABELS: Record<WishStep, string> = {
  claim: 'Claim this wish',
  fulfil: 'Mark as fulfilled',
  confirm: 'Confirm and award points',
  reopen: 'Reopen',
};

export function WishDetailScreen({ route: { params }, navigation }: ScreenProps<'WishDetail'>): ReactNode {
  const workspace = useWorkspace();
  const { userId } = workspace.identity;
  const wish = useRecord('wish', params.id);
  const [wisher, claimer] = [useMemberName(wish?.wisherId), useMemberName(wish?.claimedBy)];
  if (!wish) return <GoneScreen title="Wish" />;

  const steps = WISH_STEPS.filter((step) => !wishStepRefusal(wish, step, userId));
  function take(step: WishStep): void {
    attempt(() => stepWish(workspace, params.id, step));
  }

  const remove = (): void => {
    navigation.goBack();
    attemptWithUndo(`Deleted “${wish.title}”`, () => deleteRecords(workspace, 'wish', [wish.id]));
  };

  return (
    <StackScreen
      title="Wish"
      actions={
        !wishEditRefusal(wish, userId) && (
          <>
            <IconButton icon="edit-3" label="Edit wish" onPress={() => navigation.navigate('WishEditor', params)} />
            <IconButton icon="trash-2" label="Delete wish" onPress={remove} />
          </>
        )
      }
      footer={
        steps.length > 0 &&
        steps.map((step) => (
          <Button
            key={step}
            kind={step === 'reopen' ? 'plain' : 'main'}
            label={STEP_LABELS[step]}
            onPress={() => take(step)}
          />
        ))
      }
    >
      <FormScroll>
        <Label kind="display">{wish.title}</Label>
        {wish.note.trim() !== '' && <Label selectable>{wish.note}</Label>}
        <NoteLinks note={wish.note} />
        <KeptTexts entity="wish" id={wish.id} isReadOnly={wishEditRefusal(wish, userId) !== undefined} />
        <Card>
          <CardRow icon="user" title="Wished by" value={wisher} />
          <CardRow icon="award" title="Points" value={String(wish.points)} />
          <CardRow icon="flag" title={statusOf(wish, claimer)}>
            <SyncMarks of={wish} />
          </CardRow>
        </Card>
      </FormScroll>
    </StackScreen>
  );
}
