import { Controller, Get, Header } from '@nestjs/common';
import { Origin } from '../common/caller';
import { ConnectService } from './connect.service';

@Controller('connect')
export class ConnectController {
  constructor(private readonly connect: ConnectService) {}

  @Get()
  @Header('content-type', 'text/html; charset=utf-8')
  @Header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
  page(@Origin() origin: string) {
    return this.connect.page(origin);
  }
}
