import { Controller, Delete, Get, HttpCode, Param, Patch, Post } from '@nestjs/common';
import { pageQuery, unitsQuery, type Actor, type Command } from '@ovens/domain';
import { CommandsService } from '../commands/commands.service';
import { AsCommand, From, SentBody, ValidQuery, Who, type Sender } from '../common/caller';
import type { PageQuery } from '../common/paging';
import { UnitsService, type UnitsQuery } from './units.service';

@Controller()
export class UnitsController {
  constructor(
    private readonly units: UnitsService,
    private readonly commands: CommandsService
  ) {}

  @Get('units')
  list(@Who() actor: Actor, @ValidQuery(unitsQuery) query: UnitsQuery) {
    return this.units.list(actor, query);
  }

  @Get('units/choices')
  choices() {
    return this.units.choices();
  }

  @Get('units/:id')
  get(@Who() actor: Actor, @Param('id') id: string) {
    return this.units.get(actor, id);
  }

  @Get('units/:id/history')
  history(@Who() actor: Actor, @Param('id') id: string, @ValidQuery(pageQuery) query: PageQuery) {
    return this.units.history(actor, id, query);
  }

  @Post('units')
  create(@From() sender: Sender, @AsCommand('createUnit') command: Command) {
    return this.commands.run(sender, command);
  }

  @Patch('units/:id')
  edit(@From() sender: Sender, @AsCommand('editUnit') command: Command) {
    return this.commands.run(sender, command);
  }

  @Delete('units/:id')
  delete(@From() sender: Sender, @AsCommand('deleteUnit') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('units/:id/fuel')
  setFuel(@From() sender: Sender, @AsCommand('setFuel') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('units/:id/send-back')
  sendBack(@From() sender: Sender, @AsCommand('sendBack') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('units/:id/holds')
  hold(@From() sender: Sender, @AsCommand('hold') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('bad-news')
  @HttpCode(200)
  takeBadNews(@Who() actor: Actor, @SentBody() body: unknown) {
    return this.commands.takeBadNews(actor, body);
  }

  @Post('holds/:id/release')
  release(@From() sender: Sender, @AsCommand('releaseHold') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('units/:id/open-items')
  addOpenItem(@From() sender: Sender, @AsCommand('addOpenItem') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('units/:id/open-items/:itemId/close')
  closeOpenItem(@From() sender: Sender, @AsCommand('closeOpenItem') command: Command) {
    return this.commands.run(sender, command);
  }

  @Patch('units/:id/open-items/:itemId')
  correctOpenItem(@From() sender: Sender, @AsCommand('correctOpenItem') command: Command) {
    return this.commands.run(sender, command);
  }

  @Patch('units/:id/visit')
  planVisit(@From() sender: Sender, @AsCommand('planVisit') command: Command) {
    return this.commands.run(sender, command);
  }

  @Patch('units/:id/return-visit')
  planReturn(@From() sender: Sender, @AsCommand('planReturn') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('units/:id/warranty-correction')
  correctWarranty(@From() sender: Sender, @AsCommand('correctWarranty') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('units/:id/customer-copy')
  mailCopy(@From() sender: Sender, @AsCommand('mailCopy') command: Command) {
    return this.commands.run(sender, command);
  }
}
