import isEqual from 'fast-deep-equal';
import { fieldsSchemas, isPrivate, rulesOf } from '../entities.ts';
import { parseOrRefuse } from '../field-schemas.ts';
import { changedFields, type Edits, type WritableEntity } from '../records.ts';
import { orRefusal, Refusal } from '../refusal.ts';
import { latest, requireVisible, type Editable } from './access.ts';
import type { Draft } from './draft.ts';
import { DELETED, isFromSamePhone, unseenChangeOf, unseenChangesOf } from './history.ts';
import { keptTextsWith } from './kept-text.ts';
import { create, patch } from './merge.ts';

type Copy = Edits<WritableEntity>;

function only(copy: Copy, keeps: (name: string) => boolean): Copy {
  return Object.fromEntries(Object.entries(copy).filter(([name]) => keeps(name)));
}

/**
 * Brings a record up to a phone's copy of it, after the server has lost changes. It does only what this user could do
 * by hand, loses to anything later, and shares nothing.
 */
export function putBack(draft: Draft, entity: WritableEntity, id: string, copy: Copy): void {
  const { placeFields = [], label } = rulesOf(entity);
  const context = { ...draft.context, lostUntil: draft.context.base?.cursor ?? 0 };
  const attempt = (fields: Copy): void =>
    draft.include(context, (part) => {
      apply(part, entity, id, fields);
      const shares = part
        .edits()
        .some(
          ({ before, after }) =>
            (before?.privateTo || isPrivate(draft, after.id)) && !isPrivate(part, after.id) && after.state === 'live',
        );
      if (shares) throw new Refusal(409, `Putting this ${label} back would share it`);
    });
  const isRefused = orRefusal(() => attempt(copy)) instanceof Refusal;
  if (isRefused) attempt(draft.get(id) ? only(copy, (name) => !placeFields.includes(name)) : copy);
}

function apply(draft: Draft, entity: WritableEntity, id: string, sent: Copy): void {
  const rules = rulesOf(entity);
  const copy = only(sent, (name) => !rules.unfitInCopy?.(draft, sent).includes(name));
  const before = draft.get(id) && requireVisible(draft, entity, id);
  const mayEdit = !before || !(orRefusal(() => rules.permit?.(draft, before)) instanceof Refusal);
  if (!before) remake(draft, entity, id, copy);
  else if (mayEdit) update(draft, before, copy);

  const record = requireVisible(draft, entity, id);
  if (record.state !== 'live') return;
  if (mayEdit) draft.derive(record, { keptTexts: keptTextsWith(draft.context, record, copy.keptTexts ?? []) });
  rules.afterPutBack?.(draft, latest(draft, record), before, copy);
}

function remake(draft: Draft, entity: WritableEntity, id: string, copy: Copy): void {
  const rules = rulesOf(entity);
  const writable = only(copy, (name) => name in rules.createFields.shape);
  create(draft, entity, id, parseOrRefuse(fieldsSchemas(entity).create, writable));
  const origin = only(copy, (name) => name in rules.origin(draft.context));
  const record = draft.derive(requireVisible(draft, entity, id), origin);
  rules.permit?.(draft, record);
}

function update(draft: Draft, record: Editable, copy: Copy): void {
  const { context } = draft;
  const { patchFields, placeFields = [], linkedFields = [] } = rulesOf(record.entity);
  if (record.state !== 'live') {
    const deletion = unseenChangeOf(context, record, DELETED);
    if (record.state === 'purged' || (record.state === 'deleted' && deletion && deletion.stamp >= context.stamp))
      return;
    const place = only(copy, (name) => placeFields.includes(name));
    patch(draft, draft.derive(record, place), { deleted: false });
  }
  // A value that the server had before someone changed it is no news, and must not compete with their change.
  const isOld = (name: string): boolean =>
    unseenChangesOf(context, record, name).some(({ replaced }) =>
      isEqual(replaced[name]?.value, Reflect.get(copy, name)),
    );
  // What this phone has written since came after its copy, whatever its clock said.
  const writtenSince = record.history
    .filter((entry) => isFromSamePhone(context, entry) && entry.lostUntil === undefined)
    .filter(({ at = 0 }) => at > (context.lostUntil ?? 0))
    .flatMap(({ replaced }) => Object.keys(replaced));
  const news = changedFields(record.fields, copy).filter((name) => !isOld(name) && !writtenSince.includes(name));
  const linked = linkedFields.filter((group) => group.some((name) => news.includes(name) && name in patchFields.shape));
  const sent = only(copy, (name) => name in patchFields.shape && [...news, ...linked.flat()].includes(name));
  patch(draft, latest(draft, record), sent);
}
