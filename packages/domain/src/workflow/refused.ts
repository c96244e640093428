import { stageIn, type Command } from '../api/commands';
import type { Refusal } from '../refusal';
import { ACTION_RULES } from './actions';
import { holdRefusedNews } from './news-holds';
import type { UnitUpdate } from './unit-update';

function movesTheOven({ type, body }: Command): boolean {
  if (type === 'handover') return true;
  return type === 'editTask' && body.action !== undefined && ACTION_RULES[body.action.type].logsRefusal === true;
}

/** What a refused command leaves behind: a hold for its bad news, and word of a gate that held or a void signature. */
export function recordRefusal(update: UnitUpdate, command: Command, { body, message }: Refusal): void {
  holdRefusedNews(update, command);
  const stage = stageIn(command);
  if (!stage || !body.blockers || !movesTheOven(command)) return;
  if (body.code === 'record_changed') {
    update.log('signature_void', { stage });
    return update.notify('signature_void', { stage, roles: ['admin'] });
  }
  update.log('gate_refused', { stage, detail: message });
  if (body.blockers.some(({ code }) => code === 'on_hold')) update.notify('gate_refused', { stage, roles: ['admin'] });
}
