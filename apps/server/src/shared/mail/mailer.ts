import { setTimeout as delay } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import type { Invitation } from '@ovens/domain';
import { Config } from '../../config/config';

/** For the whole exchange. It is well under a phone's own timeout, so the admin gets the code however slow the mail is. */
const PATIENCE_MS = 5_000;
/** For each step. A slow letter is left to finish after the admin has been answered. */
const STEP_MS = 30_000;

type Outcome = Pick<Invitation, 'mail' | 'mailError'>;
const TOO_SLOW: Outcome = {
  mail: 'failed',
  mailError: 'The mail server is slow to answer. The email may still arrive.'
};

export interface Letter {
  /** The sender, unless `MAIL_FROM` names one. */
  from: string;
  to: string;
  subject: string;
  text: string;
}

@Injectable()
export class Mailer {
  constructor(private readonly config: Config) {}

  send(letter: Letter): Promise<Outcome> {
    return Promise.race([this.deliver(letter), delay(PATIENCE_MS, TOO_SLOW, { ref: false })]);
  }

  private async deliver(letter: Letter): Promise<Outcome> {
    const { mail } = this.config;
    if (!mail) return { mail: 'off' };
    const { createTransport } = await import('nodemailer');
    const timeouts = { connectionTimeout: STEP_MS, greetingTimeout: STEP_MS, socketTimeout: STEP_MS };
    try {
      await createTransport({ url: mail.url, ...timeouts }).sendMail({ ...letter, from: mail.from ?? letter.from });
      return { mail: 'sent' };
    } catch (error) {
      return { mail: 'failed', mailError: (error as Error).message };
    }
  }
}
