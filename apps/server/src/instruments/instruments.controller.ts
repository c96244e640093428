import { Controller, Get, Param, Patch, Post, Req } from '@nestjs/common';
import {
  createInstrumentSchema,
  editInstrumentSchema,
  pageQuery,
  type InstrumentEdit,
  type NewInstrument
} from '@ovens/domain';
import type { FastifyRequest } from 'fastify';
import { From, ValidBody, ValidQuery, type Sender } from '../common/caller';
import { withForm } from '../common/multipart';
import type { PageQuery } from '../common/paging';
import { InstrumentsService } from './instruments.service';

@Controller('instruments')
export class InstrumentsController {
  constructor(private readonly instruments: InstrumentsService) {}

  @Get()
  list(@ValidQuery(pageQuery) query: PageQuery) {
    return this.instruments.list(query);
  }

  @Post()
  create(@From() sender: Sender, @ValidBody(createInstrumentSchema) body: NewInstrument) {
    return this.instruments.create(sender, body);
  }

  @Patch(':id')
  edit(@From() sender: Sender, @Param('id') id: string, @ValidBody(editInstrumentSchema) body: InstrumentEdit) {
    return this.instruments.edit(sender, id, body);
  }

  @Post(':id/certificate')
  addCertificate(@From() sender: Sender, @Param('id') id: string, @Req() request: FastifyRequest) {
    return withForm(request, ({ file }) => this.instruments.addCertificate(sender, id, file));
  }
}
