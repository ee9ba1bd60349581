import type { ReactNode } from 'react';
import { Button } from '../../components/basics/Button';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { KeptTexts } from '../../components/feedback/KeptTexts';
import { AutoSaveField } from '../../components/forms/AutoSaveField';
import { Card, CardRow } from '../../components/layout/Card';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useMemberName, useRecord, useView, useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { confirm } from '../../stores/dialogs';
import { shelveDrafts } from '../../stores/draft-watch';
import { attempt, attemptWithUndo } from '../../stores/toasts';
import { deleteRecords, patchRecords } from '../../sync/edits';
import type { Shown } from '../../sync/view';
import type { Workspace } from '../../sync/workspace';
import { othersIn } from '../../utils/audience-wording';
import { counted } from '../../utils/wording';
import { SharingSwitch } from './SharingSwitch';

function contentsOf({ view }: Workspace, list: Shown<'list'>): string {
  const count = view.within(list.kind === 'task' ? 'task' : 'shoppingItem', list.id).length;
  return count > 0
    ? `“${list.name}” and its ${counted(count, list.kind === 'task' ? 'task' : 'item')}`
    : `“${list.name}”`;
}

function askToSetSharing(workspace: Workspace, list: Shown<'list'>, shared: boolean): void {
  const [others, contents] = [othersIn(workspace), contentsOf(workspace, list)];
  const unassigned = list.kind === 'task' ? ' Tasks assigned to them become unassigned.' : '';
  const glance = workspace.glance(list.id);
  confirm({
    title: shared ? 'Share this list?' : 'Make this list private?',
    message: shared
      ? `${others} will see ${contents}.`
      : `${others} will lose sight of ${contents}, including what they added.${unassigned}`,
    action: shared ? 'Share list' : 'Make private',
    isSafe: true,
    onConfirm: () => attempt(() => patchRecords(workspace, 'list', [list.id], { shared }, glance)),
  });
}

function askToDelete(workspace: Workspace, list: Shown<'list'>, beforeDeleting: () => void): void {
  const glance = workspace.glance(list.id);
  confirm({
    title: 'Delete this list?',
    message: `${contentsOf(workspace, list)} will be deleted${list.shared ? ' for everyone' : ''}.`,
    action: 'Delete list',
    onConfirm() {
      beforeDeleting();
      shelveDrafts(workspace, list.id);
      attemptWithUndo(`Deleted “${list.name}”`, () => deleteRecords(workspace, 'list', [list.id], glance));
    },
  });
}

export function ListDetailScreen({ route, navigation }: ScreenProps<'ListDetail'>): ReactNode {
  const workspace = useWorkspace();
  const list = useRecord('list', route.params.id);
  const owner = useMemberName(list?.ownerId);
  const isPending = useView((view) => view.isPrivateOnceSent(route.params.id));
  if (!list) return <GoneScreen title="List" canBePrivate />;

  return (
    <StackScreen title="List">
      <FormScroll>
        <AutoSaveField record={list} name="name" label="List name" />
        <KeptTexts entity="list" id={list.id} />
        <Card>
          {list.ownerId === workspace.identity.userId ? (
            <SharingSwitch
              isShared={list.shared}
              isPending={isPending}
              onChange={(shared) => askToSetSharing(workspace, list, shared)}
            />
          ) : (
            <CardRow
              icon="users"
              title="Shared with the household"
              detail={`Only ${owner}, who made it, can make it private`}
            />
          )}
        </Card>
        <Button
          kind="danger"
          label="Delete list"
          onPress={() => askToDelete(workspace, list, () => navigation.goBack())}
        />
      </FormScroll>
    </StackScreen>
  );
}
