import {
  CLAIM_STEPS,
  FUELS,
  stageIn,
  termOrKey,
  type Answer,
  type Command,
  type CommandType,
  type Values
} from '@ovens/domain';
import { valuesWritten, type Edit } from '@ovens/sync';
import { dotted } from '@/components/common';
import { useEngine } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

type Part = string | false | null | undefined;
const BLANK = '—';

/** Says what an edit is, with what the person wrote, so that it can be read even if it is never applied. */
export function useEditWords() {
  const { t, term, answer, day, decimal, language } = useWords();
  const { view } = useEngine();

  const fuel = (value: string) => FUELS.filter((known) => known === value).map((known) => term('fuel', known))[0];
  const nameOf = (userId: string) => view.list('colleague').find(({ id }) => id === userId)?.name;
  /** The fields whose stored text is not what a person would call them. */
  const spoken: Record<string, ((value: string) => string | undefined) | undefined> = {
    fuel,
    technicianId: nameOf,
    unitId: (unitId) => view.unit(unitId)?.serial,
    assigneeId: nameOf,
    date: day,
    visitOn: day,
    returnBy: day,
    warrantyEndsOn: day,
    ...Object.fromEntries(CLAIM_STEPS.map((step) => [step, day])),
    recovered: decimal,
    amount: decimal,
    tempC: decimal,
    minutes: decimal
  };
  const fieldName = (field: string) => termOrKey('field', field === 'unitId' ? 'serial' : field, language);
  const fieldValue = (field: string, value: string | null) => {
    const say = spoken[field];
    return value === null ? BLANK : say ? (say(value) ?? t('edits.unknown')) : value;
  };
  const fields = (values: Values) =>
    Object.entries(values).map(([field, value]) => `${fieldName(field)}: ${fieldValue(field, value)}`);
  const written = (command: Command) => fields(valuesWritten(command));

  function answerLine({ itemId, value, comment }: Answer, { questions }: Edit): string {
    const question = questions.find(({ id }) => id === itemId);
    const label = question?.label ?? t('edits.removedCheck');
    if (value === undefined) return `${label}: ${comment ? `“${comment}”` : t('edits.commentRemoved')}`;
    return `${label}: ${question ? answer({ ...question, value: value || null }) : (value ?? BLANK)}`;
  }

  const reportLines = ({ itemId, value, comment }: Answer, edit: Edit) => [
    value && answerLine({ itemId, value }, edit),
    comment && answerLine({ itemId, comment }, edit)
  ];

  const parts: { [T in CommandType]: (command: Command<T>, edit: Edit) => Part[] } = {
    answer: ({ body }, edit) => body.answers.map((given) => answerLine(given, edit)),
    editTask: (command) => {
      const { action } = command.body;
      return [...written(command), action && t(`actions.${action.type}`), action?.reason];
    },
    attach: ({ body }) => [term('purpose', body.purpose ?? 'photo')],
    detach: () => [t('edits.detach')],
    assign: ({ body }) => [t('edits.assign'), body.assigneeId ? nameOf(body.assigneeId) : t('task.unassigned')],
    createUnit: ({ body }) => [t('edits.createUnit'), body.serial, body.model, body.customer, body.site],
    editUnit: (command) => [t('edits.editUnit'), ...written(command)],
    setFuel: ({ body }) => fields({ fuel: body.fuel }),
    deleteUnit: () => [t('edits.deleteUnit')],
    sendBack: ({ body }) => [t('edits.sendBack'), body.note],
    hold: ({ body }) => [t('edits.hold'), body.reason],
    releaseHold: ({ body }, { about }) => [t('edits.releaseHold'), about, body.note],
    addOpenItem: ({ body }) => [t('edits.addOpenItem'), body.text],
    closeOpenItem: ({ body }, { about }) => [t('edits.closeOpenItem'), about, body.note],
    correctOpenItem: (command) => [t('edits.correctOpenItem'), ...written(command)],
    planVisit: (command) => [t('edits.planVisit'), ...written(command)],
    planReturn: (command) => [t('edits.planReturn'), ...written(command)],
    mailCopy: ({ body }) => [t('edits.mailCopy'), body.customerEmail],
    correctWarranty: (command) => [...written(command), command.body.reason],
    inspect: ({ body }, edit) => [
      t('edits.inspect'),
      // A draft that was overtaken may have no condition yet.
      body.condition && term('condition', body.condition),
      ...(edit.questions.length ? (body.answers ?? []) : []).flatMap((given) => reportLines(given, edit)),
      ...(body.findings ?? []).map(({ kind, place }) => [term('finding', kind), place].filter(Boolean).join(': ')),
      body.notes,
      body.receiverName
    ],
    markLeftBehind: ({ body }) => [t('edits.markLeftBehind'), body.receiverName],
    correctFreight: ({ body }) => [t('edits.correctFreight'), body.carrier, body.trackingNo, body.note],
    decideDamage: ({ body }) => [t('edits.decideDamage'), term('decision', body.decision), body.note],
    recordClaim: (command) => [t('edits.recordClaim'), ...written(command)],
    handover: ({ body }) => [t('edits.handover'), body.customerName, body.customerRole],
    createMaintenance: ({ body }) => [t('edits.createMaintenance'), day(body.date), body.work, body.parts],
    editMaintenance: (command, { about }) => [t('edits.editMaintenance'), about, ...written(command)],
    deleteMaintenance: (_command, { about }) => [t('edits.deleteMaintenance'), about],
    createRecipe: ({ body }) => [
      t('edits.createRecipe'),
      body.title,
      ...fields({ tempC: String(body.tempC), minutes: String(body.minutes) }),
      ...(body.steps ?? [])
    ],
    editRecipe: (command) => [t('edits.editRecipe'), ...written(command)],
    deleteRecipe: () => [t('edits.deleteRecipe')]
  };
  const partsOf = <T extends CommandType>(command: Command<T>, edit: Edit) => parts[command.type](command, edit);

  const stageOf = ({ command }: Edit) => {
    const stage = stageIn(command);
    return stage && term('stage', stage);
  };
  return {
    what: (edit: Edit) => dotted(...partsOf(edit.command, edit)),
    where: (edit: Edit) => dotted(edit.title, stageOf(edit)),
    stageOf,
    fieldName,
    fieldValue
  };
}
