import { Injectable } from '@nestjs/common';
import { refuse } from '@ovens/domain';
import { Database, readState } from '../shared/database/database';
import { FileStore } from '../shared/files/file-store';

const without = (part: string) => (cause: unknown) =>
  Promise.reject(Object.assign(refuse('unavailable', { part }, 503), { cause }));

@Injectable()
export class HealthService {
  constructor(
    private readonly database: Database,
    private readonly files: FileStore
  ) {}

  /** Redis and mail are left out: the server works without them. */
  async check(): Promise<{ status: 'ok' }> {
    await Promise.all([
      readState(this.database.reader).catch(without('database')),
      this.files.check().catch(without('file store'))
    ]);
    return { status: 'ok' };
  }
}
