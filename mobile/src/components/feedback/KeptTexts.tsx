import { joinedText, KEPT_TEXT_COMMAND, rulesOf, type KeptText, type WritableEntity } from '@couples/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMemberName, useRecord, useWorkspace } from '../../hooks/useWorkspace';
import { amountText, formatInstant } from '../../services/region';
import { attemptWithUndo } from '../../stores/toasts';
import { runCommand } from '../../sync/edits';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Label } from '../basics/Label';
import { Card } from '../layout/Card';

interface Props {
  entity: WritableEntity;
  id: string;
  /** For a record that this user may not edit. They can still dismiss a text of their own. */
  isReadOnly?: boolean;
}

const useStyles = themedStyles((colors) => ({
  card: { borderColor: colors.fill, gap: SPACE.sm, paddingBottom: SPACE.sm },
  choices: { columnGap: SPACE.lg },
}));

function KeptTextCard({ entity, id, isReadOnly, kept }: Props & { kept: KeptText }): ReactNode {
  const styles = useStyles();
  const workspace = useWorkspace();
  const author = useMemberName(kept.by);
  const field = rulesOf(entity).typedFields[kept.field];
  if (!field) return null;
  const isOwn = kept.by === workspace.identity.userId;
  const noun = field.label.toLowerCase();

  function settle(message: string, value?: KeptText['value']): void {
    const args = { field: kept.field, keptAt: kept.keptAt, value };
    attemptWithUndo(message, () => runCommand(workspace, entity, [id], KEPT_TEXT_COMMAND, args));
  }

  // Read at the tap, since leaving a field for this button has only just saved it.
  const both = (): string | undefined =>
    joinedText(field, Reflect.get(workspace.view.get(entity, id) ?? {}, kept.field), kept);

  return (
    <Card testID="kept-text" isPadded style={styles.card}>
      <View style={layout.row}>
        <Icon name="copy" tone="action" />
        <View style={layout.grow}>
          <Label kind="strong">{`${isOwn ? 'Your' : `${author}’s`} version of the ${noun}`}</Label>
          <Label kind="meta">{`${formatInstant(kept.typedAt)} · another edit crossed with it`}</Label>
        </View>
      </View>
      <Label selectable>{field.kind === 'money' ? amountText(Number(kept.value)) : kept.value}</Label>
      <View style={[layout.wrap, styles.choices]}>
        {!isReadOnly && both() && <Button kind="link" label="Keep both" onPress={() => settle('Kept both', both())} />}
        {!isReadOnly && (
          <Button kind="link" label="Use it" onPress={() => settle(`${field.label} replaced`, kept.value)} />
        )}
        {(!isReadOnly || isOwn) && <Button kind="link" label="Dismiss" onPress={() => settle('Version dismissed')} />}
      </View>
    </Card>
  );
}

/** The texts that lost to another edit of a record, until someone deals with them. */
export function KeptTexts(props: Props): ReactNode {
  const keptTexts = useRecord(props.entity, props.id)?.keptTexts ?? [];
  return keptTexts.map((kept) => <KeptTextCard key={`${kept.field}/${kept.keptAt}`} {...props} kept={kept} />);
}
