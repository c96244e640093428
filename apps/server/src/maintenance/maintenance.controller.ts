import { Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { maintenanceQuery, type Command } from '@ovens/domain';
import { CommandsService } from '../commands/commands.service';
import { AsCommand, From, ValidQuery, type Sender } from '../common/caller';
import { MaintenanceService, type MaintenanceQuery } from './maintenance.service';

@Controller('maintenance')
export class MaintenanceController {
  constructor(
    private readonly maintenance: MaintenanceService,
    private readonly commands: CommandsService
  ) {}

  @Get()
  list(@ValidQuery(maintenanceQuery) query: MaintenanceQuery) {
    return this.maintenance.list(query);
  }

  @Post()
  create(@From() sender: Sender, @AsCommand('createMaintenance') command: Command) {
    return this.commands.run(sender, command);
  }

  @Patch(':id')
  edit(@From() sender: Sender, @AsCommand('editMaintenance') command: Command) {
    return this.commands.run(sender, command);
  }

  @Delete(':id')
  delete(@From() sender: Sender, @AsCommand('deleteMaintenance') command: Command) {
    return this.commands.run(sender, command);
  }
}
