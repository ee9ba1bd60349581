import {
  AUDIENCE,
  changedFields,
  DELETED,
  findRules,
  LIMITS,
  seenUpTo,
  withHolders,
  type Base,
  type RecordEdit,
  type RecordSource,
  type Write,
} from '@couples/domain';
import type { Held } from './replica';

type Masked = NonNullable<Base['masked']>;

/**
 * A queued write shows on top of the server's record, so news of the same field can arrive and never be seen.
 * Later writes say so in their base, or they would overwrite, delete or share it as if it had been.
 */
export class Masks {
  private readonly byId = new Map<string, Masked[string]>();

  note(write: Write, { before, after }: RecordEdit): void {
    if (!before) return;
    const { id } = before;
    const { updatedAt = 0 } = before as Partial<Held>;
    const names = before.state === after.state ? changedFields(before.fields, after.fields) : [DELETED];
    if (findRules(before.entity)?.placeFields?.some((name) => names.includes(name))) names.push(AUDIENCE);
    for (const name of names) {
      const seen = seenUpTo(write, id, name);
      if (seen < updatedAt) this.byId.set(id, { [name]: seen, ...this.byId.get(id) });
    }
  }

  /** Those that bear on these records: on them, on what is inside them, and on who sees what holds them. */
  around(ids: ReadonlySet<string>, records: RecordSource): Masked | undefined {
    if (this.byId.size === 0) return undefined;
    const masked: Masked = {};
    for (const [id, fields] of this.byId) {
      if (withHolders(records, id).some((record) => ids.has(record.id))) masked[id] = fields;
    }
    for (const id of ids) {
      const positions = withHolders(records, id).flatMap((record) => this.byId.get(record.id)?.[AUDIENCE] ?? []);
      if (positions.length > 0) masked[id] = { ...masked[id], [AUDIENCE]: Math.min(...positions) };
    }
    const entries = Object.entries(masked).slice(0, LIMITS.idsPerWrite);
    return entries.length > 0 ? Object.fromEntries(entries) : undefined;
  }
}
