import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { TLSSocket } from 'node:tls';
import { listenOn } from '../support/link';
import { command, folderStorage, temporaryFolder } from '../support/process';
import { program } from '../support/services';

const packet = (number, ...parts) => {
  const payload = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from([payload.length, 0, 0, number]), payload]);
};
const text = (value) => [value.length, ...Buffer.from(value)];

/** Protocol 4.1, with TLS, and passwords of the older kind. */
const CAPABILITIES = [0x00, 0x8a];
const SALT = 'saltsaltsalt';
const GREETING = packet(0, '\n9.6.0\0', [1, 0, 0, 0], SALT.slice(4), [0], CAPABILITIES, Buffer.alloc(16), `${SALT}\0`);
const OK = [0, 0, 0, 2, 0, 0, 0];
const END = [0xfe, 0, 0, 2, 0];
const COLUMN = [...['def', '', '', '', 'version', ''].flatMap(text), 12, 33, 0, 99, 0, 0, 0, 0xfd, 0, 0, 0, 0, 0];

/** A stand-in that lets anyone in over TLS, and answers the first query with its version. */
async function startStandIn(version, certificate) {
  const standIn = { port: 0, signIns: 0 };
  const serve = (socket) => {
    const secure = new TLSSocket(socket, { isServer: true, ...certificate }).on('error', () => {});
    secure.once('data', () => {
      standIn.signIns++;
      secure.write(packet(3, OK));
      const rows = [[1], COLUMN, END, text(version), END].map((payload, index) => packet(index + 1, payload));
      secure.once('data', () => secure.write(Buffer.concat(rows)));
    });
  };
  const greet = (socket) => {
    socket.write(GREETING);
    // Only the request for TLS is taken off the socket. What follows it is the start of the handshake.
    socket.once('readable', () => socket.read(36) && serve(socket));
  };
  standIn.port = await listenOn(createServer(greet));
  return standIn;
}

/** A certificate for one name, which is its own authority. */
function certificateFor(name) {
  const [key, cert] = ['key.pem', 'cert.pem'].map((file) => join(temporaryFolder(), file));
  const kind = ['-x509', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes', '-subj', '/CN=Factory'];
  const args = ['req', ...kind, '-addext', `subjectAltName=${name}`, '-keyout', key, '-out', cert];
  execFileSync(program('openssl'), args, { stdio: 'pipe' });
  return { file: cert, key: readFileSync(key), cert: readFileSync(cert) };
}

async function serveFrom(host, name, version = '10.11.6-MariaDB') {
  const { file, ...certificate } = certificateFor(name);
  const standIn = await startStandIn(version, certificate);
  const env = { DATABASE_URL: `mysql://ovens:secret@${host}:${standIn.port}/ovens`, DATABASE_CA_FILE: file };
  const { status, output } = await command({ ...folderStorage(), ...env }, 'serve');
  return { status, lines: output.trim().split('\n'), signIns: standIn.signIns };
}

test.each([
  ['localhost', 'DNS:other.example'],
  ['127.0.0.1', 'DNS:localhost']
])('%s with a certificate for %s is refused before the password is sent', async (host, name) => {
  const lines = [expect.stringContaining("does not match certificate's altnames")];
  expect(await serveFrom(host, name)).toEqual({ status: 1, lines, signIns: 0 });
});

test.each([
  ['localhost', 'DNS:localhost', '10.11.6-MariaDB'],
  ['127.0.0.1', 'IP:127.0.0.1', '5.7.44-log']
])('%s with a certificate for %s is trusted, and version %s is refused in one line', async (host, name, version) => {
  const lines = [expect.stringContaining(`version ${version}. It must be MySQL 8.0.17 or later`)];
  expect(await serveFrom(host, name, version)).toEqual({ status: 1, lines, signIns: 1 });
});

test('a DATABASE_CA_FILE that holds no certificate is refused by name', async () => {
  const DATABASE_CA_FILE = join(temporaryFolder(), 'ca.pem');
  writeFileSync(DATABASE_CA_FILE, 'Not found');
  const env = { ...folderStorage(), DATABASE_URL: process.env.TEST_DATABASE_URL, DATABASE_CA_FILE };
  expect(await command(env, 'serve')).toEqual({ status: 1, output: expect.stringMatching(/^DATABASE_CA_FILE .*\n$/) });
});
