import { listFields, parseOrRefuse } from '@couples/domain';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { FormScroll, StackScreen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { attempt } from '../../components/toasts';
import { useForm } from '../../components/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { chooseList } from '../../services/preferences';
import { createRecord } from '../../sync/edits';
import { useWorkspace } from '../../sync/hooks';
import { SharingSwitch } from './SharingSwitch';

export function NewListScreen({ route }: ScreenProps<'NewList'>): ReactNode {
  const workspace = useWorkspace();
  const form = useForm({ name: '', kind: route.params.kind, shared: true });
  const { name, kind, shared } = form.values;

  function create(): void {
    const typed = form.read({ name: () => parseOrRefuse(listFields.shape.name, name) });
    const id = typed && attempt(() => createRecord(workspace, 'list', { ...typed, kind, shared }));
    if (!id) return;
    chooseList(kind, id);
    form.close();
  }

  return (
    <StackScreen title="New list" footer={<Button label="Create list" onPress={create} />}>
      <FormScroll>
        <Field label="List name" autoFocus returnKeyType="done" {...form.bind('name')} />
        <Segments
          label="Kind of list"
          options={{ task: 'Tasks', shopping: 'Shopping' }}
          value={kind}
          onChange={(chosen) => form.set({ kind: chosen })}
        />
        <Card>
          <SharingSwitch isShared={shared} onChange={(isShared) => form.set({ shared: isShared })} />
        </Card>
      </FormScroll>
    </StackScreen>
  );
}
