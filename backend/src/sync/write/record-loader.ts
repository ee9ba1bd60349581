import { holderOf, RecordLayer, Refusal, type Published, type RecordSource, type Stored } from '@couples/domain';
import type { Sql } from '../../database/sql.ts';
import { readIdsIn, readRecords } from '../record-table.ts';
import { SLICE, slicesOf } from './slices.ts';

/**
 * Feeds the database to the rules, which are synchronous and pure. It runs them, notes what they asked for
 * that it did not have, loads all of that in one query and runs them again, until they ask for nothing new.
 */
export class RecordLoader implements RecordSource {
  private readonly loaded = new RecordLayer();
  private readonly askedIds = new Set<string>();
  private readonly askedContainers = new Set<string>();
  private missingIds = new Set<string>();
  private missingContainers = new Set<string>();
  /** What holds the records of the last load. Rules often want it next, so it rides along if there is another. */
  private likelyIds: string[] = [];

  constructor(
    private readonly sql: Sql,
    private readonly householdId: string,
    private readonly pause?: () => Promise<void>,
  ) {}

  get(id: string): Published | undefined {
    const record = this.loaded.get(id) as Published | undefined;
    if (!record && !this.askedIds.has(id)) this.missingIds.add(id);
    return record;
  }

  childrenOf(containerId: string): Stored[] {
    const isNewRecord = this.askedIds.has(containerId) && !this.loaded.get(containerId);
    if (!isNewRecord && !this.askedContainers.has(containerId)) this.missingContainers.add(containerId);
    return this.loaded.childrenOf(containerId);
  }

  async evaluate<T>(expectedIds: readonly string[], rules: () => T): Promise<T> {
    for (const id of expectedIds) this.get(id);
    for (;;) {
      await this.loadMissing();
      try {
        const result = rules();
        if (this.isComplete()) return result;
      } catch (error) {
        if (!(error instanceof Refusal) || this.isComplete()) throw error;
      }
    }
  }

  private isComplete(): boolean {
    return this.missingIds.size + this.missingContainers.size === 0;
  }

  private async loadMissing(): Promise<void> {
    if (this.missingIds.size > 0) for (const id of this.likelyIds) this.get(id);
    const [ids, containerIds] = [[...this.missingIds], [...this.missingContainers]];
    this.missingIds = new Set();
    this.missingContainers = new Set();
    const records = await this.read(ids, containerIds);
    for (const id of ids) this.askedIds.add(id);
    for (const id of containerIds) this.askedContainers.add(id);
    for (const record of records) this.loaded.put(record);
    this.likelyIds = records.flatMap((record) => holderOf(record) ?? []);
    if (records.length > SLICE) await this.pause?.();
  }

  private async read(ids: string[], containerIds: string[]): Promise<Published[]> {
    const { sql, householdId } = this;
    if (ids.length + containerIds.length <= SLICE) {
      const all = await readRecords(sql, householdId, ids, containerIds, SLICE + 1);
      if (all.length <= SLICE) return all;
    }
    let wanted = ids;
    for (const slice of slicesOf(containerIds)) {
      await this.pause?.();
      wanted = wanted.concat(await readIdsIn(sql, householdId, slice));
    }
    const records: Published[] = [];
    for (const slice of slicesOf(wanted)) {
      await this.pause?.();
      records.push(...(await readRecords(sql, householdId, slice)));
    }
    return records;
  }
}
