import { OAUTH_CLIENT_ID } from '@couples/domain';
import { useAuthRequest } from 'expo-auth-session';
import type { ReactNode } from 'react';
import { Button } from '../../../components/basics/Button';
import { Problem } from '../../../components/basics/Label';
import { useServerAction } from '../../../hooks/useServerAction';
import { REDIRECT_URI, SERVER_URL } from '../../../services/server';
import { signIn } from '../../../session/account-actions';
import { ServerProblem, useSession } from '../../../session/session-store';

const REQUEST = { clientId: OAUTH_CLIENT_ID, redirectUri: REDIRECT_URI };
const DISCOVERY = { authorizationEndpoint: `${SERVER_URL}/auth/authorize` };

export function SignInButton(): ReactNode {
  const [request, , prompt] = useAuthRequest(REQUEST, DISCOVERY);
  const notice = useSession((session) => session.notice);
  const action = useServerAction();

  async function start(): Promise<void> {
    try {
      const result = await prompt();
      if (result.type === 'cancel' || result.type === 'dismiss') return;
      if (result.type !== 'success') throw new Error('The sign-in page refused');
      await signIn(result.params.code ?? '', request?.codeVerifier ?? '');
    } catch (error) {
      throw error instanceof ServerProblem ? error : new Error('Sign-in failed, try again', { cause: error });
    }
  }

  return (
    <>
      <Problem>{action.problem ?? notice}</Problem>
      <Button label="Sign in" isBusy={!request || action.isBusy} onPress={() => action.run(start)} />
    </>
  );
}
