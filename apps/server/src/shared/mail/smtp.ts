import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import MailComposer from 'nodemailer/lib/mail-composer';
import { resolveSMTPOptions } from 'nodemailer/lib/shared';
import SMTPConnection from 'nodemailer/lib/smtp-connection';

export interface Letter {
  from: string;
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
}

/**
 * `refused` and `deferred` both mean that nothing was delivered, and only `deferred` is worth another try. `unsure`
 * means that the server was given the letter and never answered, so another try could deliver it twice.
 */
export type Posting = { result: 'sent' } | { result: 'refused' | 'deferred' | 'unsure'; problem: string };

export interface Exchange {
  /** Ends the exchange, wherever it has got to. */
  signal: AbortSignal;
  /** Runs once the server has asked for the letter. Until it resolves, none of it has left, and if it rejects none does. */
  beforeHandingOver?(): Promise<void>;
}

function failureOf(error: unknown, handedOver: boolean): Posting {
  const { message, responseCode, code } = error as SMTPConnection.SMTPError;
  const isPermanent = responseCode !== undefined && responseCode >= 500;
  if (code === 'ETLS' && isPermanent) {
    return { result: 'refused', problem: 'The mail server offers no TLS, so the password was not sent to it' };
  }
  if (isPermanent) return { result: 'refused', problem: message };
  return { result: handedOver && !responseCode ? 'unsure' : 'deferred', problem: message };
}

/** nodemailer's own transport does not tell how far a failed exchange had got, so this drives its connection. */
export async function post(url: string, letter: Letter, { signal, beforeHandingOver }: Exchange): Promise<Posting> {
  const { auth, ...options } = resolveSMTPOptions(url);
  // A server that offers no STARTTLS, or anyone who strips the offer on the way, would be sent the password in clear.
  const connection = new SMTPConnection({ ...options, ...(auth && { requireTLS: true, secured: false }) });
  const message = new MailComposer(letter).compile();
  let handedOver = false;

  async function* body() {
    const bytes = await message.build();
    await beforeHandingOver?.();
    handedOver = true;
    yield bytes;
  }

  async function converse(): Promise<void> {
    await promisify(connection.connect).call(connection);
    if (auth && connection.allowsAuth) await promisify(connection.login).call(connection, auth);
    await promisify(connection.send).call(connection, message.getEnvelope(), Readable.from(body()));
  }

  let cutShort = () => {};
  const broken = new Promise<never>((_resolve, reject) => {
    cutShort = () => reject(new Error('The mail server did not answer in time'));
    connection.on('error', reject);
    connection.on('end', () => setImmediate(reject, new Error('The mail server closed the connection')));
  });
  signal.addEventListener('abort', cutShort);
  if (signal.aborted) cutShort();
  try {
    await Promise.race([broken, converse()]);
    return { result: 'sent' };
  } catch (error) {
    return failureOf(error, handedOver);
  } finally {
    signal.removeEventListener('abort', cutShort);
    connection.close();
  }
}
