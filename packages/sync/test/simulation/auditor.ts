import assert from 'node:assert/strict';
import { breaches } from '../../../domain/test/random';

const OPENS = {
  production: ['production'],
  crating: ['crating'],
  accounting: ['accounting'],
  shipping: ['shipping'],
  dealer: ['shipping'],
  technician: ['installation', 'commissioning']
};
const GATES = ['pass', 'confirm', 'dispatch', 'complete'];
const MARKS = {
  attach: 'photo_added',
  hold: 'held',
  releaseHold: 'released',
  sendBack: 'sent_back',
  editUnit: 'unit_changed',
  assign: 'unassigned',
  inspect: 'inspected',
  handover: 'signed'
};

/** Watches the wire and the phones, and throws when a promise is broken. Each edit is known by its unique `doneAt`. */
export class Auditor {
  private edits = new Map();
  private judged = new Set();

  /** Before the phone is asked to save it. */
  begun(intent, phone, task) {
    const seen = Object.fromEntries(task.items.map(({ id, value }) => [id, [value]]));
    const record = { intent, phone, stage: task.stage, seen, saved: false, dismissed: false };
    this.edits.set(intent.body.doneAt, record);
    return record;
  }

  shown({ edits, differences }) {
    for (const { command } of edits) {
      const { seen } = this.edits.get(command.body.doneAt);
      for (const { about, comment, theirs } of differences) if (about.id && !comment) seen[about.id]?.push(theirs);
    }
  }

  dismissed({ edits }) {
    for (const { command } of edits) this.edits.get(command.body.doneAt).dismissed = true;
  }

  /** Gives a function that forgets the verdicts judged since, as a restore forgets that they were applied. */
  backup() {
    const judged = new Set(this.judged);
    return () => (this.judged = judged);
  }

  onReply(request, { status, body }, user) {
    assert.ok(status < 500, `the server answered ${status}`);
    if (status >= 300 || !body.changes) return;
    for (const { kind, record } of body.changes.filter((change) => change.record)) {
      if (kind === 'task' && user.role !== 'admin')
        assert.ok(OPENS[user.role].includes(record.stage), `leak: ${record.id} to ${user.role}`);
      if (user.role !== 'dealer') continue;
      if (kind === 'unit')
        assert.deepEqual([record.dealerId, record.holds], [user.dealerId, []], 'leak: a unit to a dealer');
      if (kind === 'task') assert.deepEqual([record.notes, record.items], ['', []], 'leak: a task to a dealer');
    }

    const edit = this.edits.get(request.body?.doneAt);
    const atGate = request.path === '/handovers' || GATES.includes(request.body?.action?.type);
    if (!edit || !atGate || this.judged.has(edit)) return;
    this.judged.add(edit);
    const find = (kind, id) => body.changes.find((change) => change.kind === kind && change.id === id).record;
    const task = find('task', request.body.taskId ?? edit.intent.id);
    assert.deepEqual(breaches(find('unit', task.unitId), task), [], `a gate was passed on ${task.id}`);
    const own = [...this.edits.values()]
      .filter(({ phone }) => phone === edit.phone)
      .flatMap(({ intent }) => intent.body.answers ?? []);
    for (const { id, value } of task.items) {
      const wrote = own.some(
        (answer) => answer.itemId === id && (answer.value?.trim().replace(',', '.') || null) === value
      );
      if (!wrote) assert.ok(edit.seen[id].includes(value), `a verdict covers an unseen answer: ${id}`);
    }
  }

  /** Every saved edit was applied once or is on show. Returns how many were applied. */
  checkEdits(history) {
    const counts = new Map();
    for (const { doneAt, code, stage, params } of history) {
      if (code === 'unit_changed' && params.field !== 'site') continue;
      const key = `${doneAt} ${code} ${code === 'signed' ? stage : ''}`;
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
    let applied = 0;
    for (const [doneAt, { intent, phone, stage, saved, dismissed }] of this.edits) {
      const { type, body } = intent;
      const code = MARKS[type] ?? body.action?.type ?? (body.answers ? 'commented' : 'notes_changed');
      const times = counts.get(`${doneAt} ${code} ${code === 'signed' ? stage : ''}`) ?? 0;
      const onShow = phone.engine.status.notApplied.some(
        ({ edits, error }) => error.message && edits.some(({ command }) => command.body.doneAt === doneAt)
      );
      assert.ok(times <= 1, `doubled: ${JSON.stringify(intent)}`);
      assert.ok(!saved || times === 1 || onShow || dismissed, `lost: ${JSON.stringify(intent)}`);
      applied += times;
    }
    return applied;
  }

  /** The phone equals the server for its scope, on screen and in storage. */
  async checkCache(phone, changes) {
    const compared = ({ kind, record }) => record && ['unit', 'task', 'template', 'dashboard'].includes(kind);
    const expected = new Map(changes.filter(compared).map(({ kind, id, record }) => [`${kind}/${id}`, record]));
    const stored = [...phone.cached()].filter(([key, record]) => compared({ kind: key.split('/')[0], record }));
    const plain = (entries) => JSON.parse(JSON.stringify(Object.fromEntries(entries)));
    assert.deepEqual(plain(stored), plain(expected), `${phone.user.role}'s storage differs from the server`);
    for (const { id, record } of changes.filter((change) => compared(change) && change.kind === 'task')) {
      await phone.engine.openUnit(record.unitId);
      assert.deepEqual(
        plain([[id, phone.engine.view.task(id)]]),
        plain([[id, record]]),
        `${id} on screen differs from the server`
      );
    }
  }
}
