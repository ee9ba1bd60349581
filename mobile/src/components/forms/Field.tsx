import { use, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { DraftStatus } from '../../hooks/useDraftText';
import { GROWING_INPUT_STYLE } from '../../services/web-quirks';
import { layout } from '../../theme/layout';
import { themedStyles, useColors } from '../../theme/theme';
import { RADIUS, SIZE, SPACE, TYPE } from '../../theme/tokens';
import { Label } from '../basics/Label';
import { ScrollToContext } from '../layout/FormScroll';
import { DraftNotes } from './DraftNotes';
import { NoteLinks } from './NoteLinks';

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  problem?: string;
  /** Has no box of its own, for a field that is a line of a card. */
  isBare?: boolean;
  ref?: Ref<TextInput>;
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...TYPE.body,
    color: colors.ink,
    backgroundColor: colors.surface,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.action,
  },
  bare: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md - 1,
    borderRadius: RADIUS.row,
    borderColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
}));

/** A text box whose label only screen readers get. */
export function Input({ label, problem, isBare, style, ...input }: InputProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={problem !== undefined}
      placeholderTextColor={useColors().muted}
      {...input}
      style={[
        styles.input,
        isBare && styles.bare,
        input.multiline && GROWING_INPUT_STYLE,
        problem !== undefined && styles.invalid,
        style,
      ]}
    />
  );
}

interface FieldProps extends InputProps {
  hidesLabel?: boolean;
  /** For a note. */
  showsLinks?: boolean;
  status?: DraftStatus;
  /** Each time that it rises, the form scrolls to this field's message. */
  failedSaves?: number;
}

export function Field({
  hidesLabel = false,
  showsLinks = false,
  status,
  failedSaves = 0,
  ...input
}: FieldProps): ReactNode {
  const frame = useRef<View>(null);
  const scrollTo = use(ScrollToContext);
  useEffect(() => {
    if (failedSaves > 0 && frame.current) scrollTo?.(frame.current);
  }, [failedSaves, scrollTo]);

  return (
    <View ref={frame} collapsable={false} style={layout.tight}>
      {!hidesLabel && (
        <Label kind="meta" aria-hidden>
          {input.label}
        </Label>
      )}
      <Input {...input} />
      <DraftNotes problem={input.problem} {...status} />
      {showsLinks && <NoteLinks note={input.value} />}
    </View>
  );
}
