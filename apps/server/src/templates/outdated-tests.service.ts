import { setImmediate } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { newerListFor, type Actor } from '@ovens/domain';
import { CommandsService } from '../commands/commands.service';
import { Database } from '../shared/database/database';
import { liveTemplates } from '../store/templates.repository';
import { loadFile } from '../store/units.repository';

/** Few enough that the answers from the floor, which wait for the same write lock, are not kept waiting. */
const TESTS_A_WRITE = 20;

/** The tests that are not yet begun, and are not on the list that a new test would get. */
@Injectable()
export class OutdatedTestsService {
  constructor(
    private readonly database: Database,
    private readonly commands: CommandsService
  ) {}

  private async unitIds(): Promise<string[]> {
    const { reader } = this.database;
    const templates = await liveTemplates(reader);
    const open = await reader
      .selectFrom('tasks')
      .select('unitId')
      .where('stage', '=', 'production')
      .where('status', 'in', ['pending', 'in_progress'])
      .execute();
    const outdated: string[] = [];
    for (const { unitId } of open) {
      const file = await loadFile(reader, unitId, 'production');
      if (file && newerListFor(file, templates)) outdated.push(unitId);
      await setImmediate();
    }
    return outdated;
  }

  async count(): Promise<{ count: number }> {
    return { count: (await this.unitIds()).length };
  }

  /** A request that is cut off, or repeated, moves whichever are left. */
  async move(actor: Actor): Promise<{ count: number }> {
    const left = await this.unitIds();
    let count = 0;
    while (left.length) count += await this.commands.renewTests(actor, left.splice(0, TESTS_A_WRITE));
    return { count };
  }
}
