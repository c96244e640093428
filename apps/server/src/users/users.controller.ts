import { Controller, Get, Param, Patch, Post } from '@nestjs/common';
import {
  editUserSchema,
  inviteSchema,
  pageQuery,
  resetSchema,
  type EditUserInput,
  type InviteInput,
  type ResetInput
} from '@ovens/domain';
import { From, Origin, ValidBody, ValidQuery, WhoseSession, type Sender, type SignedIn } from '../common/caller';
import type { PageQuery } from '../common/paging';
import { UsersService } from './users.service';

@Controller('users')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  list(@ValidQuery(pageQuery) query: PageQuery) {
    return this.users.list(query);
  }

  @Post()
  invite(@From() sender: Sender, @Origin() origin: string, @ValidBody(inviteSchema) input: InviteInput) {
    return this.users.invite({ sender, origin }, input);
  }

  @Patch(':id')
  edit(@From() sender: Sender, @Param('id') id: string, @ValidBody(editUserSchema) changes: EditUserInput) {
    return this.users.edit(sender, id, changes);
  }

  @Post(':id/reset')
  reset(
    @From() sender: Sender,
    @Origin() origin: string,
    @WhoseSession() { sessionId }: SignedIn,
    @Param('id') id: string,
    @ValidBody(resetSchema) { keepSession }: ResetInput
  ) {
    return this.users.reset({ sender, origin }, id, keepSession ? sessionId : undefined);
  }
}
