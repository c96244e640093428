import { offerFor } from '../src';
import { starterSettings } from '../src/templates/starter';

const NO_WARRANTY = { settings: starterSettings('UTC'), now: '2027-01-06T09:00:00.000Z' };

/** The part of a handover's body that says what the app would show the customer now. */
export const signedStatement = (file, stage, language = 'en', at = NO_WARRANTY) =>
  offerFor(file, stage, language, at).signed;
