import { Module } from '@nestjs/common';
import { DeliveriesController } from './deliveries.controller';
import { DeliveryExport } from './delivery-export';

@Module({ controllers: [DeliveriesController], providers: [DeliveryExport] })
export class DeliveriesModule {}
