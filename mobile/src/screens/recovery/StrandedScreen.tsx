import type { ReactNode } from 'react';
import { Button } from '../../components/basics/Button';
import { Label } from '../../components/basics/Label';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card, CardRow } from '../../components/layout/Card';
import { FormScroll } from '../../components/layout/FormScroll';
import { StackScreen } from '../../components/layout/Screen';
import { useSyncState } from '../../hooks/useWorkspace';
import { setHouseholdAside } from '../../session/session-lifecycle';
import type { Stranding } from '../../sync/catch-up';
import { STRANDINGS } from '../../utils/recovery-wording';
import { SignInButton } from '../auth/components/SignInButton';

const NEXT_STEPS: Record<Stranding, { title: string; detail: string }> = {
  otherServer: {
    title: 'Or start afresh here',
    detail:
      'Create an account with the same email. This phone then offers to bring over your lists, events and check-ins.',
  },
  sessionLost: {
    title: 'Or sign in again',
    detail:
      'If your account is gone too, create it with the same email. This phone then offers to put back what is missing.',
  },
  membershipLost: {
    title: 'Or join again',
    detail: 'Use a new invite code, or create the household again. This phone then offers to put back what is missing.',
  },
};

function NextStepButton({ stranded }: { stranded: Stranding }): ReactNode {
  if (stranded !== 'membershipLost') return <SignInButton />;
  return <Button label="Join or create a household" onPress={() => void setHouseholdAside()} />;
}

export function StrandedScreen(): ReactNode {
  const stranded = useSyncState((state) => state.stranded);
  return (
    <StackScreen title="Your server" showsSync={false} footer={stranded && <NextStepButton stranded={stranded} />}>
      {stranded ? (
        <FormScroll>
          <Label kind="title">{STRANDINGS[stranded]}</Label>
          <Card>
            <CardRow
              icon="smartphone"
              title="This phone keeps its copy"
              detail="You can read and edit as usual. Your edits wait here."
            />
            <CardRow
              icon="server"
              title="Best: restore a newer backup"
              detail="Ask whoever runs the server. This phone then carries on by itself."
            />
            <CardRow icon="log-in" {...NEXT_STEPS[stranded]} />
          </Card>
        </FormScroll>
      ) : (
        <EmptyState icon="check" title="Connected again" hint="The server knows this phone." />
      )}
    </StackScreen>
  );
}
