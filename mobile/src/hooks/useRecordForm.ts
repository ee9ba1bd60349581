import { changedFields, type Edits, type WritableEntity } from '@couples/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { DraftValue } from '../services/stored-drafts';
import { confirm } from '../stores/dialogs';
import { allDrafts, draftKey, dropDraft, editDraft, isOvertaken, useDrafts, type Drafts } from '../stores/drafts';
import { attempt, attemptWithUndo } from '../stores/toasts';
import { createRecord, deleteRecords } from '../sync/edits';
import type { Glance } from '../sync/glance';
import type { Shown } from '../sync/view';
import { readField, shownValue } from '../utils/field-text';
import type { DraftStatus } from './useDraftText';
import { useRecord, useWorkspace } from './useWorkspace';

type TextName<Values> = { [Name in keyof Values]: Values[Name] extends string ? Name : never }[keyof Values] & string;

interface BoundField {
  value: string;
  problem: string | undefined;
  /** Rises each time that a save stops at this field. */
  failedSaves: number;
  status: DraftStatus;
  onChangeText: (text: string) => void;
}

interface SaveOptions<E extends WritableEntity, Values> {
  /** Fields that the form is not showing. */
  without?: (keyof Values)[];
  /** Fields that go into a write along with those from the form. */
  along?: (fields: Edits<E>) => Edits<E>;
}

interface RecordForm<E extends WritableEntity, Values> {
  record: Shown<E> | undefined;
  isGone: boolean;
  values: Values;
  set(changes: Partial<Values>): void;
  /** Lets a field follow the record again. */
  revert(name: keyof Values & string): void;
  bind(name: TextName<Values>): BoundField;
  /** Creates the record or writes what was changed, then closes and returns its id. Or shows what is wrong. */
  save(options?: SaveOptions<E, Values>): string | undefined;
  remove(message: string): void;
}

/** Fields that were first touched with the same things in view go in one write. */
function groupByGlance(fields: object, drafts: Drafts): { fields: object; glance?: Glance }[] {
  const groups = new Map<string, { fields: object; glance?: Glance }>();
  for (const [name, value] of Object.entries<unknown>({ ...fields })) {
    const glance = drafts[name]?.glance;
    const group = JSON.stringify(glance ?? null);
    groups.set(group, { glance, fields: { ...groups.get(group)?.fields, [name]: value } });
  }
  return [...groups.values()];
}

/**
 * A form with a Save button, for the record `id` or a new one. `blank` names its fields from top to bottom, with the
 * values that a new record starts with. Untouched fields follow the record, and leaving with changes asks first.
 */
export function useRecordForm<E extends WritableEntity, Values extends { [Name in keyof Values]: DraftValue }>(
  entity: E,
  id: string | undefined,
  blank: Values,
): RecordForm<E, Values> {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const names = Object.keys(blank) as (keyof Values & string)[];
  const keyOf = (name: string): string => draftKey(id ?? `new-${entity}`, name);

  function byField(all: Drafts): Drafts {
    const own: Drafts = {};
    for (const name of names) {
      const draft = all[keyOf(name)];
      if (draft) own[name] = draft;
    }
    return own;
  }

  const live = { record: useRecord(entity, id), drafts: useDrafts(byField) };
  // A form that is sliding away keeps showing what it showed.
  const [last, setLast] = useState<typeof live>();
  const { record, drafts } = last ?? live;
  const [problems, setProblems] = useState<Record<string, string | undefined>>({});
  const [failure, setFailure] = useState({ name: '', count: 0 });
  // A second tap can come before the screen has gone.
  const isClosing = useRef(false);

  const savedValue = (name: keyof Values & string): DraftValue => (record ? shownValue(record, name) : blank[name]);
  const valueIn = (own: Drafts, name: keyof Values & string): DraftValue =>
    own[name] ? own[name].value : savedValue(name);

  function finish(leave: () => void): void {
    isClosing.current = true;
    setLast(live);
    for (const name of names) dropDraft(keyOf(name));
    leave();
  }

  usePreventRemove(Object.keys(live.drafts).length > 0, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    const onConfirm = (): void => finish(leave);
    if (isClosing.current) leave();
    else confirm({ title: 'Discard your changes?', action: 'Discard', cancel: 'Keep editing', onConfirm });
  });

  function setField(name: keyof Values & string, value: DraftValue): void {
    if (isClosing.current) return;
    const target = id ? { entity, id, field: name } : undefined;
    editDraft(workspace, { key: keyOf(name), target, saved: savedValue(name) }, value);
    setProblems((old) => ({ ...old, [name]: undefined }));
  }

  /** Shows every refusal beside its field, and returns the fields only if there is none. */
  function read(own: Drafts, wanted: typeof names): Edits<E> | undefined {
    const readings = wanted.map((name) => ({ name, ...readField(entity, name, valueIn(own, name)) }));
    setProblems(Object.fromEntries(readings.map(({ name, problem }) => [name, problem])));
    const faulty = readings.find(({ problem }) => problem);
    if (!faulty) return Object.fromEntries(readings.map(({ name, value }) => [name, value])) as Edits<E>;
    setFailure(({ count }) => ({ name: faulty.name, count: count + 1 }));
    return undefined;
  }

  function save({ without = [], along }: SaveOptions<E, Values> = {}): string | undefined {
    if (isClosing.current) return undefined;
    // From the store, since a fast tap can come before the last letter has rendered.
    const own = byField(allDrafts());
    const wanted = names.filter((name) => !without.includes(name) && (!id || name in own));
    const typed = read(own, wanted);
    if (!typed) return undefined;
    const whole = (fields: Edits<E>): Edits<E> => ({ ...fields, ...along?.(fields) });

    if (id) {
      const changed = changedFields(record ?? {}, typed);
      const edits = Object.fromEntries(Object.entries(typed).filter(([name]) => changed.includes(name)));
      for (const { fields, glance } of groupByGlance(edits, own)) {
        workspace.submitOrKeep({ op: 'patch', entity, id, fields: whole(fields) }, glance);
      }
    }
    const savedId = id ?? attempt(() => createRecord(workspace, entity, whole(typed)));
    if (savedId) finish(() => navigation.goBack());
    return savedId;
  }

  const revert = (name: keyof Values & string): void => setField(name, savedValue(name));

  function statusOf(name: keyof Values & string): DraftStatus {
    const saved = savedValue(name);
    if (!isOvertaken(drafts[name], saved) || valueIn(drafts, name) === saved) return {};
    return { changedTo: String(saved), revert: () => revert(name) };
  }

  return {
    record,
    isGone: id !== undefined && !record,
    values: Object.fromEntries(names.map((name) => [name, valueIn(drafts, name)])) as Values,
    set(changes) {
      for (const name of names) {
        const value = changes[name];
        if (value !== undefined) setField(name, value);
      }
    },
    revert,
    bind: (name) => ({
      value: String(valueIn(drafts, name)),
      problem: problems[name],
      failedSaves: failure.name === name ? failure.count : 0,
      status: statusOf(name),
      onChangeText: (text) => setField(name, text),
    }),
    save,
    remove(message) {
      if (!id || isClosing.current) return;
      finish(() => navigation.goBack());
      attemptWithUndo(message, () => deleteRecords(workspace, entity, [id]));
    },
  };
}
