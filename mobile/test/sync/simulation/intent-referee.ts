import { nextRoundId } from '@couples/domain';
import type { Client } from '../../../../backend/test/support/client.ts';
import type { View } from '../../../src/sync/view';
import { contentsOf } from '../support/contents';

export function textsIn(anything: unknown): string[] {
  return JSON.stringify(anything).match(/text-\d+/g) ?? [];
}

/** What a person reads off their screens, by record: its texts, and whether its list has a lock. */
export type Sight = Map<string, { texts: string[]; hasLock: boolean; holderId?: string; nextId?: string }>;

export function sightOf(view: View): Sight {
  const locked = new Set(view.within('list').flatMap(({ id, shared }) => (shared ? [] : [id])));
  return new Map(
    contentsOf(view).map((record) => [
      record.id,
      {
        texts: textsIn(record),
        hasLock: locked.has('listId' in record ? record.listId : record.id),
        holderId: Reflect.get(record, 'parentTaskId') ?? Reflect.get(record, 'listId'),
        nextId: Reflect.get(record, 'nextRound') ? nextRoundId(record.id) : undefined,
      },
    ]),
  );
}

/** A chore's next round copies its texts, so one text can be in several records. */
function idsShowing(sight: Sight, text: string): string[] {
  return [...sight].flatMap(([id, { texts }]) => (texts.includes(text) ? [id] : []));
}

/** The texts that a deed took out of some record. Those of a round that was only withdrawn do not count. */
function removedTexts({ before, after }: Deed): Set<string> {
  const withdrawn = [...before].flatMap(([id, { nextId }]) =>
    nextId && after.has(id) && !after.get(id)!.nextId ? [nextId] : [],
  );
  const rest = [...before].filter(
    ([id, { holderId = '' }]) => !withdrawn.includes(id) && !withdrawn.includes(holderId),
  );
  return new Set(rest.flatMap(([id, { texts }]) => texts.filter((text) => !after.get(id)?.texts.includes(text))));
}

interface Typed {
  /** Each phone has a client of its own. */
  phone: Client;
  recordId?: string;
  /** Every record that a screen has shown it in. */
  shownIn: Set<string>;
  /** It may have left its phone, so it is too late to make it private. */
  mayHaveLeft: boolean;
  meantPrivate: boolean;
  /** The phones on which its author has chosen to share it, and whether each has sent anything since. */
  sharedOn: Map<Client, 'unsent' | 'sent'>;
  seenOn: Set<Client>;
  /** Somebody saw it and removed it. */
  mayVanish: boolean;
}

export interface Deed {
  phone: Client;
  /** When the person began, which is earlier than `before` for a draft or a menu left open. */
  begun: Sight;
  before: Sight;
  after: Sight;
  typed: string[];
  /** The record that they were typing in or adding to, if they had begun earlier. */
  targetId?: string;
  /** The app was killed before the edit was surely stored. */
  wasCutShort: boolean;
  /** A copy that is put back loses to anything later, so it takes back no choice to share. */
  isPutBack: boolean;
}

/**
 * Keeps its own account of what each person typed and meant to be private. It goes by what their screens showed,
 * and by the bytes on the network, and knows nothing of bases, marks or the server's records.
 */
export class IntentReferee {
  readonly faults: string[] = [];
  private readonly texts = new Map<string, Typed>();
  /** By the phone that made them: records of which nothing has left it. */
  private readonly unsentRecords = new Map<string, Client>();
  private readonly holders = new Map<string, Set<string>>();

  noteDeed(deed: Deed) {
    const { phone, begun, before, after, wasCutShort } = deed;
    for (const text of deed.typed) this.noteTyped(text, deed);
    for (const { texts } of begun.values()) this.noteSeen(phone, texts);
    for (const [id, { holderId }] of after) {
      if (holderId) this.holders.set(id, (this.holders.get(id) ?? new Set<string>()).add(holderId));
    }

    const removed = removedTexts(deed);
    for (const [text, typed] of this.texts) {
      const [was, is] = [before, after].map((sight) => sight.get(typed.recordId ?? ''));
      const hasSeen = typed.seenOn.has(phone);
      // A draft carries on from the person's own text, even if that has been set aside since the draft began.
      const isTypedOver = deed.typed.length > 0 && !deed.typed.includes(text) && typed.phone === phone;
      if (isTypedOver && begun !== before && begun.get(deed.targetId ?? '')?.texts.includes(text))
        typed.mayVanish = true;
      if (hasSeen && removed.has(text)) typed.mayVanish = true;
      for (const id of [...idsShowing(before, text), ...idsShowing(after, text)]) typed.shownIn.add(id);
      if (hasSeen && [...typed.shownIn].some((id) => this.isNewlyShared(id, deed))) this.noteShared(phone, [text]);

      const isHidden = is?.hasLock && was?.hasLock === false;
      const isUnmade = was && !is && this.unsentRecords.get(typed.recordId!) === phone;
      if (wasCutShort || !(isHidden || isUnmade)) continue;
      // Someone who leaves a duplicate in a shared list has hidden a record, and not its words.
      if (idsShowing(after, text).some((id) => !after.get(id)!.hasLock)) continue;
      if (typed.phone === phone && !typed.mayHaveLeft) typed.meantPrivate = true;
      if (typed.sharedOn.get(phone) === 'unsent' && !deed.isPutBack) typed.sharedOn.delete(phone);
    }
  }

