import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import { pageQuery, readNotificationsSchema, type Actor } from '@ovens/domain';
import { From, ValidBody, ValidQuery, Who, type Sender } from '../common/caller';
import type { PageQuery } from '../common/paging';
import { NotificationsService } from './notifications.service';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get()
  list(@Who() actor: Actor, @ValidQuery(pageQuery) query: PageQuery) {
    return this.notifications.list(actor, query);
  }

  @Post('read')
  @HttpCode(200)
  read(@From() sender: Sender, @ValidBody(readNotificationsSchema) { ids }: { ids?: string[] }) {
    return this.notifications.read(sender, ids);
  }
}
