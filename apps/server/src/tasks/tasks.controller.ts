import { Controller, Get, Param, Patch, Post } from '@nestjs/common';
import { tasksQuery, type Actor, type Command } from '@ovens/domain';
import { CommandsService } from '../commands/commands.service';
import { AsCommand, From, ValidQuery, Who, type Sender } from '../common/caller';
import { TasksService, type TasksQuery } from './tasks.service';

@Controller()
export class TasksController {
  constructor(
    private readonly tasks: TasksService,
    private readonly commands: CommandsService
  ) {}

  @Get('tasks')
  list(@Who() actor: Actor, @ValidQuery(tasksQuery) query: TasksQuery) {
    return this.tasks.list(actor, query);
  }

  @Get('tasks/:id')
  get(@Who() actor: Actor, @Param('id') id: string) {
    return this.tasks.get(actor, id);
  }

  @Get('tasks/:id/items')
  items(@Who() actor: Actor, @Param('id') id: string) {
    return this.tasks.part(actor, id, 'items');
  }

  @Get('tasks/:id/shipment')
  shipment(@Who() actor: Actor, @Param('id') id: string) {
    return this.tasks.part(actor, id, 'shipment');
  }

  @Get('tasks/:id/inspections')
  inspections(@Who() actor: Actor, @Param('id') id: string) {
    return this.tasks.part(actor, id, 'inspections');
  }

  @Get('tasks/:id/payment')
  payment(@Who() actor: Actor, @Param('id') id: string) {
    return this.tasks.part(actor, id, 'payment');
  }

  @Get('tasks/:id/handover')
  handover(@Who() actor: Actor, @Param('id') id: string) {
    return this.tasks.part(actor, id, 'handover');
  }

  @Patch('tasks/:id')
  edit(@From() sender: Sender, @AsCommand('editTask') command: Command) {
    return this.commands.run(sender, command);
  }

  @Patch('tasks/:id/items')
  answer(@From() sender: Sender, @AsCommand('answer') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('tasks/:id/assign')
  assign(@From() sender: Sender, @AsCommand('assign') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('tasks/:id/left-behind')
  markLeftBehind(@From() sender: Sender, @AsCommand('markLeftBehind') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('tasks/:id/freight-correction')
  correctFreight(@From() sender: Sender, @AsCommand('correctFreight') command: Command) {
    return this.commands.run(sender, command);
  }

  @Post('handovers')
  sign(@From() sender: Sender, @AsCommand('handover') command: Command) {
    return this.commands.run(sender, command);
  }
}
