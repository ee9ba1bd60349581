import { nameOf, rulesOf, type DeletedRecord } from '@couples/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/basics/Button';
import { Label, NotePreview } from '../../../components/basics/Label';
import { Card } from '../../../components/layout/Card';
import { useMemberName, useView, useWorkspace } from '../../../hooks/useWorkspace';
import { formatInstant, formatMoney } from '../../../services/region';
import { confirm } from '../../../stores/dialogs';
import { attempt, attemptWithUndo } from '../../../stores/toasts';
import type { Workspace } from '../../../sync/workspace';
import { layout } from '../../../theme/layout';
import { SPACE } from '../../../theme/tokens';
import { othersIn } from '../../../utils/audience-wording';
import { capitalised } from '../../../utils/wording';
import { eraseRecord, restoreRecord } from '../deleted-edits';

const styles = StyleSheet.create({
  card: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.md, gap: 0 },
});

function restore(workspace: Workspace, record: DeletedRecord): void {
  const name = `“${nameOf(record)}”`;
  const onConfirm = (): void => attemptWithUndo(`Restored ${name}`, () => restoreRecord(workspace, record));
  const [holder] = record.holders;
  if (!record.wasPrivate || !holder || workspace.view.isPrivate(holder.id)) return onConfirm();
  confirm({
    title: 'Restore to a shared list?',
    message: `${name} was private when it was deleted. ${othersIn(workspace)} will see it, and all that was in it.`,
    action: 'Restore',
    isSafe: true,
    onConfirm,
  });
}

function askToErase(workspace: Workspace, record: DeletedRecord): void {
  confirm({
    title: `Delete “${nameOf(record)}” for good?`,
    message: 'Nobody will be able to see or restore it.',
    action: 'Delete for good',
    onConfirm: () => attempt(() => eraseRecord(workspace, record)),
  });
}

function kindOf({ entity, fields, holders }: DeletedRecord): string {
  const kind = 'parentTaskId' in fields && fields.parentTaskId ? 'Subtask' : capitalised(rulesOf(entity).label);
  if ('amount' in fields) return `${kind} · ${formatMoney(fields)}`;
  const place = holders.map(({ name }) => name).reverse();
  return place.length > 0 ? `${kind} in ${place.join(' › ')}` : kind;
}

export function DeletedCard({ record }: { record: DeletedRecord }): ReactNode {
  const workspace = useWorkspace();
  const { fields, deletedBy, deletedAt, holders, mayRestore, mayErase } = record;
  const memberName = useMemberName(deletedBy);
  const missingHolder = useView((view) => holders.findLast(({ entity, id }) => !view.get(entity, id)));
  const deed = 'bought' in fields && fields.bought ? 'Cleared' : 'Deleted';
  const who = deletedBy === workspace.identity.userId ? 'you' : memberName;
  return (
    <Card testID="deleted" style={[layout.row, layout.listRow, styles.card]}>
      <View style={layout.grow}>
        <Label kind="strong" selectable>
          {nameOf(record)}
        </Label>
        {'note' in fields && <NotePreview note={fields.note} />}
        <Label kind="meta" numberOfLines={2}>
          {kindOf(record)}
        </Label>
        <Label kind="meta">{`${deed}${deletedBy ? ` by ${who}` : ''} · ${formatInstant(deletedAt)}`}</Label>
        {missingHolder && <Label kind="meta">{`Restore “${missingHolder.name}” first`}</Label>}
      </View>
      {mayErase && (
        <IconButton
          icon="trash-2"
          tone="muted"
          label={`Delete ${nameOf(record)} for good`}
          onPress={() => askToErase(workspace, record)}
        />
      )}
      {mayRestore && !missingHolder && (
        <Button kind="link" label="Restore" onPress={() => restore(workspace, record)} />
      )}
    </Card>
  );
}
