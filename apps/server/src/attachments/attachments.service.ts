import { hash, randomUUID } from 'node:crypto';
import { Injectable, StreamableFile } from '@nestjs/common';
import { attachmentsOf, authorize, canSeeAttachment, notFound, readCommand, type Actor } from '@ovens/domain';
import { CommandsService } from '../commands/commands.service';
import type { Upload } from '../commands/unit-target';
import type { Sender } from '../common/caller';
import { Database } from '../shared/database/database';
import { FileStore } from '../shared/files/file-store';
import { findPart } from '../store/parts.repository';
import { thumbnailKeyOf } from '../store/photos';
import { findUnit, loadFile } from '../store/units.repository';
import { preparePicture } from '../shared/files/images';
import type { Form } from '../common/multipart';

export type Size = 'thumb' | undefined;

@Injectable()
export class AttachmentsService {
  constructor(
    private readonly database: Database,
    private readonly files: FileStore,
    private readonly commands: CommandsService
  ) {}

  /** The file is stored under a new key before its row commits, so no row lacks its file and none is overwritten. */
  async upload(sender: Sender, { fields, file }: Form): Promise<object> {
    const command = readCommand('attach', {}, fields, randomUUID);
    const unit = await findUnit(this.database.reader, command.unitId ?? '');
    authorize(sender.actor, unit && { unit, tasks: {} }, command);

    const { extension, full, thumbnail, inked } = await preparePicture(file.bytes, file.name);
    const fileKey = `${randomUUID()}.${extension}`;
    const upload: Upload = { fileKey, inked, digest: hash('sha256', file.bytes) };
    try {
      await this.files.put(fileKey, full);
      await this.files.put(thumbnailKeyOf(fileKey), thumbnail);
      return await this.commands.run(sender, command, upload);
    } finally {
      // After a commit whose outcome is unknown, `used` is set and the files stay.
      if (!upload.used)
        await Promise.allSettled([fileKey, thumbnailKeyOf(fileKey)].map((key) => this.files.remove(key)));
    }
  }

  async open(actor: Actor, id: string, size: Size): Promise<StreamableFile> {
    const { reader } = this.database;
    const part = await findPart(reader, id);
    if (!part?.stage || !part.fileKey) throw notFound();
    const file = await loadFile(reader, part.unitId, part.stage);
    const task = file?.tasks[part.stage];
    const photo = task && attachmentsOf(task).find((candidate) => candidate.id === id);
    if (!file || !task || !photo || !canSeeAttachment(actor, file.unit, task, photo)) throw notFound();
    const key = size ? thumbnailKeyOf(part.fileKey) : part.fileKey;
    return new StreamableFile(await this.files.get(key), { type: key.endsWith('.png') ? 'image/png' : 'image/jpeg' });
  }
}
