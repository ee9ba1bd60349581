import { Refusal, stepsFromText } from '@couples/domain';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { keepDraft, usePreferences } from '../../services/preferences';
import { useSubmitOnReturn } from '../../services/web-quirks';
import { layout } from '../../theme/layout';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE } from '../../theme/tokens';
import { IconButton } from '../basics/Button';
import { FieldFrame, Input } from './Field';

interface Props {
  label: string;
  /** Where unsubmitted text is kept, so that it outlives the screen and the app. */
  draftKey: string;
  /** Adds all of the lines, or throws a Refusal. */
  onAdd: (lines: string[]) => void;
}

const useStyles = themedStyles((colors) => ({
  input: { maxHeight: SIZE.field * 3 },
  button: { backgroundColor: colors.fill, borderRadius: RADIUS.pill },
}));

/** Return adds and keeps the cursor. The field is multi-line so that a paste keeps its lines, and adds each. */
export function QuickAdd({ label, draftKey, onAdd }: Props): ReactNode {
  const styles = useStyles();
  const text = usePreferences(({ drafts }) => drafts[draftKey] ?? '');
  const [problem, setProblem] = useState<string>();
  const input = useRef<TextInput>(null);

  function add(typed: string): void {
    try {
      if (typed.trim() !== '') onAdd(/[\r\n]/.test(typed) ? stepsFromText(typed) : [typed]);
      keepDraft(draftKey, '');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      keepDraft(draftKey, typed);
      setProblem(error.message);
    }
  }

  function change(typed: string): void {
    setProblem(undefined);
    // A paste that was refused stays put while it is being corrected.
    const isNewPaste = stepsFromText(typed).length > 1 && stepsFromText(text).length <= 1;
    if (isNewPaste) add(typed);
    else keepDraft(draftKey, typed);
  }

  // Read at the moment of submitting, since a fast Return can come before the last letter has rendered.
  const submit = (): void => add(usePreferences.getState().drafts[draftKey] ?? '');
  const submitOnReturn = useSubmitOnReturn(submit);

  return (
    <FieldFrame problem={problem}>
      <View style={layout.row}>
        <Input
          ref={input}
          label={label}
          placeholder={label}
          value={text}
          problem={problem}
          onChangeText={change}
          multiline
          returnKeyType="done"
          {...submitOnReturn}
          style={[layout.grow, styles.input]}
        />
        <IconButton
          icon="plus"
          label="Add"
          tone="onFill"
          style={styles.button}
          onPress={() => {
            submit();
            input.current?.focus();
          }}
        />
      </View>
    </FieldFrame>
  );
}
