import { idsNamedBy, type Stored } from '@couples/domain';
import assert from 'node:assert/strict';
import type { Commit } from '../../../../backend/src/sync/write/locked-household.ts';
import type { Workspace } from '../../../src/sync/workspace';
import type { SimulatedPhone } from './phone';

const TEXT = /text-\d+/g;
const TEXT_OR_ID = /text-\d+|[\da-f]{8}-[\da-f-]{27}/g;

/** Watches the server's commits and output, and keeps its own account of who may know what. */
export class Referee {
  /** The key of the write that the server is working on. */
  currentKey: string | undefined;
  readonly accepted = new Set<string>();
  readonly faults: string[] = [];
  private readonly commitsByKey = new Map<string, number>();
  private readonly records = new Map<string, Stored>();
  /** By member: the ids and texts that were theirs, or shared at some moment since they joined. */
  private readonly known = new Map<string, Set<string>>();
  /** Texts typed in private, with their author, and the writes that their author meant to stay private. */
  private readonly secrets = new Map<string, string>();
  private readonly meantPrivate = new Set<string>();
  private readonly seenKeys = new Set<string>();

  noteGesture(workspace: Workspace, wasPrivate: Set<string>) {
    for (const { key, write } of workspace.outbox.pending()) {
      if (this.seenKeys.has(key)) continue;
      this.seenKeys.add(key);
      const texts = JSON.stringify(write).match(TEXT) ?? [];
      if (!idsNamedBy(write).every((id) => workspace.view.isPrivate(id) && (texts.length > 0 || wasPrivate.has(id))))
        continue;
      this.meantPrivate.add(key);
      for (const text of texts) this.secrets.set(text, workspace.identity.userId);
    }
  }

  noteCommit({ actorId, edits }: Commit) {
    const key = this.currentKey;
    if (key) this.commitsByKey.set(key, (this.commitsByKey.get(key) ?? 0) + 1);
    for (const { after } of edits) this.records.set(after.id, after);
    for (const { id, entity } of this.records.values())
      if (entity === 'member' && !this.known.has(id)) this.known.set(id, new Set());

    for (const record of this.records.values()) {
      if (record.state !== 'live') continue;
      const owner = this.ownerOf(record);
      const words = JSON.stringify([record.id, record.fields]).match(TEXT_OR_ID) ?? [];
      for (const [member, known] of this.known)
        if (!owner || owner === member) for (const word of words) known.add(word);
      for (const word of owner ? [] : words) {
        const author = this.secrets.get(word);
        if (author && (author !== actorId || this.meantPrivate.has(key!)))
          this.faults.push(`${word} was typed in private and became shared`);
        this.secrets.delete(word);
      }
    }
  }

  noteSent(userId: string, text: string) {
    const words = text.replace(/"generation":"[^"]*"/, '').match(TEXT_OR_ID) ?? [];
    const leaked = words.find((word) => !this.known.get(userId)?.has(word));
    if (leaked) this.faults.push(`${leaked} is private and reached another member`);
  }

  checkWritesOf({ saved, workspace }: SimulatedPhone) {
    const refused = new Set(workspace!.outbox.refusals().map(({ key }) => key));
    for (const [key, { write }] of saved) {
      const story = JSON.stringify(write);
      assert.ok((this.commitsByKey.get(key) ?? 0) <= 1, `took effect more than once: ${story}`);
      assert.notEqual(
        this.accepted.has(key),
        refused.has(key),
        `must take effect once or be refused visibly: ${story}`,
      );
    }
  }

  private ownerOf({ entity, fields }: Stored): string | undefined {
    if ('listId' in fields) return this.ownerOf(this.records.get(fields.listId)!);
    return entity === 'list' && 'shared' in fields && !fields.shared ? fields.ownerId : undefined;
  }
}
