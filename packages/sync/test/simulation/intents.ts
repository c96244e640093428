import { fieldEdit } from '@ovens/domain';
import { signedStatement } from '../../../domain/test/signing';

const taskIdOf = ({ unitId, stage }) => `${unitId}~${stage}`;
const itemIdOf = (deed, key) => key && `${taskIdOf(deed)}~${key}`;

/** The place on a task where an answer, comment or field is typed. */
export function spotOf(deed) {
  const place = { taskId: taskIdOf(deed), attempt: deed.attempt };
  if (deed.kind === 'field') return { ...place, field: deed.field };
  return { ...place, itemId: itemIdOf(deed, deed.field ?? deed.itemKey), comment: deed.kind === 'comment' };
}

/** What a screen hands to the engine for a deed. */
export function intentFor(deed) {
  const { unitId, stage, tag, attempt, field, typed, doneAt } = deed;
  const taskId = taskIdOf(deed);
  const about = (type, id, body) => ({ type, id, unitId, body: { ...body, doneAt } });
  switch (deed.kind) {
    case 'answer':
      return about('answer', taskId, { answers: [{ itemId: itemIdOf(deed, field), value: typed }] });
    case 'comment':
      return about('answer', taskId, { answers: [{ itemId: itemIdOf(deed, deed.itemKey), comment: typed }] });
    case 'field':
      return about('editTask', taskId, fieldEdit(field, typed));
    case 'action':
      return about('editTask', taskId, { action: { type: deed.action, reason: tag } });
    case 'photo': {
      const purpose = deed.signature ? 'signature' : 'photo';
      const body = { taskId, attempt, itemId: itemIdOf(deed, deed.itemKey), purpose };
      return { ...about('attach', tag, body), file: { path: tag, name: 'photo.png' } };
    }
    case 'handover': {
      const signed = signedStatement(deed.file, stage, 'en');
      return about('handover', tag, { taskId, customerName: tag, signatureId: deed.signatureId, ...signed });
    }
    case 'inspection': {
      const condition = deed.damaged ? 'damaged' : 'ok';
      return about('inspect', tag, { taskId, condition, receiverName: 'R', notes: tag, attachmentIds: deed.photoIds });
    }
    case 'unassign':
      return about('assign', taskId, { assigneeId: null });
    case 'hold':
      return about('hold', tag, { reason: tag });
    case 'release':
      return about('releaseHold', deed.holdId, { note: tag });
    case 'sendBack':
      return about('sendBack', unitId, { note: tag });
    case 'unitField':
      return about('editUnit', unitId, { [field]: typed });
    default:
      throw new Error(`No screen does "${deed.kind}"`);
  }
}
