import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  createInstrument,
  editInstrument,
  notFound,
  tagKey,
  withCertificate,
  type Instrument,
  type InstrumentEdit,
  type Keeper,
  type NewInstrument,
  type Page
} from '@ovens/domain';
import { Receipts } from '../commands/receipts';
import type { Sender } from '../common/caller';
import type { Form } from '../common/multipart';
import { byPlace, pageOf, readCursor, type PageQuery } from '../common/paging';
import { Clock } from '../shared/clock';
import { Database, type Write } from '../shared/database/database';
import { FileStore } from '../shared/files/file-store';
import { preparePicture } from '../shared/files/images';
import { allInstruments, saveInstrument } from '../store/instruments.repository';
import { insertPart, REGISTER } from '../store/parts.repository';
import { withStoredPicture } from '../store/photos';

function named(id: string, { instruments }: Keeper): Instrument {
  const instrument = instruments.find((candidate) => candidate.id === id);
  if (!instrument) throw notFound();
  return instrument;
}

@Injectable()
export class InstrumentsService {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly files: FileStore,
    private readonly clock: Clock
  ) {}

  /** By tag. A factory's instruments are few enough for every phone to carry. */
  async list({ cursor, limit }: PageQuery): Promise<Page<Instrument>> {
    const [after] = readCursor(cursor, 'string') ?? [''];
    const rows = (await allInstruments(this.database.reader))
      .map((instrument) => ({ instrument, place: tagKey(instrument.tag) }))
      .filter(({ place }) => place > after);
    const page = pageOf(rows.sort(byPlace), limit, ({ place }) => [place]);
    return { ...page, items: page.items.map(({ instrument }) => instrument) };
  }

  create(sender: Sender, body: NewInstrument): Promise<Instrument> {
    return this.save(sender, ['createInstrument', body], (keeper) => createInstrument(body, randomUUID(), keeper));
  }

  edit(sender: Sender, id: string, body: InstrumentEdit): Promise<Instrument> {
    return this.save(sender, ['editInstrument', id, body], (keeper) => editInstrument(named(id, keeper), body, keeper));
  }

  async addCertificate(sender: Sender, id: string, file: Form['file']): Promise<Instrument> {
    const picture = await preparePicture(sender.actor.id, file);
    const request = ['addCertificate', id, picture.digest];
    return withStoredPicture(this.files, picture, (stored) =>
      this.save(sender, request, async (keeper, { db }) => {
        const photoId = randomUUID();
        const instrument = withCertificate(named(id, keeper), photoId, keeper);
        await insertPart(db, { id: photoId, unitId: REGISTER, stage: null, fileKey: stored.fileKey });
        stored.used = true;
        return instrument;
      })
    );
  }

  private save(
    sender: Sender,
    request: unknown,
    change: (keeper: Keeper, write: Write) => Instrument | Promise<Instrument>
  ): Promise<Instrument> {
    return this.receipts.once(sender, request, async (write) => {
      const instruments = await allInstruments(write.db);
      const instrument = await change({ actor: sender.actor, now: this.clock.now(), instruments }, write);
      if (!instruments.includes(instrument)) await saveInstrument(write, instrument);
      return instrument;
    });
  }
}
