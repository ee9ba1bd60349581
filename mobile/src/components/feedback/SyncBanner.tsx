import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { useIsOnline } from '../../services/connectivity';
import type { SyncState } from '../../sync/workspace';
import type { IconName } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { counted } from '../../utils/wording';
import { describeWrites } from '../../utils/write-wording';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';

const useStyles = themedStyles((colors) => ({
  strip: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, backgroundColor: colors.warning },
}));

function troubleOf({ canSave, canSend, canReceive, waiting }: SyncState, isOnline: boolean): string | undefined {
  const count = waiting > 0 ? ` · ${counted(waiting, 'edit')} waiting` : '';
  if (!canSave) return `Storage is full: keep the app open${count}`;
  if (!isOnline) return `Offline${count}`;
  return canSend && canReceive ? undefined : `Cannot reach the server${count}`;
}

function Strip({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('SyncStatus')} style={[layout.row, useStyles().strip]}>
      <Icon name={icon} tone="onWarning" />
      <Label kind="meta" tone="onWarning" numberOfLines={3} style={layout.grow}>
        {text}
      </Label>
      <Icon name="chevron-right" tone="onWarning" />
    </Touchable>
  );
}

export function SyncBanner(): ReactNode {
  const { outbox } = useWorkspace();
  const isOnline = useIsOnline();
  const trouble = useSyncState((state) => troubleOf(state, isOnline));
  const refusal = useSyncState(({ refused }) => {
    const latest = refused > 0 ? outbox.refusals().at(-1) : undefined;
    if (!latest) return undefined;
    const { action, text } = describeWrites([latest]);
    return `${counted(refused, 'edit')} not saved. ${latest.refusal}: ${text ? `“${text}”` : action}`;
  });
  return (
    <View aria-live="polite">
      {trouble ? <Strip icon="cloud-off" text={trouble} /> : null}
      {refusal ? <Strip icon="alert-triangle" text={refusal} /> : null}
    </View>
  );
}
