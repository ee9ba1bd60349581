import { changedFields, Refusal } from '@couples/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { confirm } from '../stores/dialogs';

type Problems<Values> = Partial<Record<keyof Values, string>>;
type TextName<Values> = { [Name in keyof Values]: Values[Name] extends string ? Name : never }[keyof Values];

export interface Form<Values> {
  values: Values;
  set(changes: Partial<Values>): void;
  bind(name: TextName<Values>): { value: string; problem: string | undefined; onChangeText: (text: string) => void };
  /** Runs each field's reader. Shows every refusal beside its field, and returns the results only if there is none. */
  read<Read>(readers: { [Name in keyof Read]: () => Read[Name] }): Read | undefined;
  /** Leaves without asking. */
  close(): void;
}

/** The state of a form with a Save button. Leaving it with changes asks first. */
export function useForm<Values extends object>(start: Values): Form<Values> {
  const navigation = useNavigation();
  const [initial] = useState(start);
  const [values, setValues] = useState(start);
  const [problems, setProblems] = useState<Problems<Values>>({});
  const isClosing = useRef(false);

  usePreventRemove(changedFields(initial, values).length > 0, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isClosing.current) leave();
    else confirm({ title: 'Discard your changes?', action: 'Discard', cancel: 'Keep editing', onConfirm: leave });
  });

  function set(changes: Partial<Values>): void {
    setValues((old) => ({ ...old, ...changes }));
    setProblems((old) => ({ ...old, ...Object.fromEntries(Object.keys(changes).map((name) => [name, undefined])) }));
  }

  return {
    values,
    set,
    bind: (name) => ({
      value: values[name] as string,
      problem: problems[name],
      onChangeText: (text) => set({ [name]: text } as Partial<Values>),
    }),
    read<Read>(readers: { [Name in keyof Read]: () => Read[Name] }): Read | undefined {
      const results: Record<string, unknown> = {};
      const found: Record<string, string> = {};
      for (const [name, reader] of Object.entries<() => unknown>(readers)) {
        try {
          results[name] = reader();
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          found[name] = error.message;
        }
      }
      setProblems(found as Problems<Values>);
      // A second tap on Save can come before the screen has gone.
      return Object.keys(found).length > 0 || isClosing.current ? undefined : (results as Read);
    },
    close() {
      isClosing.current = true;
      navigation.goBack();
    },
  };
}
