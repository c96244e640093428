import { isDeepStrictEqual } from 'node:util';
import { opens } from '../reading';

const COMPARED = ['unit', 'task', 'template', 'dashboard'];
const plain = (value) => JSON.parse(JSON.stringify(value ?? null));

/** Nothing outside a person's scope crosses the wire, and each phone ends up with all that is inside it. */
export class ScopeCheck {
  constructor(private findings) {}

  arrived({ reply, person }) {
    const leak = (what) => this.findings.fault('leak', `${what} reached a ${person.role}`);
    const { patch } = reply.body;
    if (patch && (person.role === 'dealer' || !opens(person, patch.task.split('~')[1])))
      leak(`a patch of ${patch.task}`);
    for (const { kind, id, record } of reply.body.changes ?? []) {
      if (!record) continue;
      if (kind === 'task' && !opens(person, record.stage)) leak(id);
      if (person.role !== 'dealer') continue;
      if (kind === 'unit' && (record.dealerId !== person.dealerId || record.holds.length)) leak(id);
      if (kind === 'task' && (record.notes || record.items)) leak(`the inside of ${id}`);
    }
  }

  /**
   * @param records all that a person's app shows, by `kind/id`.
   * @param changes all that the server has in their scope.
   */
  checkCache(where, records, changes) {
    const compared = changes.filter(({ kind, record }) => record && COMPARED.includes(kind));
    const expected = Object.fromEntries(compared.map(({ kind, id, record }) => [`${kind}/${id}`, record]));
    for (const key of Object.keys({ ...expected, ...records }))
      if (!isDeepStrictEqual(plain(records[key]), plain(expected[key])))
        this.findings.fault('cache', `${key} ${where} differs from the server`);
  }
}
