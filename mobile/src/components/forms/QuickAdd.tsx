import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { toggleKeptAsText, usePhrases } from '../../hooks/usePhrases';
import { useQuickAdd, type QuickAddOptions } from '../../hooks/useQuickAdd';
import { useView } from '../../hooks/useWorkspace';
import { useSubmitOnReturn } from '../../services/web-quirks';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE } from '../../theme/tokens';
import { Button, IconButton } from '../basics/Button';
import { Label, Problem } from '../basics/Label';
import { Input } from './Field';
import { PhraseChips } from './PhraseChips';

interface Props extends QuickAddOptions {
  label: string;
  /** What the empty field says, if that is more than its label. */
  prompt?: string;
  /** Shown while there is text. */
  hint?: string;
  /** Drawn as the last line of a card. */
  isBare?: boolean;
}

const useStyles = themedStyles((colors) => ({
  input: { maxHeight: SIZE.field * 3 },
  button: { backgroundColor: colors.fill, borderRadius: RADIUS.pill },
}));

/** Return adds and keeps the cursor. The field is multi-line so that a paste keeps its lines, and adds each. */
export function QuickAdd({ label, prompt = label, hint, isBare = false, ...options }: Props): ReactNode {
  const styles = useStyles();
  const { place } = options;
  const { text, problem, warning, type, select, submit, submitAnyway, leave } = useQuickAdd(options);
  const isPrivate = useView((view) => place !== undefined && view.isPrivate(place.id));
  const line = usePhrases(options.draftKey);
  const input = useRef<TextInput>(null);
  const submitOnReturn = useSubmitOnReturn(submit);

  return (
    <View style={layout.tight}>
      {/* Above the field, so that this button never takes the place of Add under a finger. */}
      <Problem>{warning}</Problem>
      {warning && place ? (
        <Button
          kind="plain"
          icon={isPrivate ? 'lock' : 'users'}
          label={`Add to “${place.name}” (${isPrivate ? 'private' : 'shared'})`}
          onPress={submitAnyway}
        />
      ) : null}
      {line ? (
        <PhraseChips
          line={line}
          onToggle={(phrase) => {
            toggleKeptAsText(options.draftKey, phrase);
            input.current?.focus();
          }}
        />
      ) : null}
      <View style={layout.row}>
        <Input
          ref={input}
          label={label}
          placeholder={prompt}
          value={text}
          problem={warning ?? problem}
          onChangeText={type}
          onSelectionChange={({ nativeEvent }) => select(nativeEvent.selection)}
          onBlur={leave}
          isBare={isBare}
          multiline
          returnKeyType="done"
          {...submitOnReturn}
          style={[layout.grow, styles.input]}
        />
        <IconButton
          icon="plus"
          label="Add"
          tone={isBare ? 'action' : 'onFill'}
          style={!isBare && styles.button}
          onPress={() => {
            submit();
            input.current?.focus();
          }}
        />
      </View>
      <Problem>{problem}</Problem>
      {hint && text !== '' ? (
        <Label kind="meta" aria-live="polite">
          {hint}
        </Label>
      ) : null}
    </View>
  );
}
