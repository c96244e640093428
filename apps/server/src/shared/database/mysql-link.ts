import type { MysqlPoolConnection } from 'kysely';
import type { PoolConnection, QueryError } from 'mysql2';
import { StartError } from '../../config/config';
import { DatabaseAway } from './engine';

/** The first with the collation that the tables use. */
const OLDEST_MYSQL = '8.0.17';

/** MySQL's own words for a deadline that it has enforced. */
const GAVE_UP = /^ER_(CLIENT_INTERACTION_TIMEOUT|QUERY_TIMEOUT|LOCK_WAIT_TIMEOUT|NET_(READ|WRITE)_INTERRUPTED)$/;

type Answer = Parameters<MysqlPoolConnection['query']>[2];
type Rows = Parameters<Answer>[1];

function assertSupported(version: string): void {
  const isOlder = version.localeCompare(OLDEST_MYSQL, 'en', { numeric: true }) < 0;
  if (!isOlder && !version.includes('MariaDB')) return;
  throw new StartError(
    `DATABASE_URL leads to version ${version}. It must be MySQL ${OLDEST_MYSQL} or later. MariaDB is not supported`
  );
}

/** One connection, on which neither side waits for the other for ever. */
export class MysqlLink implements MysqlPoolConnection {
  private lost?: DatabaseAway;

  private constructor(private readonly connection: PoolConnection) {
    connection.on('error', (error: QueryError) => (this.lost ??= new DatabaseAway(error)));
  }

  /**
   * MySQL ends a session that has said nothing for a third of the deadline, which undoes its transaction and frees its
   * locks. That is sooner than another server stops waiting for them, and sooner than this one reports a failure, so
   * a commit that was held up on the way finds no session to commit in.
   */
  static async open(connection: PoolConnection, deadlineMs: number): Promise<MysqlLink> {
    const link = new MysqlLink(connection);
    const silence = Math.floor(deadlineMs / 3_000);
    const limits = {
      wait_timeout: silence,
      net_read_timeout: silence,
      net_write_timeout: silence,
      innodb_lock_wait_timeout: 2 * silence,
      lock_wait_timeout: 2 * silence,
      max_execution_time: deadlineMs
    };
    try {
      const rows = await link.ask('select version() as version', []);
      assertSupported(String(Array.isArray(rows) && rows[0]?.version));
      await link.ask('set ?', [limits]);
    } catch (error) {
      connection.destroy();
      throw error;
    }
    link.keepAlive((silence * 1_000) / 5);
    return link;
  }

  query(sql: string, parameters: unknown[], answer?: Answer) {
    if (answer) {
      this.ask(sql, parameters).then(
        (rows) => answer(null, rows),
        (error: unknown) => answer(error, [])
      );
    }
    return { stream: () => this.stream(sql, parameters) };
  }

  release(): void {
    this.connection.release();
  }

  private ask(sql: string, parameters: unknown[]): Promise<Rows> {
    return new Promise((resolve, reject) => {
      if (this.lost) return reject(this.lost);
      this.connection.query(sql, parameters, (error, rows) => {
        if (!error) resolve(rows as Rows);
        else reject(error.fatal || GAVE_UP.test(error.code) ? new DatabaseAway(error) : error);
      });
    });
  }

  /** mysql2 tells only the connection of its loss, so whoever reads the rows would wait for ever. */
  private stream(sql: string, parameters: unknown[]) {
    if (this.lost) throw this.lost;
    const rows = this.connection.query(sql, parameters).stream();
    const fail = () => rows.destroy(this.lost);
    this.connection.once('error', fail);
    return rows.once('close', () => this.connection.off('error', fail));
  }

  /** Shows MySQL that a connection with nothing to ask is still there. It stops at the first ping that fails. */
  private keepAlive(everyMs: number): void {
    const ping = () =>
      this.connection.ping((error) => {
        if (!error) timer.refresh();
      });
    const timer = setTimeout(ping, everyMs).unref();
  }
}
