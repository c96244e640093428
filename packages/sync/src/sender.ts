import {
  HEADERS,
  PREFER_CHANGES,
  refuse,
  requestFor,
  type ApiRequest,
  type Applied,
  type Command
} from '@ovens/domain';
import { isAnswersOnly, isPhoto, isSiteWork, laneOf, type Edit, type Sent } from './edit';
import { withVersion } from './replay';
import type { Replica } from './replica';
import { ask, isApplied, type Trouble, type Verdict } from './replies';
import { park } from './setbacks';

const ANSWERS_PER_REQUEST = 100;

/** Why an edit is still in the queue. */
export type Wait =
  { for: 'turn' | 'delivery' | 'earlier' | 'photo' } | { for: 'retry'; trouble: Trouble; tries: number };

/** What ends a round of sending early. */
export type Interruption = Extract<Verdict<never>, { is: 'signed_out' | 'restored' | 'trouble' }>;

export const headersFor = ({ cache }: Replica, key: string): ApiRequest['headers'] => ({
  [HEADERS.idempotencyKey]: key,
  [HEADERS.prefer]: PREFER_CHANGES,
  ...(cache.position.epoch && { [HEADERS.epoch]: cache.position.epoch })
});

/** Sends the queue, one request at a time. */
export class Sender {
  private readonly failures = new Map<string, { trouble: Trouble; tries: number }>();
  /** The edit whose request ended the last round. */
  private lastLost: string | null = null;

  constructor(private readonly replica: Replica) {}

  private awaitsDelivery({ command, subject }: Edit): boolean {
    const task = command.type === 'assign' ? undefined : this.replica.cache.get('task', subject);
    return task?.stage === 'installation' && task.reach === 'ahead';
  }

  /**
   * Each edit of a lane with what it waits for. An edit that waits holds back the later ones, unless it is a photo or
   * they are holds. Waiting for the delivery holds back only work at the site, since the delivery may be behind it.
   */
  waits(lane: string, failed: (edit: Edit) => boolean = ({ id }) => this.failures.has(id)): [Edit, Wait][] {
    const { outbox } = this.replica;
    const stuck = new Set<string>();
    let blocked = false;
    let ahead = false;
    return outbox.lane(lane).map((edit) => {
      const failure = failed(edit) && this.failures.get(edit.id);
      let wait: Wait = { for: 'turn' };
      if (failure) wait = { for: 'retry', ...failure };
      else if (this.awaitsDelivery(edit) || (ahead && isSiteWork(edit))) wait = { for: 'delivery' };
      else if (blocked && edit.command.type !== 'hold') wait = { for: 'earlier' };
      else if (edit.needs.some((id) => stuck.has(id)))
        wait = { for: edit.command.type === 'hold' ? 'earlier' : 'photo' };
      if (wait.for !== 'turn') stuck.add(edit.id);
      ahead ||= wait.for === 'delivery';
      blocked ||= wait.for !== 'turn' && wait.for !== 'delivery' && !isPhoto(edit);
      return [edit, wait];
    });
  }

  /** The oldest edit that can go. Those that have failed go after those that have not, so none can starve the rest. */
  private next(tried: Set<string>): Edit | undefined {
    const tries = (edit: Edit) => this.failures.get(edit.id)?.tries ?? 0;
    const failedBefore = (edit: Edit) => tried.has(edit.id) || edit.id === this.lastLost;
    const pick = (failed: (edit: Edit) => boolean) =>
      this.replica.outbox
        .laneIds()
        .flatMap((lane) => this.waits(lane, failed).find(([, wait]) => wait.for === 'turn')?.[0] ?? [])
        .sort((a, b) => tries(a) - tries(b) || (a.id < b.id ? -1 : 1))[0];
    return pick(failedBefore) ?? pick((edit) => tried.has(edit.id));
  }

  /** Unsent answers on one task travel together, past photos but past nothing else. */
  private batchFrom(head: Edit): Edit[] {
    const { outbox } = this.replica;
    const later = outbox.lane(laneOf(head)).filter((edit) => edit.id > head.id && !isPhoto(edit));
    const joins = (edit: Edit) =>
      isAnswersOnly(edit) &&
      !edit.sent &&
      edit.subject === head.subject &&
      outbox.versionFor(edit) === outbox.versionFor(head);
    const end = later.findIndex((edit) => !joins(edit));
    return isAnswersOnly(head)
      ? [head, ...later.slice(0, end < 0 ? undefined : end)].slice(0, ANSWERS_PER_REQUEST)
      : [head];
  }

  private async seal(head: Edit): Promise<Sent> {
    const { outbox, device } = this.replica;
    const batch = this.batchFrom(head);
    const answers = batch.flatMap(({ command }) =>
      command.type === 'editTask'
        ? (command.body.answers ?? []).map((answer) => ({ doneAt: command.body.doneAt, ...answer }))
        : []
    );
    const command =
      batch.length > 1 ? ({ ...head.command, body: { ...head.command.body, answers } } as Command) : head.command;
    const request = { ...requestFor(withVersion(command, outbox.versionFor(head))), file: head.file };
    const sent = { key: device.newId(), request, editIds: batch.map(({ id }) => id) };
    await outbox.put([{ ...head, sent }]);
    return sent;
  }

  /** Records, then versions, then the dequeue: cut short anywhere, the same request is sent again. */
  private async settle({ key, editIds }: Sent, { changes, versions }: Applied): Promise<void> {
    const { outbox, device } = this.replica;
    await this.replica.absorb(changes);
    await outbox.recordOwn(versions);
    const edits = outbox.editsOf({ editIds });
    // With some already gone, this is a repeat and they are logged. A phone too full to log must still empty its queue.
    if (edits.length === editIds.length)
      await outbox.logDelivered({ key, edits, at: device.now() }).catch(() => undefined);
    await outbox.remove(editIds);
  }

  private async deliver({ key, request }: Sent): Promise<Verdict<Applied>> {
    const { files, transport } = this.replica.device;
    if (request.file && !(await files.exists(request.file.path))) {
      return { is: 'refused', status: 422, error: refuse('file_missing', { name: request.file.name }).body };
    }
    return ask(transport, { ...request, headers: headersFor(this.replica, key) }, isApplied);
  }

  /** Tries every edit that can go, once. Resolves with what stopped it, or the last trouble that it went past. */
  async round(): Promise<Interruption | null> {
    const { replica } = this;
    const tried = new Set<string>();
    let trouble: Interruption | null = null;
    for (;;) {
      const next = await replica.turn(async () => {
        const head = replica.closed ? undefined : this.next(tried);
        return head && { head, sent: head.sent ?? (await this.seal(head)) };
      });
      if (!next) return trouble;

      const { head, sent } = next;
      const reply = await this.deliver(sent);
      if (reply.is === 'signed_out' || reply.is === 'restored') return reply;
      if (reply.is === 'trouble') {
        this.failures.set(head.id, { trouble: reply.trouble, tries: (this.failures.get(head.id)?.tries ?? 0) + 1 });
        tried.add(head.id);
        trouble = reply;
        if (reply.trouble.kind === 'server') continue;
        this.lastLost = head.id;
        return reply;
      }
      if (replica.closed) return null;
      this.failures.delete(head.id);
      await replica.turn(() =>
        reply.is === 'ok' ? this.settle(sent, reply.body) : park(replica, sent.editIds, reply.status, reply.error)
      );
    }
  }
}
