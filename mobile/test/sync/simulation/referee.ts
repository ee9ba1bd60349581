import type { Stored } from '@couples/domain';
import type { Commit } from '../../../../backend/src/sync/write/locked-household.ts';

const TEXT_OR_ID = /text-\d+|[\da-f]{8}-[\da-f-]{27}/g;

/** Watches the server's commits and output, and keeps its own account of who may know what. */
export class Referee {
  /** The key that the request under way had as it left its phone. */
  strippedKey: string | undefined;
  readonly faults: string[] = [];
  readonly committedKeys = new Set<string>();
  private readonly records = new Map<string, Stored>();
  /** By member: the ids and texts that were theirs, or shared at some moment while they belonged. */
  private readonly known = new Map<string, Set<string>>();

  noteOwnWords(userId: string, text: string) {
    for (const word of text.match(TEXT_OR_ID) ?? []) this.known.get(userId)?.add(word);
  }

  noteCommit({ edits, key = this.strippedKey }: Commit) {
    if (key && this.committedKeys.has(key)) this.faults.push(`${key} took effect more than once`);
    if (key) this.committedKeys.add(key);
    for (const { after } of edits) this.records.set(after.id, after);
    const members = [...this.records.values()].filter(({ fields }) => 'active' in fields && fields.active);
    for (const { id } of members) if (!this.known.has(id)) this.known.set(id, new Set());

    for (const record of this.records.values()) {
      if (record.state !== 'live') continue;
      const owner = this.ownerOf(record);
      const words = JSON.stringify([record.id, record.fields]);
      for (const { id } of members) if (!owner || owner === id) this.noteOwnWords(id, words);
    }
  }

  /** Returns a function that forgets the commits since, as the server will. */
  backUp() {
    const [records, keys] = [new Map(this.records), new Set(this.committedKeys)];
    return () => Object.assign(this, { records, committedKeys: keys });
  }

  noteSent(userId: string, text: string) {
    const words = text.replace(/"(generation|installation)":"[^"]*"/g, '').match(TEXT_OR_ID) ?? [];
    const leaked = words.find((word) => !this.known.get(userId)?.has(word));
    if (leaked) this.faults.push(`${leaked} is private and reached another member`);
  }

  private ownerOf({ entity, fields }: Stored): string | undefined {
    if ('listId' in fields) return this.ownerOf(this.records.get(fields.listId)!);
    return entity === 'list' && 'shared' in fields && !fields.shared ? fields.ownerId : undefined;
  }
}
