import { Injectable } from '@nestjs/common';
import type { Invitation } from '@ovens/domain';
import { Config } from '../../config/config';

/** Under a phone's own timeout, so that the admin still gets the code when the mail server is silent. */
const PATIENCE_MS = 4_000;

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

  async send(letter: Letter): Promise<Pick<Invitation, 'mail' | 'mailError'>> {
    const { mail } = this.config;
    if (!mail) return { mail: 'off' };
    const { createTransport } = await import('nodemailer');
    const timeouts = { connectionTimeout: PATIENCE_MS, greetingTimeout: PATIENCE_MS, socketTimeout: PATIENCE_MS };
    try {
      await createTransport({ url: mail.url, ...timeouts }).sendMail({ ...letter, from: mail.from ?? letter.from });
      return { mail: 'sent' };
    } catch (error) {
      return { mail: 'failed', mailError: (error as Error).message };
    }
  }
}
