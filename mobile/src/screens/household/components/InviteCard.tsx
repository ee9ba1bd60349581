import { groupInviteCode } from '@couples/domain';
import type { ReactNode } from 'react';
import { Share, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/basics/Button';
import { Label, Problem } from '../../../components/basics/Label';
import { Card } from '../../../components/layout/Card';
import { useNow } from '../../../hooks/useNow';
import { useServerAction } from '../../../hooks/useServerAction';
import { useHousehold } from '../../../hooks/useWorkspace';
import { formatInstant } from '../../../services/region';
import { SERVER_URL } from '../../../services/server';
import { renewInvite } from '../../../session/account-actions';
import { copyText } from '../../../stores/copy-text';
import { confirm } from '../../../stores/dialogs';
import { layout } from '../../../theme/layout';

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });

export function InviteCard({ heading, canRenew = false }: { heading?: string; canRenew?: boolean }): ReactNode {
  const household = useHousehold();
  const isExpired = useNow((now) => now >= (household?.inviteExpiresAt ?? 0));
  const renewal = useServerAction();
  if (!household) return null;

  const code = groupInviteCode(household.inviteCode);
  const renew = (): void => renewal.run(() => renewInvite(household.id));
  const askToRenew = (): void =>
    confirm({
      title: 'Make a new code?',
      message: `${code} will stop working.`,
      action: 'Make a new code',
      isSafe: true,
      onConfirm: renew,
    });

  function share(): void {
    const message = `Join ${household?.name} on Couples Household (${SERVER_URL}) with the code ${code}`;
    Share.share({ message }).catch((error: Error) => {
      // A browser with no share sheet.
      if (error.name !== 'AbortError') void copyText(message, 'Invitation');
    });
  }

  return (
    <Card isPadded style={layout.listRow}>
      <View>
        {heading ? (
          <Label kind="strong" style={layout.centered}>
            {heading}
          </Label>
        ) : null}
        <Label
          kind="display"
          selectable
          isStruck={isExpired}
          testID="invite-code"
          style={[layout.centered, styles.code]}
        >
          {code}
        </Label>
        <Label kind="meta" style={layout.centered}>
          {isExpired ? 'This code has expired' : `Expires ${formatInstant(household.inviteExpiresAt)}`}
        </Label>
      </View>
      {!isExpired && (
        <View style={layout.row}>
          <Button
            kind="plain"
            icon="copy"
            label="Copy"
            style={layout.grow}
            onPress={() => void copyText(code, 'Code')}
          />
          <Button icon="share-2" label="Share" style={layout.grow} onPress={share} />
        </View>
      )}
      {(canRenew || isExpired) && (
        <Button
          kind="link"
          icon="refresh-cw"
          label="Regenerate code"
          isBusy={renewal.isBusy}
          onPress={isExpired ? renew : askToRenew}
        />
      )}
      <Problem>{renewal.problem}</Problem>
    </Card>
  );
}
