import { sql } from 'kysely';

/** A text column as a plain filter. Neither database then leaves the index that bounds the query for one on this. */
export const unindexed = (column: string) => sql<string>`coalesce(${sql.ref(column)}, '')`;
