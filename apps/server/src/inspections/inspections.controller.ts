import { Controller, Patch, Post } from '@nestjs/common';
import type { Command } from '@ovens/domain';
import { CommandsService } from '../commands/commands.service';
import { AsCommand, From, type Sender } from '../common/caller';

@Controller('inspections')
export class InspectionsController {
  constructor(private readonly commands: CommandsService) {}

  @Post()
  file(@From() sender: Sender, @AsCommand('inspect') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post(':id/decision')
  decide(@From() sender: Sender, @AsCommand('decideDamage') command: Command) {
    return this.commands.run(sender, command);
  }

  @Patch(':id/claim')
  recordClaim(@From() sender: Sender, @AsCommand('recordClaim') command: Command) {
    return this.commands.run(sender, command);
  }
}
