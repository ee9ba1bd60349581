import type { Fields } from '@couples/domain';
import type { ReactNode } from 'react';
import { Button } from '../../components/basics/Button';
import { Field } from '../../components/forms/Field';
import { Segments } from '../../components/forms/Segments';
import { Card } from '../../components/layout/Card';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routes';
import { chooseList } from '../../services/preferences';
import { allDrafts, textOf } from '../../stores/drafts';
import { SharingSwitch } from './SharingSwitch';

export function NewListScreen({ route }: ScreenProps<'NewList'>): ReactNode {
  const blank: Pick<Fields<'list'>, 'name' | 'kind' | 'shared'> = { name: '', kind: route.params.kind, shared: true };
  const form = useRecordForm('list', undefined, blank);
  const { kind, shared } = form.values;

  function create(): void {
    const id = form.save();
    // Text that is waiting in the tab's quick add keeps the tab on its own list.
    if (id && textOf(allDrafts()[kind]) === '') chooseList(kind, id);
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
