import { Injectable } from '@nestjs/common';
import { Config } from '../../config/config';
import type { Exchange, Letter, Posting } from './smtp';

export type { Letter, Posting };

@Injectable()
export class Mailer {
  /** For a whole exchange. A mail server may take minutes to check a letter, and giving up sooner hides a delivery. */
  deadlineMs = 5 * 60_000;
  /** How long a request waits for its letter. It is under a phone's own timeout, and the letter goes on without it. */
  patienceMs = 10_000;

  constructor(private readonly config: Config) {}

  /** The letter's `from` is the sender unless `MAIL_FROM` names one. Whatever the mail server does, this resolves. */
  async send(letter: Letter, { signal, beforeHandingOver }: Partial<Exchange> = {}): Promise<Posting> {
    const { mail } = this.config;
    if (!mail) return { result: 'refused', problem: 'SMTP_URL is not set' };
    const { post } = await import('./smtp');
    const ending = new AbortController();
    const end = () => ending.abort();
    const deadline = setTimeout(end, this.deadlineMs).unref();
    signal?.addEventListener('abort', end);
    if (signal?.aborted) end();
    try {
      const from = mail.from ?? letter.from;
      return await post(mail.url, { ...letter, from }, { signal: ending.signal, beforeHandingOver });
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', end);
    }
  }
}
