import { listFields, parseOrRefuse } from '@couples/domain';
import type { ReactNode } from 'react';
import { Button } from '../../components/basics/Button';
import { Field } from '../../components/forms/Field';
import { Segments } from '../../components/forms/Segments';
import { Card } from '../../components/layout/Card';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useForm } from '../../hooks/useForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/routes';
import { chooseList } from '../../services/preferences';
import { attempt } from '../../stores/toasts';
import { createRecord } from '../../sync/edits';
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
