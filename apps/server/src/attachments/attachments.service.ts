import { randomUUID } from 'node:crypto';
import { Injectable, StreamableFile } from '@nestjs/common';
import { attachmentsOf, authorize, canSeeAttachment, mayCall, notFound, readCommand, type Actor } from '@ovens/domain';
import { CommandsService } from '../commands/commands.service';
import type { Sender } from '../common/caller';
import { Database } from '../shared/database/database';
import { FileStore } from '../shared/files/file-store';
import { findPart, REGISTER, type Part } from '../store/parts.repository';
import { thumbnailKeyOf, withStoredPicture } from '../store/photos';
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

  async upload(sender: Sender, { fields, file }: Form): Promise<object> {
    const command = readCommand('attach', {}, fields, randomUUID);
    const unit = await findUnit(this.database.reader, command.unitId ?? '');
    authorize(sender.actor, unit && { unit, tasks: {} }, command);

    const picture = await preparePicture(sender.actor.id, file);
    return withStoredPicture(this.files, picture, (stored) =>
      this.commands.run(sender, command, { stored, inked: picture.inked, digest: picture.digest })
    );
  }

  async open(actor: Actor, id: string, size: Size): Promise<StreamableFile> {
    const part = await findPart(this.database.reader, id);
    if (!part?.fileKey || !(await this.maySee(actor, part))) throw notFound();
    const key = size ? thumbnailKeyOf(part.fileKey) : part.fileKey;
    return new StreamableFile(await this.files.get(key), { type: key.endsWith('.png') ? 'image/png' : 'image/jpeg' });
  }

  private async maySee(actor: Actor, { id, unitId, stage }: Part): Promise<boolean> {
    if (unitId === REGISTER) return mayCall(actor.role, 'GET /instruments');
    const file = stage && (await loadFile(this.database.reader, unitId, stage));
    const task = stage && file?.tasks[stage];
    const photo = task && attachmentsOf(task).find((candidate) => candidate.id === id);
    return Boolean(file && task && photo && canSeeAttachment(actor, file.unit, task, photo));
  }
}
