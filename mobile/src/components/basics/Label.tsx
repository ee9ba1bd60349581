import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors, type Tone } from '../../theme/theme';
import { TYPE } from '../../theme/tokens';

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  tone?: Tone;
  isStruck?: boolean;
}

const styles = StyleSheet.create({
  ...TYPE,
  // Without a limit, a browser makes a label as wide as its longest word.
  wrapping: { minWidth: 0, maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});

export function Label({ kind = 'body', tone, isStruck = false, style, ...text }: Props): ReactNode {
  const color = useColors()[tone ?? (kind === 'meta' || isStruck ? 'muted' : 'ink')];
  return <Text {...text} style={[styles[kind], styles.wrapping, isStruck && styles.struck, { color }, style]} />;
}

export function Problem({ children }: { children: string | undefined }): ReactNode {
  if (!children) return null;
  return (
    <Label kind="meta" tone="danger" role="alert" aria-live="polite">
      {children}
    </Label>
  );
}

export function NotePreview({ note }: { note: string }): ReactNode {
  const [firstLine] = note.trim().split('\n', 1);
  if (!firstLine) return null;
  return (
    <Label kind="meta" numberOfLines={1}>
      {firstLine}
    </Label>
  );
}
