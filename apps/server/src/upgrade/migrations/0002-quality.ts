import type { Ddl, Table } from '../ddl';

const TABLES: Record<string, Table> = {
  tests: {
    columns: { seq: 'number', firstWeek: 'word?', firstModelKey: 'key?', doc: 'text' },
    primary: ['seq'],
    clustered: true,
    indexes: [
      ['firstWeek', 'seq'],
      ['firstModelKey', 'seq']
    ]
  },
  testMarks: {
    columns: { kind: 'word', mark: 'key', seq: 'number' },
    primary: ['kind', 'mark', 'seq'],
    clustered: true
  },
  readings: {
    columns: {
      checkKey: 'key',
      seq: 'number',
      modelKey: 'key',
      value: 'word',
      min: 'real?',
      max: 'real?',
      unit: 'key?',
      outOfRange: 'number'
    },
    primary: ['checkKey', 'seq'],
    clustered: true,
    indexes: [['checkKey', 'modelKey', 'seq']]
  },
  tallies: {
    columns: { kind: 'word', key: 'key', total: 'number', hits: 'number', unit: 'key?', label: 'text' },
    primary: ['kind', 'key'],
    clustered: true
  }
};

export async function quality(ddl: Ddl): Promise<void> {
  for (const [name, table] of Object.entries(TABLES)) await ddl.createTable(name, table);
}
