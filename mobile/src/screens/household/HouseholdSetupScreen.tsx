import { householdNameSchema, inviteCodeSchema, parseOrRefuse } from '@couples/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { Field } from '../../components/forms/Field';
import { Segments } from '../../components/forms/Segments';
import { FormScroll } from '../../components/layout/FormScroll';
import { Frame } from '../../components/layout/Screen';
import { useServerAction } from '../../hooks/useServerAction';
import { createHousehold, joinHousehold } from '../../session/account-actions';
import { lookForHousehold } from '../../session/session-lifecycle';
import { useSession } from '../../session/session-store';
import { showAccountMenu } from '../settings/account-questions';

const WAYS = {
  create: {
    intro: 'Name your household. You will get a code to share with your partner.',
    field: { label: 'Household name', placeholder: 'Our place', autoCapitalize: 'words' },
    action: 'Create household',
    submit: (text: string) => createHousehold(parseOrRefuse(householdNameSchema, text)),
  },
  join: {
    intro: 'Enter the 6-character code from your partner’s Settings.',
    field: { label: 'Invite code', placeholder: 'ABC-234', autoCapitalize: 'characters', autoCorrect: false },
    action: 'Join household',
    submit: (text: string) => joinHousehold(parseOrRefuse(inviteCodeSchema, text)),
  },
} as const;

export function HouseholdSetupScreen(): ReactNode {
  const [way, setWay] = useState<keyof typeof WAYS>('create');
  const [typed, setTyped] = useState({ create: '', join: '' });
  const email = useSession(({ account }) => account?.email);
  const action = useServerAction();
  const { intro, field, submit } = WAYS[way];
  const go = (): void => action.run(() => submit(typed[way]));
  useEffect(() => void lookForHousehold(), []);

  return (
    <Frame
      title="Your household"
      actions={<IconButton icon="user" label="Account" onPress={() => showAccountMenu(email ?? 'Account')} />}
      footer={<Button label={WAYS[way].action} isBusy={action.isBusy} onPress={go} />}
    >
      <FormScroll>
        <Segments
          label="Create or join"
          options={{ create: 'Create', join: 'Join' }}
          value={way}
          onChange={(chosen) => {
            setWay(chosen);
            action.clear();
          }}
        />
        <Label tone="muted">{intro}</Label>
        <Field
          {...field}
          value={typed[way]}
          problem={action.problem}
          returnKeyType="go"
          onSubmitEditing={go}
          onChangeText={(text) => {
            setTyped({ ...typed, [way]: text });
            action.clear();
          }}
        />
      </FormScroll>
    </Frame>
  );
}
