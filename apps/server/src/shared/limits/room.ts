import type { SideProcess } from './side-process';
import { Turns } from './turns';

type Tenant = Pick<SideProcess, 'stop'>;

/** Turns at work for which only one process has the memory. An idle process still holds its memory, so it is ended. */
export class Room extends Turns {
  private tenant: Tenant | undefined;

  occupy<T>(ownerId: string, tenant: Tenant, work: () => Promise<T>, patienceMs?: number): Promise<T> {
    const moveIn = async () => {
      if (this.tenant !== tenant) await this.tenant?.stop();
      this.tenant = tenant;
      return work();
    };
    return this.take(ownerId, moveIn, patienceMs);
  }
}
