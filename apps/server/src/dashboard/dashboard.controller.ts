import { Controller, Get } from '@nestjs/common';
import type { Actor } from '@ovens/domain';
import { Who } from '../common/caller';
import { DashboardService } from './dashboard.service';

@Controller('dashboard')
export class DashboardController {
  constructor(private readonly dashboard: DashboardService) {}

  @Get()
  get(@Who() actor: Actor) {
    return this.dashboard.get(actor);
  }
}
