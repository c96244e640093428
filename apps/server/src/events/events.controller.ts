import { Controller, Get, Header, StreamableFile } from '@nestjs/common';
import { IsApp, WhoseSession, type SignedIn } from '../common/caller';
import { EventsService } from './events.service';

@Controller('events')
export class EventsController {
  constructor(private readonly events: EventsService) {}

  @Get()
  @Header('x-accel-buffering', 'no')
  @Header('connection', 'close')
  open(@WhoseSession() signedIn: SignedIn, @IsApp() isApp: boolean) {
    return new StreamableFile(this.events.open(signedIn, isApp), { type: 'text/event-stream' });
  }
}
