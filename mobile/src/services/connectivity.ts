import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { SERVER_URL } from './server';

// Sync finds out for itself whether the server answers, so netinfo probes nothing, least of all an outside host.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

export const useIsOnline = create<boolean>(() => true);

/** Calls back when the network changes or the app returns, and when the app leaves. Returns a function that stops. */
export function watchDevice(handlers: { onWake(): void; onSleep(): void }): () => void {
  let network: string | undefined;
  const stopNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    const previous = network;
    network = `${type} ${isConnected}`;
    useIsOnline.setState(isConnected !== false, true);
    if (previous && previous !== network) handlers.onWake();
  });
  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? handlers.onWake() : handlers.onSleep(),
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}
