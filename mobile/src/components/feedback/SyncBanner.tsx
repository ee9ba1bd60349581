import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { useIsOnline } from '../../services/connectivity';
import type { SyncState } from '../../sync/workspace';
import { counted } from '../../utils/wording';
import { describeWrites } from '../../utils/write-wording';
import { Banner, type BannerMessage } from './Banner';

function withWaiting(text: string, { waiting }: SyncState): string {
  return waiting > 0 ? `${text} · ${counted(waiting, 'edit')} waiting` : text;
}

/** A bad signal comes and goes all the time, so the header says it, where it takes no room. */
export function useConnectionMessage(): BannerMessage | undefined {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const text = useSyncState((state) => {
    if (!isOnline) return withWaiting('Offline', state);
    return state.canSend && state.canReceive ? undefined : withWaiting('Cannot reach the server', state);
  });
  return text ? { icon: 'cloud-off', text, onPress: () => navigation.navigate('SyncStatus') } : undefined;
}

/** What the user has to see to, most urgent first. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const { outbox } = useWorkspace();
  const storage = useSyncState((state) =>
    state.canSave ? undefined : withWaiting('Storage is full: keep the app open', state),
  );
  const refusal = useSyncState(({ refused }) => {
    const latest = refused > 0 ? outbox.refusals().at(-1) : undefined;
    if (!latest) return undefined;
    const { action, text } = describeWrites([latest]);
    return `${counted(refused, 'edit')} not saved. ${latest.refusal}: ${text ? `“${text}”` : action}`;
  });

  const onPress = (): void => navigation.navigate('SyncStatus');
  const messages: BannerMessage[] = [];
  if (storage) messages.push({ icon: 'hard-drive', text: storage, onPress });
  if (refusal) messages.push({ icon: 'alert-triangle', text: refusal, onPress });
  return <Banner messages={messages} />;
}
