import { Controller, Delete, Get, Param, Post, Req } from '@nestjs/common';
import { imageQuery, type Actor, type Command } from '@ovens/domain';
import type { FastifyRequest } from 'fastify';
import { CommandsService } from '../commands/commands.service';
import { AsCommand, From, ValidQuery, Who, type Sender } from '../common/caller';
import { AttachmentsService, type Size } from './attachments.service';
import { readForm } from '../common/multipart';

@Controller('attachments')
export class AttachmentsController {
  constructor(
    private readonly attachments: AttachmentsService,
    private readonly commands: CommandsService
  ) {}

  @Post()
  async upload(@From() sender: Sender, @Req() request: FastifyRequest) {
    return this.attachments.upload(sender, await readForm(request));
  }

  @Get(':id')
  open(@Who() actor: Actor, @Param('id') id: string, @ValidQuery(imageQuery) { size }: { size?: Size }) {
    return this.attachments.open(actor, id, size);
  }

  @Delete(':id')
  remove(@From() sender: Sender, @AsCommand('detach') command: Command) {
    return this.commands.run(sender, command);
  }
}
