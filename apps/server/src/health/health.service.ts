import { Injectable } from '@nestjs/common';
import { refuse } from '@ovens/domain';
import { Database, readState } from '../shared/database/database';
import { FileStore } from '../shared/files/file-store';

const without = (part: string) => (cause: unknown) =>
  Promise.reject(Object.assign(refuse('unavailable', { part }, 503), { cause }));

@Injectable()
export class HealthService {
  private checking?: Promise<unknown>;

  constructor(
    private readonly database: Database,
    private readonly files: FileStore
  ) {}

  /** Anyone may ask, so those who ask at the same time share one check. */
  async check(): Promise<{ status: 'ok' }> {
    await (this.checking ??= this.checkParts().finally(() => (this.checking = undefined)));
    return { status: 'ok' };
  }

  /** Redis and mail are left out: the server works without them. */
  private checkParts(): Promise<unknown> {
    return Promise.all([
      readState(this.database.reader).catch(without('database')),
      // A write of nothing takes the lock that every save needs, and touches no disk.
      this.database.write(async () => {}).catch(without('database')),
      this.files.check().catch(without('file store'))
    ]);
  }
}
