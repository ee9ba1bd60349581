import { orRefusal, Refusal, type DeletedRecord } from '@couples/domain';
import { eraseRecord, restoreRecord } from '../../../src/screens/deleted/deleted-edits';
import { deleteRecords } from '../../../src/sync/edits';
import type { Glance } from '../../../src/sync/glance';
import type { Applied, Workspace } from '../../../src/sync/workspace';
import { groupByRecord } from '../../../src/utils/write-wording';
import { tasksOf } from '../support/contents';
import { editChoices, type Choices } from './gestures';
import { sightOf, textsIn, type Sight } from './intent-referee';
import { jobChoices } from './job-gestures';
import type { SimulatedPhone } from './phone';
import type { Stage } from './stage';
import { trace } from './trace';

/** Someone with one phone in hand, who does whatever its screens allow. */
export class Person {
  deleted: DeletedRecord[] = [];
  private readonly undos = new WeakMap<Workspace, (() => void)[]>();
  /** A draft, or a menu left open. */
  private begun: { id: string; glance: Glance; sight: Sight } | undefined;

  constructor(
    readonly phone: SimulatedPhone,
    private readonly stage: Stage,
    private readonly newText: () => string,
  ) {}

  async act() {
    const { workspace, client } = this.phone;
    const { ended, hasCurrent } = workspace?.store.getState() ?? {};
    if (!workspace || ended || !hasCurrent) return;
    const { world, intent } = this.stage;
    const undos = this.undos.get(workspace) ?? [];
    this.undos.set(workspace, undos);

    const typed: string[] = [];
    const text = () => typed[typed.push(this.newText()) - 1];
    const [before, wasBegun] = [sightOf(workspace.view), this.begun];
    const choices: Choices = [
      ...editChoices(world, workspace, text),
      ...jobChoices(world, workspace, text),
      ...this.slowChoices(workspace, before, text),
      ...this.recoveryChoices(workspace),
      [12, () => undos.pop()?.()],
    ];
    const putBackCount = () => workspace.outbox.pending().filter(({ write }) => write.op === 'putBack').length;
    const earlierPutBacks = putBackCount();
    const act = world.pick(choices.flatMap(([weight, each]) => Array(weight).fill(each)));
    const result = orRefusal<Applied | undefined>(act);
    trace(
      `phone ${this.stage.phones.indexOf(this.phone)}`,
      String(act).replace(/\s+/g, ' '),
      result instanceof Refusal ? result : '',
      JSON.stringify(workspace.outbox.pending()),
    );
    if (!(result instanceof Refusal) && result?.undo) {
      undos.push(() => {
        intent.noteGivenUp(typed);
        result.undo();
      });
    }

    const finished = this.begun ? undefined : wasBegun;
    intent.noteDeed({
      phone: client,
      begun: finished?.sight ?? before,
      before,
      after: sightOf(workspace.view),
      // A text that is refused at once stays in its field.
      typed: result instanceof Refusal ? [] : typed,
      targetId: finished?.id,
      wasCutShort: this.phone.isDoomed,
      isPutBack: putBackCount() > earlierPutBacks,
    });
    await new Promise(setImmediate);
  }

  private slowChoices(workspace: Workspace, sight: Sight, text: () => string): Choices {
    const { begun } = this;
    const task = this.stage.world.pick(tasksOf(workspace.view));
    const begin = () => void (this.begun = task && { id: task.id, glance: workspace.glance(task.id), sight });
    if (!begun) return [[8, begin]];
    const { id, glance } = begun;
    const finish = (edit: () => unknown) => () => {
      this.begun = undefined;
      return edit();
    };
    return [
      [20, finish(() => workspace.submitOrKeep({ op: 'patch', entity: 'task', id, fields: { note: text() } }, glance))],
      [10, finish(() => deleteRecords(workspace, 'task', [id], glance))],
    ];
  }

  private recoveryChoices(workspace: Workspace): Choices {
    const { world, intent } = this.stage;
    const { refusals, outbox } = workspace;
    const card = world.pick(groupByRecord(outbox.refusals())) ?? [];
    const waiting = world.pick(groupByRecord(outbox.pending()))?.filter(({ unsent }) => unsent) ?? [];
    const deleted = world.pick(this.deleted);

    const overrule = () => {
      const reason = card.find((entry) => entry.reason)?.reason;
      if (reason === 'shared') intent.noteShared(this.phone.client, textsIn(card.map(({ write }) => write)));
      if (reason) refusals.overrule(card, reason);
    };
    const dismiss = () => {
      intent.noteGivenUp(textsIn(card.map(({ write }) => write)));
      return { undo: refusals.dismiss(card) };
    };
    const discard = () => {
      intent.noteGivenUp(textsIn(waiting.map(({ write }) => write)));
      workspace.discard(waiting.map(({ key }) => key));
    };
    const restore = () => {
      if (!deleted) return undefined;
      intent.noteSeen(this.phone.client, textsIn(deleted.fields));
      return restoreRecord(workspace, deleted);
    };
    return [
      [2, () => refusals.retry(card)],
      [1, () => refusals.retry(outbox.refusals())],
      [workspace.recovery.store.getState().offer?.ready.length ? 60 : 0, () => workspace.recovery.accept()],
      [2, overrule],
      [1, dismiss],
      [1, discard],
      [2, restore],
      [1, () => deleted && eraseRecord(workspace, deleted)],
    ];
  }
}
