import type { Ddl } from '../ddl';
import { core } from './0001-core';
import { quality } from './0002-quality';
import { packedTasks } from './0003-packed-tasks';
import { search } from './0004-search';
import { register } from './0005-register';
import { revisions } from './0006-revisions';
import { claims } from './0007-claims';
import { loads } from './0008-loads';
import { pruning } from './0009-pruning';
import { lookAlikes } from './0010-look-alikes';
import { copies } from './0011-copies';
import { imports } from './0012-imports';
import { letGo } from './0013-let-go';

/** In order. One that has been released never changes. */
export const MIGRATIONS: Record<string, (ddl: Ddl) => Promise<void>> = {
  '0001-core': core,
  '0002-quality': quality,
  '0003-packed-tasks': packedTasks,
  '0004-search': search,
  '0005-register': register,
  '0006-revisions': revisions,
  '0007-claims': claims,
  '0008-loads': loads,
  '0009-pruning': pruning,
  '0010-look-alikes': lookAlikes,
  '0011-copies': copies,
  '0012-imports': imports,
  '0013-let-go': letGo
};
