// Each starts one service on loopback, and gives the settings by which the tests find it.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { createConnection } from 'mysql2/promise';
import { createClient } from 'redis';
import { freePorts } from './programs.mjs';

const HOST = '127.0.0.1';

export async function startMysql(programs) {
  const [port] = await freePorts(1);
  const data = join(programs.folder, 'mysql');
  const caFile = join(data, 'ca.pem');
  const common = ['--no-defaults', `--datadir=${data}`, `--user=${userInfo().username}`];
  await programs.run('mysqld', [...common, '--initialize-insecure']);

  const password = randomUUID();
  const listen = [`--bind-address=${HOST}`, `--port=${port}`, `--socket=${data}.sock`, '--mysqlx=OFF'];
  // Each test file makes its own tables, and no test cuts MySQL's power, so it need not wait for the disk.
  const tuning = ['--skip-log-bin', '--innodb-flush-method=nosync', '--max-connections=500'];
  await programs.start('mysqld', [...common, ...listen, ...tuning], async () => {
    const connection = await createConnection({ host: HOST, port, user: 'root', ssl: { ca: readFileSync(caFile) } });
    await connection.query('alter user current_user() identified by ?', [password]).finally(() => connection.end());
  });
  return { TEST_DATABASE_URL: `mysql://root:${password}@${HOST}:${port}`, TEST_DATABASE_CA_FILE: caFile };
}

export async function startValkey(programs) {
  const [port] = await freePorts(1);
  const password = randomUUID();
  const url = `redis://:${password}@${HOST}:${port}`;
  const args = ['--bind', HOST, '--port', String(port), '--save', '', '--requirepass', password];
  await programs.start('valkey-server', args, async () => {
    const client = createClient({ url, socket: { reconnectStrategy: false } }).on('error', () => {});
    (await client.connect()).destroy();
  });
  return { TEST_REDIS_URL: url };
}

export async function startSeaweed(programs) {
  const names = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(names.length);
  const data = join(programs.folder, 'seaweed');
  mkdirSync(data);
  const args = [
    'server',
    `-dir=${data}`,
    `-ip=${HOST}`,
    `-ip.bind=${HOST}`,
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=1000',
    '-s3',
    '-s3.port.iceberg=0',
    `-filer.localSocket=${data}-filer.sock`,
    `-s3.localSocket=${data}-s3.sock`,
    ...names.map((name, index) => `-${name}=${ports[index]}`)
  ];

  const [Bucket, endpoint] = ['ovens', `http://${HOST}:${ports[names.indexOf('s3.port')]}`];
  const credentials = { accessKeyId: 'ovens', secretAccessKey: randomUUID() };
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true, maxAttempts: 1 });
  const probe = async () => {
    await s3.headBucket({ Bucket }).catch(() => s3.createBucket({ Bucket }));
    await s3.putObject({ Bucket, Key: 'ready', Body: 'x'.repeat(4096) });
  };
  const keys = { AWS_ACCESS_KEY_ID: credentials.accessKeyId, AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey };
  await programs.start('weed', args, probe, keys);
  return {
    TEST_S3_ENDPOINT: endpoint,
    TEST_S3_BUCKET: Bucket,
    TEST_S3_ACCESS_KEY_ID: credentials.accessKeyId,
    TEST_S3_SECRET_ACCESS_KEY: credentials.secretAccessKey
  };
}
