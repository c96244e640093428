import { EventEmitter, once } from 'node:events';
import { SMTPServer } from 'smtp-server';

const refusal = (responseCode, message) => Object.assign(new Error(message), { responseCode });

/** A real SMTP server on this machine. Its `mood` says what it does with the next letter. */
export async function startPostOffice(options = {}) {
  const events = new EventEmitter();
  const held = [];
  const office = {
    /** `stalls` never answers the recipient, and `hangs` takes the whole letter and never answers that. */
    mood: 'accepts' as 'accepts' | 'refuses' | 'defers' | 'stalls' | 'hangs',
    /** Each letter that it was given whole and did not turn down. */
    letters: [],
    logins: [],
    address: '',
    /** Resolves when it next stalls or hangs. */
    holding: () => once(events, 'holding'),
    /** Gives the answers that it has held back. */
    release: () => held.splice(0).forEach((answer) => answer()),
    stop: () => new Promise((resolve) => smtp.close(resolve))
  };
  const hold = (answer) => {
    held.push(answer);
    events.emit('holding');
  };
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, { secure }, done) {
      office.logins.push({ username, password, secure });
      done(null, { user: username });
    },
    onRcptTo({ address }, _session, done) {
      if (office.mood === 'refuses') return done(refusal(550, `No such mailbox: ${address}`));
      return office.mood === 'stalls' ? hold(done) : done();
    },
    async onData(stream, { envelope }, done) {
      const chunks = await stream.toArray().catch(() => null);
      if (!chunks) return;
      if (office.mood === 'defers') return done(refusal(451, 'Try later'));
      office.letters.push({ to: envelope.rcptTo.map(({ address }) => address), raw: Buffer.concat(chunks).toString() });
      return office.mood === 'hangs' ? hold(done) : done();
    },
    ...options
  });
  // A client that gives up resets its connection.
  smtp.on('error', () => {});
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  office.address = `127.0.0.1:${smtp.server.address().port}`;
  return office;
}

/** The PDFs that a letter carries. */
export const pdfsIn = ({ raw }) =>
  [...raw.matchAll(/\r\n\r\n(JVBER[A-Za-z0-9+/=\r\n]+)/g)].map(([, encoded]) => Buffer.from(encoded, 'base64'));
