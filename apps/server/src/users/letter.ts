import { LIMITS, type Invitation } from '@ovens/domain';
import type { Posting } from '../shared/mail/mailer';

export type Occasion = 'invite' | 'reset';

const OPENINGS: Record<Occasion, { subject: string; line: string }> = {
  invite: { subject: 'Your invite to the oven workflow app', line: 'You have been invited to the oven workflow app.' },
  reset: { subject: 'Set your password', line: 'An admin has made you a new code for the oven workflow app.' }
};

/** The code is in no link, so that it reaches no browser history or proxy log. */
export const letterFor = (occasion: Occasion, { email, inviteCode }: Invitation, address: string) => ({
  to: email,
  subject: OPENINGS[occasion].subject,
  text: [
    OPENINGS[occasion].line,
    'Open the app:',
    `${address}/app/`,
    'Then set your password with this email address and this code:',
    inviteCode,
    `The code works once, for ${LIMITS.inviteDays} days.`
  ].join('\n\n')
});

/** @param posting null if the mail server is still at it. A letter that may yet arrive has not failed. */
export function mailOutcome(posting: Posting | null): Pick<Invitation, 'mail' | 'mailError'> {
  if (!posting || posting.result === 'unsure') return { mail: 'pending' };
  return posting.result === 'sent' ? { mail: 'sent' } : { mail: 'failed', mailError: posting.problem };
}
