import { connect } from 'node:net';
import { callbackify } from 'node:util';
import { Kysely, MysqlDialect, type MysqlPool } from 'kysely';
import { createPool, type Pool, type PoolConnection } from 'mysql2';
import type { MysqlConfig } from '../../config/config';
import { DatabaseAway, type Engine } from './engine';
import { MysqlLink } from './mysql-link';
import { tlsTrusting } from './mysql-tls';
import type { Db } from './schema';

interface Address {
  host: string;
  port: number;
}

const noAnswer = (deadlineMs: number) => new Error(`MySQL did not answer within ${deadlineMs / 1000} seconds`);

/** An idle connection is pinged, so one that is quiet for this long is waiting for a query, a row or a goodbye. */
function socketTo({ host, port }: Address, deadlineMs: number) {
  const socket = connect({ host, port, noDelay: true, timeout: deadlineMs });
  socket.once('timeout', () => socket.destroy(noAnswer(deadlineMs)));
  // mysql2 does not tell TLS of a host that is an IP address, so the certificate would be checked for `localhost`.
  return Object.assign(socket, { _host: host });
}

/** Hands out connections as links. The wait for a free one has a deadline too. */
function linksFrom(pool: Pool, deadlineMs: number): MysqlPool {
  const links = new WeakMap<PoolConnection, MysqlLink>();
  const borrow = () =>
    new Promise<PoolConnection>((resolve, reject) => {
      let isLate = false;
      const timer = setTimeout(() => {
        isLate = true;
        reject(new DatabaseAway(noAnswer(deadlineMs)));
      }, deadlineMs);
      pool.getConnection((error, connection) => {
        clearTimeout(timer);
        if (error) reject(new DatabaseAway(error));
        else if (isLate) connection.release();
        else resolve(connection);
      });
    });
  const acquire = async () => {
    const connection = await borrow();
    const link = links.get(connection) ?? (await MysqlLink.open(connection, deadlineMs));
    links.set(connection, link);
    return link;
  };
  return {
    getConnection: callbackify(acquire),
    // A goodbye that fails has closed its connection all the same, and must not hide how the work itself ended.
    end: (done) => pool.end(() => done(null))
  };
}

export function openMysql({ url, caFile, deadlineMs }: MysqlConfig): Engine {
  const ssl = caFile ? tlsTrusting(caFile) : undefined;
  const open = (connectionLimit: number): Db => {
    const pool = createPool({
      uri: url,
      connectionLimit,
      connectTimeout: deadlineMs,
      charset: 'utf8mb4_bin',
      ssl,
      stream: ({ config }: { config: Address }) => socketTo(config, deadlineMs)
    });
    return new Kysely({ dialect: new MysqlDialect({ pool: linksFrom(pool, deadlineMs) }) });
  };
  return {
    name: 'mysql',
    // The writer has a pool of its own, so that a crowd of readers never holds up a save.
    writer: open(2),
    reader: open(10),
    begin: 'start transaction',
    lockState: 'select seq, epoch from state where id = 1 for update'
  };
}
