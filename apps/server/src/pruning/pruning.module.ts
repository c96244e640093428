import { Module } from '@nestjs/common';
import { PruningService } from './pruning.service';

@Module({ providers: [PruningService] })
export class PruningModule {}
