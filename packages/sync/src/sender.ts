import { blocked, HEADERS, PREFER_CHANGES, refuse, requestFor, type Applied } from '@ovens/domain';
import { dueBadNews, tellBadNews } from './bad-news';
import { attemptOf, isVerdict, laneOf, oldestFirst, type Edit, type StoredRequest } from './edit';
import { ruleOf } from './edit-rules';
import { withBody } from './guards';
import { supersededAmong } from './overwrites';
import type { Replica } from './replica';
import { ask, isApplied, type Interruption, type Reply } from './replies';
import { ownEntriesRefused, setAside } from './set-aside';
import { settleApplied, settleRefused } from './settle';
import { readyIn, waitsIn, type Failure } from './waits';

const ANSWERS_PER_REQUEST = 100;

/** Sends the queue, one request at a time. The server judges each edit by itself, so none strands another. */
export class Sender {
  private readonly failures = new Map<string, Failure>();

  constructor(private readonly replica: Replica) {}

  waits = (lane: string) => waitsIn(this.replica, lane, this.failures);

  /** Of the edits that may go, the one that has failed least, and then the oldest, so that none can starve the rest. */
  private next(tried: ReadonlySet<string>): Edit | undefined {
    const tries = ({ id }: Edit) => this.failures.get(id)?.tries ?? 0;
    return this.replica.outbox
      .laneIds()
      .flatMap((lane) => readyIn(this.replica, lane))
      .filter(({ id }) => !tried.has(id))
      .sort((a, b) => tries(a) - tries(b) || oldestFirst(a, b))[0];
  }

  /** Unsent answers on one task travel together, past photos but past nothing else. */
  private batchFrom(head: Edit): Edit[] {
    const { outbox } = this.replica;
    if (head.command.type !== 'answer') return [head];
    const later = outbox
      .queuedIn(laneOf(head))
      .filter(({ id, command }) => id > head.id && ruleOf(command).pace !== 'background');
    const joins = (edit: Edit) =>
      edit.command.type === 'answer' &&
      edit.subject === head.subject &&
      attemptOf(edit.command) === attemptOf(head.command) &&
      !outbox.requestOf(edit);
    const end = later.findIndex((edit) => !joins(edit));
    return [head, ...(end < 0 ? later : later.slice(0, end))].slice(0, ANSWERS_PER_REQUEST);
  }

  private async storeRequest(head: Edit): Promise<StoredRequest> {
    const { outbox, device } = this.replica;
    const batch = this.batchFrom(head);
    const superseded = supersededAmong(outbox.lane(laneOf(head)));
    const answers = batch.flatMap((edit) => {
      const { type, body } = edit.command;
      const given = type === 'answer' ? body.answers : [];
      return given.map((answer) => ({ doneAt: body.doneAt, ...answer, superseded: superseded.has(edit) || undefined }));
    });
    const command = answers.length ? withBody(head.command, { answers }) : head.command;
    const request = { ...requestFor(command), file: head.file };
    const stored = { key: device.newId(), request, editIds: batch.map(({ id }) => id) };
    await outbox.putRequest(stored);
    return stored;
  }

  /** The request that carries this edit, or null if it is a verdict that had to be set aside instead. */
  private async requestCarrying(head: Edit): Promise<StoredRequest | null> {
    const { outbox } = this.replica;
    const stored = outbox.requestOf(head);
    if (stored) return stored;
    const earlier = outbox.setAsideIn(laneOf(head)).filter(({ id }) => id < head.id);
    const refusal = isVerdict(head.command) ? blocked(ownEntriesRefused(earlier, head)) : null;
    if (!refusal) return this.storeRequest(head);
    await setAside(this.replica, head, refusal.status, refusal.body, true);
    return null;
  }

  private async deliver(head: Edit, { key, request }: StoredRequest): Promise<Reply<Applied>> {
    const { cache, device } = this.replica;
    if (request.file && !(await device.files.exists(request.file.path))) {
      return { is: 'refused', status: 422, error: refuse('file_missing', { name: request.file.name }).body };
    }
    const { epoch } = cache.position;
    const taskSeq = cache.seqOfTask(head.subject);
    const headers = {
      [HEADERS.idempotencyKey]: key,
      [HEADERS.prefer]: PREFER_CHANGES,
      ...(epoch && { [HEADERS.epoch]: epoch }),
      ...(taskSeq !== undefined && { [HEADERS.taskSeq]: String(taskSeq) })
    };
    return ask(device.transport, { ...request, headers }, isApplied);
  }

  /** Tries every edit that can go, once. Resolves with what stopped it, or the last trouble that it went past. */
  async round(): Promise<Interruption | null> {
    const { replica } = this;
    const tried = new Set<string>();
    let trouble: Interruption | null = null;
    while (!replica.closed) {
      const untold = await tellBadNews(replica);
      if (untold) return untold;
      const next = await replica.turn(async () => {
        const head = replica.closed ? undefined : this.next(tried);
        return head && { head, sent: await this.requestCarrying(head) };
      });
      if (dueBadNews(replica).length || (next && !next.sent)) continue;
      if (!next?.sent) break;

      const { head, sent } = next;
      const reply = await this.deliver(head, sent);
      if (reply.is === 'trouble') {
        this.failures.set(head.id, { trouble: reply.trouble, tries: (this.failures.get(head.id)?.tries ?? 0) + 1 });
        tried.add(head.id);
        trouble = reply;
        // Our server's error may be about this one edit. Any other trouble would meet the next edit too.
        if (reply.trouble.kind === 'server') continue;
      }
      if (reply.is !== 'ok' && reply.is !== 'refused') return reply;
      if (replica.closed) break;
      this.failures.delete(head.id);
      await replica.turn(() =>
        reply.is === 'ok'
          ? settleApplied(replica, sent, reply.body)
          : settleRefused(replica, sent, reply.status, reply.error)
      );
    }
    return trouble;
  }
}
