import type { CustomerCopy } from '../model';
import type { UnitUpdate } from './unit-update';

type Request = Pick<CustomerCopy, 'id' | 'email'> & Partial<Pick<CustomerCopy, 'language' | 'groupId' | 'groupSize'>>;

export function requestCopy(update: UnitUpdate, request: Request): void {
  const { id, email, language = 'en', groupId = id, groupSize = 1 } = request;
  const { stamp, context } = update;
  const status = context.settings.sendsMail ? 'waiting' : 'off';
  update.changeUnit({
    customerCopy: {
      id,
      email,
      language,
      groupId,
      groupSize,
      status,
      statusAt: stamp.at,
      tries: 0,
      problem: null,
      ...stamp
    }
  });
}
