import { randomBytes, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Ddl, Table } from '../ddl';

// A `doc` comes last, so that SQLite reads the other columns without passing it.
const TABLES: Record<string, Table> = {
  state: { columns: { id: 'number', seq: 'number', epoch: 'id', secret: 'id' }, primary: ['id'] },
  settings: { columns: { id: 'number', seq: 'number', doc: 'text' }, primary: ['id'] },
  users: {
    columns: {
      id: 'id',
      email: 'key',
      name: 'key',
      role: 'word?',
      dealerId: 'key?',
      active: 'number',
      pushToken: 'key?',
      passwordHash: 'key?',
      codeHash: 'id?',
      codeExpiresAt: 'word?',
      seq: 'number'
    },
    primary: ['id'],
    clustered: true,
    unique: [['email']],
    indexes: [['seq']]
  },
  sessions: {
    columns: { id: 'id', userId: 'id', expiresAt: 'word' },
    primary: ['id'],
    clustered: true,
    indexes: [['userId']]
  },
  units: {
    columns: {
      id: 'id',
      serialKey: 'key',
      modelKey: 'key',
      dealerKey: 'key?',
      place: 'key',
      finishedAt: 'word?',
      seq: 'number',
      doc: 'text'
    },
    primary: ['id'],
    unique: [['serialKey'], ['place']],
    indexes: [
      ['seq', 'finishedAt'],
      ['dealerKey', 'seq', 'finishedAt'],
      ['dealerKey', 'place'],
      ['modelKey', 'place']
    ]
  },
  serialTails: {
    columns: { tail: 'key', unitId: 'id', dealerKey: 'key?', shortest: 'number' },
    primary: ['tail', 'unitId'],
    clustered: true,
    indexes: [['dealerKey', 'tail', 'unitId', 'shortest']]
  },
  tasks: {
    columns: {
      id: 'key',
      unitId: 'id',
      stage: 'word',
      status: 'word?',
      dealerKey: 'key?',
      searchKey: 'key',
      place: 'key',
      seq: 'number',
      summary: 'text',
      doc: 'text'
    },
    primary: ['id'],
    indexes: [['unitId', 'stage'], ['stage', 'status', 'place'], ['dealerKey', 'status', 'place'], ['seq']]
  },
  counts: {
    columns: { dealerKey: 'key', stage: 'word', status: 'word', total: 'number' },
    primary: ['dealerKey', 'stage', 'status'],
    clustered: true
  },
  parts: {
    columns: { id: 'id', unitId: 'id', stage: 'word?', fileKey: 'id?' },
    primary: ['id'],
    clustered: true,
    indexes: [['unitId']]
  },
  history: { columns: { unitId: 'id', seq: 'number', doc: 'text' }, primary: ['unitId', 'seq'], clustered: true },
  notifications: {
    columns: { id: 'id', userId: 'id', unitId: 'id', place: 'number', unread: 'number', seq: 'number', doc: 'text' },
    primary: ['id'],
    indexes: [['userId', 'place'], ['userId', 'seq'], ['unitId']]
  },
  receipts: {
    columns: { userId: 'id', keyHash: 'id', fingerprint: 'id', applied: 'number', createdAt: 'word', doc: 'text' },
    primary: ['userId', 'keyHash']
  },
  removals: {
    columns: { topic: 'key', seq: 'number', kind: 'word', id: 'id' },
    primary: ['topic', 'seq'],
    clustered: true
  },
  templates: {
    columns: {
      id: 'id',
      revision: 'number',
      stage: 'word',
      live: 'number',
      authorId: 'id?',
      seq: 'number',
      doc: 'text'
    },
    primary: ['id', 'revision'],
    indexes: [['live', 'seq']]
  },
  recipes: {
    columns: { id: 'id', unitId: 'id?', seq: 'number', doc: 'text' },
    primary: ['id'],
    indexes: [['seq'], ['unitId']]
  },
  maintenance: {
    columns: { id: 'id', unitId: 'id', place: 'key', seq: 'number', doc: 'text' },
    primary: ['id'],
    indexes: [['seq'], ['place'], ['unitId', 'place']]
  }
};

export async function core(ddl: Ddl): Promise<void> {
  for (const [name, table] of Object.entries(TABLES)) await ddl.createTable(name, table);
  if ((await sql`select id from state`.execute(ddl.db)).rows.length) return;
  const secret = randomBytes(32).toString('base64url');
  await sql`insert into state (id, seq, epoch, secret) values (1, 0, ${randomUUID()}, ${secret})`.execute(ddl.db);
}
