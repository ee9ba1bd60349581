import { asOneLine, type WritableEntity } from '@couples/domain';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useAutoSave } from '../../hooks/useAutoSave';
import { useSubmitOnReturn } from '../../services/web-quirks';
import { Field, type InputProps } from './Field';

interface Props extends Omit<InputProps, 'value' | 'problem' | 'ref'> {
  record: { entity: WritableEntity; id: string };
  name: string;
  hidesLabel?: boolean;
  /** Wraps like a note, but is one line: Return finishes it. */
  isWrappingLine?: boolean;
  onDone?: () => void;
}

/** A record's field, checked by the record's own schema and saved without a button. */
export function AutoSaveField({ record, name, isWrappingLine, onDone, ...input }: Props): ReactNode {
  const isNote = input.multiline === true;
  const { text, problem, status, type, leave } = useAutoSave(record, name, isNote);
  const field = useRef<TextInput>(null);
  const finishOnReturn = useSubmitOnReturn(() => field.current?.blur());
  // In a browser, reaching for Revert leaves the field, which would save any text that can be saved.
  const revert = problem ? status.revert : undefined;
  const setAside = status.setAside?.map((draft) => ({
    ...draft,
    recover() {
      draft.recover();
      field.current?.focus();
    },
  }));
  return (
    <Field
      ref={field}
      returnKeyType={isNote ? undefined : 'done'}
      {...input}
      {...(isWrappingLine && { multiline: true, ...finishOnReturn })}
      showsLinks={isNote}
      value={text}
      problem={problem}
      status={{ ...status, revert, setAside }}
      onChangeText={(typed) => type(isNote ? typed : asOneLine(typed))}
      onBlur={() => {
        leave();
        onDone?.();
      }}
    />
  );
}
