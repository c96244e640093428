import { Controller, Delete, Get, Param, Post, Req, Res } from '@nestjs/common';
import { imageQuery, type Actor, type Command } from '@ovens/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { CommandsService } from '../commands/commands.service';
import { AsCommand, From, ValidQuery, Who, type Sender } from '../common/caller';
import { waitForDownload } from '../common/stalls';
import { AttachmentsService, type Size } from './attachments.service';
import { withForm } from '../common/multipart';

@Controller('attachments')
export class AttachmentsController {
  constructor(
    private readonly attachments: AttachmentsService,
    private readonly commands: CommandsService
  ) {}

  @Post()
  upload(@From() sender: Sender, @Req() request: FastifyRequest) {
    return withForm(request, (form) => this.attachments.upload(sender, form));
  }

  @Get(':id')
  async open(
    @Who() actor: Actor,
    @Param('id') id: string,
    @ValidQuery(imageQuery) { size }: { size?: Size },
    @Res({ passthrough: true }) reply: FastifyReply
  ) {
    if (!size) await waitForDownload(actor.id, reply);
    return this.attachments.open(actor, id, size);
  }

  @Delete(':id')
  remove(@From() sender: Sender, @AsCommand('detach') command: Command) {
    return this.commands.run(sender, command);
  }
}
