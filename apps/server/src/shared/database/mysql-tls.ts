import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { SslOptions } from 'mysql2';
import { StartError } from '../../config/config';

const CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;
const MADE_BY_MYSQL = /^CN=MySQL_Server_.+_Auto_Generated_CA_Certificate$/;

function subjectsIn(pem: string): string[] {
  try {
    return (pem.match(CERTIFICATE) ?? []).map((text) => new X509Certificate(text).subject);
  } catch {
    return [];
  }
}

/**
 * An authority may have signed for many hosts, so the certificate must also name the one that was asked for. The
 * exception is the authority that MySQL makes for itself: it vouches for that one server, and names no host.
 */
export function tlsTrusting(caFile: string): SslOptions {
  const ca = readFileSync(caFile, 'utf8');
  const subjects = subjectsIn(ca);
  if (!subjects.length) throw new StartError(`DATABASE_CA_FILE names ${caFile}, which holds no PEM certificate`);
  return { ca, verifyIdentity: !subjects.every((subject) => MADE_BY_MYSQL.test(subject)) };
}
