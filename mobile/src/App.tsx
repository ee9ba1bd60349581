import { PALETTES, type Palette } from '@couples/domain';
import Feather from '@expo/vector-icons/Feather';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogSheet } from './components/feedback/DialogSheet';
import { tickNow } from './hooks/useNow';
import { WorkspaceContext } from './hooks/useWorkspace';
import { EntryStack, HouseholdStack } from './navigation/RootStack';
import { watchDevice } from './services/connectivity';
import { resumeSession } from './session/session-lifecycle';
import { useSession } from './session/session-store';
import { closeDialog } from './stores/dialogs';
import { watchDrafts } from './stores/draft-watch';
import { hideToast } from './stores/toasts';
import { layout } from './theme/layout';
import { PaletteContext } from './theme/theme';
import { SIZE } from './theme/tokens';

const MINUTE_MS = 60_000;

function navigationTheme(base: Theme, { action, page, surface, ink, line }: Palette): Theme {
  return {
    ...base,
    colors: { ...base.colors, primary: action, background: page, card: surface, text: ink, border: line },
  };
}

const THEMES = {
  light: navigationTheme(DefaultTheme, PALETTES.light),
  dark: navigationTheme(DarkTheme, PALETTES.dark),
};
const DOCUMENT_TITLE = { formatter: () => 'Couples Household' };
const styles = StyleSheet.create({ column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' } });

function run(): () => void {
  void resumeSession();
  tickNow();
  const clock = setInterval(tickNow, MINUTE_MS);
  const stopWatching = watchDevice({
    onWake() {
      tickNow();
      void useSession.getState().workspace?.wake();
    },
    onSleep: () => void useSession.getState().workspace?.save(),
  });
  // An Undo or a question left over from one household must not act in the next.
  const stopListening = useSession.subscribe(({ workspace }, before) => {
    if (workspace === before.workspace) return;
    hideToast();
    closeDialog();
  });
  return () => {
    clearInterval(clock);
    stopWatching();
    stopListening();
  };
}

export function App(): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { isLoading, account, workspace } = useSession();
  const [hasIcons, iconFailure] = useFonts(Feather.font);
  useEffect(run, []);
  useEffect(() => (workspace ? watchDrafts(workspace) : undefined), [workspace]);

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: PALETTES[scheme].page }]}>
      <SafeAreaProvider>
        <PaletteContext value={PALETTES[scheme]}>
          <StatusBar style="auto" />
          {!isLoading && (hasIcons || iconFailure) && (
            <View role="main" style={styles.column}>
              <NavigationContainer
                key={workspace?.identity.householdId}
                theme={THEMES[scheme]}
                documentTitle={DOCUMENT_TITLE}
              >
                <WorkspaceContext value={workspace}>
                  {workspace ? <HouseholdStack /> : <EntryStack isSignedIn={account !== undefined} />}
                </WorkspaceContext>
              </NavigationContainer>
            </View>
          )}
          <DialogSheet />
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
