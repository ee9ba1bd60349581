import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../basics/Button';
import { FormScroll } from '../layout/FormScroll';
import { StackScreen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  canBePrivate?: boolean;
}

/** In place of a screen whose record has gone while it was open. */
export function GoneScreen({ title, canBePrivate }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <StackScreen title={title} footer={<Button label="Go back" onPress={() => navigation.goBack()} />}>
      <FormScroll>
        <EmptyState
          needsHistory
          icon="trash-2"
          title={`This ${title.toLowerCase()} is gone`}
          hint={canBePrivate ? 'It was deleted, or made private.' : 'It was deleted.'}
        />
      </FormScroll>
    </StackScreen>
  );
}
