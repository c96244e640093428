import type { Ddl } from '../ddl';

/** Rebuilding the derived tables fills it. */
export const search = (ddl: Ddl) =>
  ddl.createTable('detailTails', {
    columns: { field: 'number', tail: 'key', unitId: 'id', dealerKey: 'key?', shortest: 'number' },
    primary: ['field', 'tail', 'unitId'],
    clustered: true,
    indexes: [['dealerKey', 'field', 'tail', 'unitId', 'shortest']]
  });
