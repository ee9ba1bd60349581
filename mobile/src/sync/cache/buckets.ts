import { convertAmount, fromHundredths, toHundredths, type EntityName, type Fields } from '@couples/domain';
import { held, type Held } from '../replica';

export type Row = [entity: EntityName, id: string, updatedAt: number, fields: Fields<EntityName>];

export function fromRow([entity, id, updatedAt, fields]: Row): Held {
  return held(entity, id, updatedAt, convertAmount(entity, fields, fromHundredths));
}

/** Records spread over a few storage keys by their ids, so that an edit rewrites only one of them. */
export class Buckets {
  private readonly members = new Map<string, Set<string>>();
  private readonly dirty = new Set<string>();

  constructor(
    private readonly prefix: string,
    private readonly count: number,
  ) {}

  names(): string[] {
    return Array.from({ length: this.count }, (_, number) => this.prefix + number);
  }

  has(id: string): boolean {
    return this.idsIn(this.nameFor(id)).has(id);
  }

  noteStored(id: string): void {
    this.idsIn(this.nameFor(id)).add(id);
  }

  noteChange(id: string): void {
    this.noteStored(id);
    this.dirty.add(this.nameFor(id));
  }

  /** The rows of each bucket that has changed since the last call. `find` gives the records that still belong. */
  takeChanged(find: (id: string) => Held | undefined): [name: string, rows: Row[]][] {
    const changed = Array.from(this.dirty, (name): [string, Row[]] => [name, this.rowsOf(name, find)]);
    this.dirty.clear();
    return changed;
  }

  private rowsOf(name: string, find: (id: string) => Held | undefined): Row[] {
    const ids = this.idsIn(name);
    const rows: Row[] = [];
    for (const id of ids) {
      const record = find(id);
      if (!record) ids.delete(id);
      else rows.push([record.entity, id, record.updatedAt, convertAmount(record.entity, record.fields, toHundredths)]);
    }
    return rows;
  }

  private nameFor(id: string): string {
    return this.prefix + (parseInt(id.slice(-2), 16) % this.count);
  }

  private idsIn(name: string): Set<string> {
    const ids = this.members.get(name) ?? new Set<string>();
    this.members.set(name, ids);
    return ids;
  }
}
