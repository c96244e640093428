import { Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { recipesQuery, type Command } from '@ovens/domain';
import { CommandsService } from '../commands/commands.service';
import { AsCommand, From, ValidQuery, type Sender } from '../common/caller';
import { RecipesService, type RecipesQuery } from './recipes.service';

@Controller('recipes')
export class RecipesController {
  constructor(
    private readonly recipes: RecipesService,
    private readonly commands: CommandsService
  ) {}

  @Get()
  list(@ValidQuery(recipesQuery) query: RecipesQuery) {
    return this.recipes.list(query);
  }

  @Post()
  create(@From() sender: Sender, @AsCommand('createRecipe') command: Command) {
    return this.commands.run(sender, command);
  }

  @Patch(':id')
  edit(@From() sender: Sender, @AsCommand('editRecipe') command: Command) {
    return this.commands.run(sender, command);
  }

  @Delete(':id')
  delete(@From() sender: Sender, @AsCommand('deleteRecipe') command: Command) {
    return this.commands.run(sender, command);
  }
}
