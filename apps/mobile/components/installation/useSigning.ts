import { check, customerIdOf, fields, Refusal, STAGE_RULES, type Obstacle, type Values } from '@ovens/domain';
import { useState, type RefObject } from 'react';
import { blockersIn, type Blocker } from '@/components/checklist';
import { attachIntents, discardPhotos, isSigned, type Pad } from '@/components/photos';
import { gateOf } from '@/components/task/steps';
import { useDraft } from '@/hooks/useDraft';
import { useEngine, useLink } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import { copiesOf, type KeptPhoto } from '@/service/photos';
import { blankMark, showOvens, type Mark, type Oven, type ShownOven, type Signing } from './signing';

const emailSchema = fields.form({ customerEmail: fields.optionalEmail() });

export const signingStepOf = ({ task }: Oven) => (STAGE_RULES[task.stage].signedAfterComplete ? 'handover' : 'signOff');

function firstSigning([oven]: readonly Oven[]): Signing {
  const alsoSigns = oven && STAGE_RULES[oven.task.stage].alsoSigns;
  const customerId = oven && customerIdOf(oven.file.unit);
  const handover = alsoSigns && oven.file.tasks[alsoSigns]?.handover;
  const earlier = handover && customerIdOf(handover.statement) === customerId ? handover : undefined;
  const copy = earlier && oven?.file.unit.customerCopy;
  return {
    customerId,
    customerName: earlier?.customerName ?? '',
    customerRole: earlier?.customerRole ?? '',
    customerEmail: copy && copy.status !== 'failed' ? copy.email : '',
    how: 'screen',
    mark: null
  };
}

/** One signature for these ovens. One that its gate stops is left out, and stops no other. */
export function useSigning(ovens: readonly Oven[], draftKey: string, pad: RefObject<Pad | null>) {
  const { language } = useWords();
  const engine = useEngine();
  const { folder } = useLink();
  const save = useSave();
  const draft = useDraft(draftKey, () => firstSigning(ovens));
  // Each oven closes as its signature is saved, and the screen must not change under the customer meanwhile.
  const [sending, setSending] = useState<ShownOven[] | null>(null);
  const signing = draft.value;
  const set = (changes: Partial<Signing>) => draft.update((now) => ({ ...now, ...changes }));

  const stopped = ovens.flatMap((oven) => {
    const [blocker] = sending ? [] : gateOf(signingStepOf(oven), oven.file, oven.task, engine);
    return blocker ? [{ oven, blocker }] : [];
  });
  const clear = ovens.filter((oven) => !stopped.some((other) => other.oven === oven));
  const at = engine.atSigning();
  const shown = sending ?? showOvens(clear.length ? clear : ovens, signing.mark, language, at);
  const mark = shown.some(({ whyVoid }) => whyVoid.length) ? null : signing.mark;
  const sign = (changes: Partial<Mark>) => {
    const next = { ...(mark ?? blankMark(shown)), ...changes };
    return set({ mark: next.strokes.length || next.paper ? next : null });
  };

  const { customerName, customerRole, how } = signing;
  const onPaper = how === 'paper';
  const customerEmail = (at.settings.sendsMail && signing.customerEmail?.trim()) || undefined;
  const missing: Obstacle[] = [];
  if (!customerName.trim()) missing.push({ code: 'required', params: { field: 'customerName' } });
  for (const { code, params } of check(emailSchema, { customerEmail }).issues)
    missing.push({ code, params, itemId: 'customerName' });
  if (onPaper ? !mark?.paper : !isSigned(mark?.strokes ?? [])) missing.push({ code: 'no_ink', itemId: 'customerName' });

  /** A picture belongs to one oven's record, so each oven gets a copy. */
  async function images(count: number): Promise<KeptPhoto[]> {
    if (!onPaper) return (await pad.current?.captureCopies(count)) ?? [];
    return mark?.paper ? copiesOf(folder, mark.paper, count) : [];
  }

  /**
   * Queues one command an oven. If any cannot be queued, it is named and the draft is kept, and the others go all the same.
   * @param reviewed the values that the technician has seen, by task.
   */
  async function submit(reviewed: Map<string, Values>) {
    const going = shown.filter(({ task }) => reviewed.has(task.id));
    const signatures = await images(going.length);
    const group = going.length > 1 && { groupId: newId(), groupSize: going.length };
    const blockers: Blocker[] = [];
    const file = async ({ task, signed }: ShownOven, image: KeptPhoto | undefined) => {
      if (!image) throw new Refusal(422, { code: 'no_ink' });
      const about = { taskId: task.id, attempt: task.attempt, signatureId: image.id };
      const body = { ...about, customerName, customerRole, customerEmail, onPaper, ...group, ...signed };
      return save([
        ...attachIntents(task, [{ ...image, purpose: 'signature' }]),
        { type: 'handover', id: newId(), unitId: task.unitId, body, shown: reviewed.get(task.id) }
      ]);
    };
    setSending(shown);
    try {
      const filings = going.map((oven, index) =>
        file(oven, signatures[index]).catch((refusal: unknown) => {
          if (!(refusal instanceof Refusal)) throw refusal;
          const about = ovens.length > 1 ? oven.task.serial : undefined;
          blockers.push(...blockersIn(refusal).map((blocker) => ({ ...blocker, about })));
        })
      );
      await Promise.all(filings);
      if (!blockers.length)
        await draft.discard().then(() => discardPhotos({ photos: mark?.paper ? [mark.paper] : [] }));
      return blockers;
    } finally {
      setSending(null);
    }
  }

  return {
    draft,
    signing,
    set,
    shown,
    stopped,
    mark,
    sign,
    missing,
    submit,
    isSending: sending !== null,
    asksEmail: at.settings.sendsMail === true
  };
}

export type SigningForm = ReturnType<typeof useSigning>;
