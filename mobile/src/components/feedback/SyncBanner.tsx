import { nameOf, rulesOf } from '@couples/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRecoveryOffer, useSyncState, useViewList, useWorkspace } from '../../hooks/useWorkspace';
import { DETAIL_SCREENS } from '../../navigation/routes';
import { useIsOnline } from '../../services/connectivity';
import type { View, WritableShown } from '../../sync/view';
import type { SyncState } from '../../sync/workspace';
import { describeOffer, STRANDINGS } from '../../utils/recovery-wording';
import { counted } from '../../utils/wording';
import { describeWrites, groupByRecord } from '../../utils/write-wording';
import { Banner, type BannerMessage } from './Banner';

function withWaiting(text: string, { waiting }: SyncState): string {
  return waiting > 0 ? `${text} · ${counted(waiting, 'edit')} waiting` : text;
}

function problemOf({ sendProblem, receiveProblem }: SyncState): string | undefined {
  return sendProblem ?? receiveProblem;
}

function withKeptTexts(view: View): WritableShown[] {
  return view.withKeptTexts();
}

/** Tells the author of a text that lost, until someone has dealt with it. */
function useKeptTextMessage(): BannerMessage | undefined {
  const navigation = useNavigation();
  const { userId } = useWorkspace().identity;
  const openId: unknown = Reflect.get(useRoute().params ?? {}, 'id');
  for (const record of useViewList(withKeptTexts)) {
    const { entity, id, keptTexts } = record;
    const kept = keptTexts.find(({ by }) => by === userId);
    const field = kept && rulesOf(entity).typedFields[kept.field];
    if (!field || id === openId) continue;
    return {
      icon: 'copy',
      text: `Your ${field.label.toLowerCase()} crossed with another edit. Both are kept on “${nameOf({ entity, fields: record })}”`,
      onPress: () => navigation.navigate(DETAIL_SCREENS[entity], { id }),
    };
  }
  return undefined;
}

/** A bad signal comes and goes all the time, so the header says it, where it takes no room. */
export function useConnectionMessage(): BannerMessage | undefined {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const text = useSyncState((state) => {
    if (!isOnline) return withWaiting('Offline', state);
    if (problemOf(state) || state.stranded) return withWaiting('Not syncing', state);
    return state.canSend && state.canReceive ? undefined : withWaiting('Cannot reach the server', state);
  });
  const loading = useSyncState(({ progress }) =>
    progress === undefined ? undefined : `Loading history · ${Math.floor(progress * 10) * 10}%`,
  );
  const onPress = (): void => navigation.navigate('SyncStatus');
  if (text) return { icon: 'cloud-off', text, onPress };
  return loading ? { icon: 'download-cloud', text: loading, onPress } : undefined;
}

/** What the user has to see to, most urgent first. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const { outbox } = useWorkspace();
  const storage = useSyncState((state) =>
    state.canSave ? undefined : withWaiting('Storage is full: keep the app open', state),
  );
  const problem = useSyncState(problemOf);
  const stranded = useSyncState((state) => state.stranded);
  const offer = useRecoveryOffer();
  const keptText = useKeptTextMessage();
  const refusal = useSyncState(() => {
    const cards = groupByRecord(outbox.refusals());
    const latest = cards.at(-1);
    if (!latest) return undefined;
    const { action, text } = describeWrites(latest);
    return `${counted(cards.length, 'edit')} not saved. ${latest[0].refusal}: ${text ? `“${text}”` : action}`;
  });

  const onPress = (): void => navigation.navigate('SyncStatus');
  const messages: BannerMessage[] = [];
  if (storage) messages.push({ icon: 'hard-drive', text: storage, onPress });
  if (stranded) {
    const text = `${STRANDINGS[stranded]} This phone keeps its copy.`;
    messages.push({ icon: 'server', text, onPress: () => navigation.navigate('Stranded') });
  }
  if (offer)
    messages.push({ icon: 'rotate-ccw', text: describeOffer(offer), onPress: () => navigation.navigate('Recovery') });
  if (problem) messages.push({ icon: 'server', text: problem, onPress });
  if (refusal) messages.push({ icon: 'alert-triangle', text: refusal, onPress });
  if (keptText) messages.push(keptText);
  return <Banner messages={messages} />;
}