  noteSeen(phone: Client, texts: string[]) {
    for (const text of texts) this.texts.get(text)?.seenOn.add(phone);
  }

  noteShared(phone: Client, texts: string[]) {
    for (const text of texts) {
      const typed = this.texts.get(text);
      if (typed?.phone.id === phone.id && !typed.sharedOn.has(phone)) typed.sharedOn.set(phone, 'unsent');
    }
  }

  noteGivenUp(texts: string[]) {
    for (const text of texts) this.texts.get(text)!.mayVanish = true;
  }

  /** Text that no phone holds any more can go with the server's data. Privacy must hold all the same. */
  noteWentBack() {
    this.noteGivenUp([...this.texts].flatMap(([text, { mayHaveLeft }]) => (mayHaveLeft ? [text] : [])));
  }

  noteLeft(phone: Client, request: string) {
    for (const text of textsIn(request)) if (this.texts.has(text)) this.texts.get(text)!.mayHaveLeft = true;
    for (const id of this.unsentRecords.keys()) if (request.includes(id)) this.unsentRecords.delete(id);
    for (const { sharedOn } of this.texts.values()) if (sharedOn.has(phone)) sharedOn.set(phone, 'sent');
  }

  /** An app that is killed as it begins to send cannot tell whether it did. */
  noteKilled(phone: Client) {
    const own = [...this.texts].flatMap(([text, typed]) => (typed.phone === phone ? [text, typed.recordId] : []));
    this.noteLeft(phone, own.join(' '));
  }

  noteSent(userId: string, bytes: string) {
    for (const text of textsIn(bytes)) {
      const typed = this.texts.get(text);
      if (typed?.meantPrivate && typed.sharedOn.size === 0 && typed.phone.id !== userId) {
        this.faults.push(`${text} was meant to be private and reached another member`);
      }
    }
  }

  /** `surviving` holds every record that someone can see, and every refused edit. */
  checkNothingLost(surviving: unknown) {
    const found = new Set(textsIn(surviving));
    for (const [text, { mayVanish }] of this.texts) {
      if (!mayVanish && !found.has(text)) this.faults.push(`${text} is lost, though nobody saw it and removed it`);
    }
  }

  /** What was inside something restored is shared with it, though it shows only once the server has answered. */
  private isNewlyShared(id: string, deed: Deed, depth = 0): boolean {
    const shown = deed.after.get(id);
    if (shown) return !shown.hasLock && deed.before.get(id)?.hasLock !== false && (depth === 0 || !deed.before.has(id));
    return depth < 2 && [...(this.holders.get(id) ?? [])].some((holder) => this.isNewlyShared(holder, deed, depth + 1));
  }

  private noteTyped(text: string, { phone, begun, before, after, targetId, wasCutShort }: Deed) {
    const recordId = [...after].find(([, { texts }]) => texts.includes(text))?.[0];
    if (recordId && !before.has(recordId) && !wasCutShort) this.unsentRecords.set(recordId, phone);
    this.texts.set(text, {
      phone,
      recordId: recordId ?? targetId,
      shownIn: new Set([recordId ?? targetId ?? '']),
      // An edit that the phone itself refused is no longer among the unsent ones.
      mayHaveLeft: wasCutShort || !recordId,
      meantPrivate: Boolean(after.get(recordId ?? '')?.hasLock || begun.get(targetId ?? '')?.hasLock),
      sharedOn: new Map(),
      seenOn: new Set([phone]),
      mayVanish: wasCutShort,
    });
  }
}
