import { OAUTH_CLIENT_ID } from '@couples/domain';
import { useAuthRequest } from 'expo-auth-session';
import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '../../../assets/splash.png';
import { Button } from '../../components/basics/Button';
import { Label, Problem } from '../../components/basics/Label';
import { useServerAction } from '../../hooks/useServerAction';
import { REDIRECT_URI, SERVER_URL } from '../../services/server';
import { signIn } from '../../session/account-actions';
import { useSession } from '../../session/session-store';
import { layout } from '../../theme/layout';
import { SIZE, SPACE } from '../../theme/tokens';

const REQUEST = { clientId: OAUTH_CLIENT_ID, redirectUri: REDIRECT_URI };
const DISCOVERY = { authorizationEndpoint: `${SERVER_URL}/auth/authorize` };

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.md, padding: SPACE.xl },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
  mark: { width: SIZE.field * 2, height: SIZE.field * 2 },
});

export function SignInScreen(): ReactNode {
  const [request, , prompt] = useAuthRequest(REQUEST, DISCOVERY);
  const notice = useSession((session) => session.notice);
  const action = useServerAction();

  async function start(): Promise<void> {
    const result = await prompt();
    if (result.type === 'cancel' || result.type === 'dismiss') return;
    if (result.type !== 'success') throw new Error('The sign-in page refused');
    await signIn(result.params.code ?? '', request?.codeVerifier ?? '');
  }

  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.hero}>
          <Image source={mark} style={styles.mark} aria-hidden />
          <Label kind="display" role="heading" style={layout.centered}>
            Couples Household
          </Label>
          <Label tone="muted" style={layout.centered}>
            Tasks, shopping, spending, wishes and dates, on both your phones at once.
          </Label>
        </View>
        <Problem>{action.problem ? 'Sign-in failed, try again' : notice}</Problem>
        <Button label="Sign in" isBusy={!request || action.isBusy} onPress={() => action.run(start)} />
      </ScrollView>
    </SafeAreaView>
  );
}
