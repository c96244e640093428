import { buffer } from 'node:stream/consumers';
import { Injectable, type BeforeApplicationShutdown, type OnApplicationBootstrap } from '@nestjs/common';
import {
  bySerial,
  LIMITS,
  recordMailing,
  type Actor,
  type CopyStatus,
  type CustomerCopy,
  type Unit
} from '@ovens/domain';
import { Mutex } from 'async-mutex';
import { leanContext } from '../../commands/context';
import { UnitWriter } from '../../commands/unit-writer';
import { Config } from '../../config/config';
import { Clock } from '../../shared/clock';
import { Database, type Write } from '../../shared/database/database';
import { Log } from '../../shared/log';
import { Mailer, type Letter, type Posting } from '../../shared/mail/mailer';
import { MINUTES_TO_RETRY } from '../../store/derived/copies';
import { readSettings, saveSettings } from '../../store/settings.repository';
import { findUnit, loadFile } from '../../store/units.repository';
import { findAccount } from '../../store/users.repository';
import { DocumentsService } from '../documents.service';
import { Printing } from '../layouts/printing';
import { anyCopyLeft, firstDue, reserveNextMail } from './copies.repository';
import { copyLetter, type Certified } from './copy-letter';

const LOOK_EVERY_MS = 3_000;
/** How long a server that is stopping lets a mail finish. Cutting one short can leave its outcome unknown. */
const STOP_WITHIN_MS = 4_000;
/** Nobody's account, so that everyone who should hear of an outcome is told. */
const SERVER: Actor = { id: 'server', name: '', role: 'admin', dealerId: null };

interface Parcel {
  unit: Unit;
  copy: CustomerCopy;
}
type Outcome = Pick<CustomerCopy, 'status' | 'tries' | 'problem'>;

function outcomeOf(posting: Posting, { tries }: CustomerCopy): Outcome {
  if (posting.result === 'sent') return { status: 'sent', tries, problem: null };
  const problem = posting.problem.slice(0, LIMITS.line);
  if (posting.result === 'unsure') return { status: 'unsure', tries, problem };
  const triesAgain = posting.result === 'deferred' && tries < MINUTES_TO_RETRY.length;
  return { status: triesAgain ? 'waiting' : 'failed', tries: tries + 1, problem };
}

/**
 * Mails each certificate that was asked for, once. A copy is committed as `sending` before the first byte of its
 * letter leaves. Up to then any server may try again, and after that only the mail server's own No allows it.
 */
@Injectable()
export class CopyMailer implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly working = new Mutex();
  private readonly cutOff = new AbortController();
  private stopping = false;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly documents: DocumentsService,
    private readonly writer: UnitWriter,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
    private readonly log: Log
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    const { reader } = this.database;
    const sendsMail = this.config.mail !== undefined;
    if (sendsMail !== ((await readSettings(reader)).sendsMail ?? false)) {
      await this.database.write(async (write) => saveSettings(write, { ...(await readSettings(write.db)), sendsMail }));
    }
    // With no mail server, only copies that were asked for while there was one can be left. They fail, and say why.
    if (!sendsMail && !(await anyCopyLeft(reader))) return;
    this.timer = setInterval(() => this.working.isLocked() || this.sendDue(), LOOK_EVERY_MS).unref();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.stopping = true;
    clearInterval(this.timer);
    const patience = setTimeout(() => this.cutOff.abort(), STOP_WITHIN_MS);
    await this.working.waitForUnlock();
    clearTimeout(patience);
  }

  /** Deals with every mail that is due, one at a time. */
  sendDue(): Promise<void> {
    return this.working.runExclusive(async () => {
      try {
        while (!this.stopping && (await firstDue(this.database.reader, this.clock.now()))) await this.sendNext();
      } catch (error) {
        this.log.error({ error: String(error) }, 'certificates could not be mailed');
      }
    });
  }

  private async sendNext(): Promise<void> {
    const parcels = await this.database.write((write) => this.reserve(write));
    const copy = parcels[0]?.copy;
    if (!copy) return;
    if (copy.status === 'sending') {
      const problem = 'The server stopped while it was sending the email';
      return this.record(parcels, ['sending'], outcomeOf({ result: 'unsure', problem }, copy));
    }

    let claim: Promise<void> | undefined;
    const exchange = { signal: this.cutOff.signal, beforeHandingOver: () => (claim = this.claim(parcels, copy)) };
    const posting = await this.letterOf(parcels, copy).then(
      (letter) => this.mailer.send(letter, exchange),
      (error): Posting => ({ result: 'deferred', problem: `The certificate could not be made: ${error}` })
    );
    // A claim that failed throws here. Its copies are then another server's, or were replaced, and are left alone.
    await claim;
    await this.record(parcels, claim ? ['sending', 'unsure'] : ['waiting'], outcomeOf(posting, copy));
  }

  private async reserve({ db }: Write): Promise<Parcel[]> {
    const units: Unit[] = [];
    for (const unitId of await reserveNextMail(db, this.clock.now())) {
      const unit = await findUnit(db, unitId);
      if (unit) units.push(unit);
    }
    return units.sort(bySerial).flatMap((unit) => (unit.customerCopy ? { unit, copy: unit.customerCopy } : []));
  }

  private async letterOf(parcels: Parcel[], { email, language, by }: CustomerCopy): Promise<Letter> {
    const { reader } = this.database;
    const ovens: Certified[] = [];
    for (const { unit } of parcels) {
      const certificate = await this.documents.certificate(SERVER, unit.id, language);
      ovens.push({ unit, pdf: await buffer(certificate.getStream()) });
    }
    const printing = new Printing(await readSettings(reader), this.clock.now(), language);
    return { from: (await findAccount(reader, by.id))?.email ?? email, to: email, ...copyLetter(ovens, printing) };
  }

  /** Takes all of a mail's copies, or none. */
  private claim(parcels: Parcel[], { tries }: CustomerCopy): Promise<void> {
    return this.database.write(async (write) => {
      for (const parcel of parcels) {
        const taken = await this.change(write, parcel, ['waiting'], { status: 'sending', tries, problem: null });
        if (!taken) throw new Error(`The copy of ${parcel.unit.serial} is no longer waiting`);
      }
    });
  }

  private record(parcels: Parcel[], from: CopyStatus[], outcome: Outcome): Promise<void> {
    return this.database.write(async (write) => {
      for (const parcel of parcels) await this.change(write, parcel, from, outcome);
    });
  }

  /** Changes a copy only if it is still the same one, and still stands where this server left it. */
  private async change(write: Write, { unit, copy }: Parcel, from: CopyStatus[], outcome: Outcome): Promise<boolean> {
    const file = await loadFile(write.db, unit.id);
    const stored = file?.unit.customerCopy;
    if (!file || stored?.id !== copy.id || !from.includes(stored.status)) return false;
    const context = await leanContext(write.db, SERVER, this.clock.now());
    await this.writer.save(write, file, recordMailing(file, stored, outcome, context), context);
    return true;
  }
}
