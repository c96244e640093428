import { Injectable } from '@nestjs/common';
import type { Actor, Notification, Page } from '@ovens/domain';
import { Receipts } from '../commands/receipts';
import type { Sender } from '../common/caller';
import { pageOf, readCursor, type PageQuery } from '../common/paging';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import { inboxOf, markRead, marksOf } from '../store/notifications.repository';

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly clock: Clock
  ) {}

  async list(actor: Actor, { cursor, limit }: PageQuery): Promise<Page<Notification>> {
    const [before] = readCursor(cursor, 'number') ?? [Number.MAX_SAFE_INTEGER];
    const rows = await inboxOf(this.database.reader, actor.id, before, limit + 1);
    const { items, nextCursor } = pageOf(rows, limit, ({ place }) => [place]);
    const mark = await marksOf(this.database.reader, actor.id);
    const notifications = items.map(({ place, doc }) => {
      const notification = decode<Notification>(doc);
      const isUnderMark = mark && place <= mark.readUpTo && !notification.readAt;
      return isUnderMark ? { ...notification, readAt: mark.readAt } : notification;
    });
    return { items: notifications, nextCursor };
  }

  read(sender: Sender, ids?: string[]): Promise<object> {
    return this.receipts.once(sender, ['readNotifications', ids], async (write) => {
      await markRead(write, sender.actor.id, ids, this.clock.now());
      return {};
    });
  }
}
