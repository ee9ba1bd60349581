import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { GROWING_INPUT_STYLE } from '../../services/web-quirks';
import { layout } from '../../theme/layout';
import { themedStyles, useColors } from '../../theme/theme';
import { RADIUS, SIZE, SPACE, TYPE } from '../../theme/tokens';
import { Label, Problem } from '../basics/Label';

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  problem?: string;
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
  invalid: { borderColor: colors.danger },
}));

/** A text box whose label only screen readers get. */
export function Input({ label, problem, style, ...input }: InputProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={problem !== undefined}
      placeholderTextColor={useColors().muted}
      {...input}
      style={[styles.input, input.multiline && GROWING_INPUT_STYLE, problem !== undefined && styles.invalid, style]}
    />
  );
}

export function FieldFrame({
  label,
  problem,
  children,
}: {
  label?: string;
  problem?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={layout.tight}>
      {label ? (
        <Label kind="meta" aria-hidden>
          {label}
        </Label>
      ) : null}
      {children}
      <Problem>{problem}</Problem>
    </View>
  );
}

export function Field({ hidesLabel = false, ...input }: InputProps & { hidesLabel?: boolean }): ReactNode {
  return (
    <FieldFrame label={hidesLabel ? undefined : input.label} problem={input.problem}>
      <Input {...input} />
    </FieldFrame>
  );
}
