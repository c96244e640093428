import { Controller, Get } from '@nestjs/common';
import type { Actor } from '@ovens/domain';
import { Who } from '../common/caller';
import { DeliveryExport } from './delivery-export';

@Controller('deliveries')
export class DeliveriesController {
  constructor(private readonly deliveryExport: DeliveryExport) {}

  @Get('export.csv')
  export(@Who() actor: Actor) {
    return this.deliveryExport.file(actor);
  }
}
