import { ENTITY_RULES, parseOrRefuse } from '@couples/domain';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';
import { useAutoSave, type AutoSaveOptions } from '../../hooks/useAutoSave';
import { useSubmitOnReturn } from '../../services/web-quirks';
import { Field, type InputProps } from './Field';

interface Props extends Omit<InputProps, 'value' | 'problem' | 'ref'>, Omit<AutoSaveOptions, 'read'> {
  /** Turns text into the field's value, if it is not the text itself. */
  parse?: (text: string) => unknown;
  hidesLabel?: boolean;
  /** Wraps like a note, but Return finishes it. */
  isWrappingLine?: boolean;
  onDone?: () => void;
}

/** A record's field, checked by the record's own schema and saved as it is typed. */
export function AutoSaveField({ record, name, value, parse, isWrappingLine, onDone, ...input }: Props): ReactNode {
  const schema = ENTITY_RULES[record.entity].patchFields.shape[name] as z.ZodType;
  const read = (text: string): unknown => parseOrRefuse(schema, parse ? parse(text) : text);
  const { onBlur, ...saving } = useAutoSave({ record, name, value, read });
  const field = useRef<TextInput>(null);
  const finishOnReturn = useSubmitOnReturn(() => field.current?.blur());
  return (
    <Field
      ref={field}
      {...input}
      {...saving}
      {...(isWrappingLine && { multiline: true, returnKeyType: 'done', ...finishOnReturn })}
      onBlur={() => {
        onBlur();
        if (!saving.problem) onDone?.();
      }}
    />
  );
}
