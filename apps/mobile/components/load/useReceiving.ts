import { isAwaited, Refusal, taskIdOf, type Load } from '@ovens/domain';
import { blankReport, type Intent, type KeptPhoto, type Report } from '@ovens/sync';
import { useReducer } from 'react';
import { blockersIn, type Blocker } from '@/components/checklist';
import { checkReport, intentsFor, placed, type SoundReport } from '@/components/delivery/report';
import { discardPhotos, isSigned } from '@/components/photos';
import { useDraft } from '@/hooks/useDraft';
import { useEngine, useRecords } from '@/hooks/useRecords';
import { useSave, type SaveResult } from '@/hooks/useSave';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { newId } from '@/platform/ids';
import { blankReceipt, crateOf, isNeedless, marked, type Crate, type Mark, type Receipt } from './crates';

/** One oven's part of a receipt: its report, or with none, that it was not on the truck. */
export interface Entry {
  crate: Crate;
  sound: SoundReport | null;
}

/** A receipt that the rulebook would take. */
export interface SoundReceipt {
  receipt: Receipt;
  entries: Entry[];
  /** The awaited ovens that have no mark. */
  unmarked: Crate[];
}

/** The id of an oven's card on the load's screen, and the start of the ids of the places in it. */
export const placeOfCrate = ({ unit }: Crate) => `${unit.id}/`;

const PLACES_IN_CRATE = ['attachmentIds', 'findings', 'notes'];

function atCrate(crate: Crate, blocker: Blocker): Blocker {
  const within = PLACES_IN_CRATE.find((place) => place === blocker.place && crate.mark !== 'received') ?? '';
  return { ...blocker, about: crate.unit.serial, place: placeOfCrate(crate) + within };
}

function leftBehindIntent({ task }: Crate, { groupId, receiverName }: Receipt): Intent {
  const shipment = task.shipment && { carrier: task.shipment.carrier, trackingNo: task.shipment.trackingNo };
  const body = { attempt: task.attempt, groupId, receiverName, shipment };
  return { type: 'markLeftBehind', id: task.id, unitId: task.unitId, body };
}

/** A load while it is being checked off. Every change is on the phone at once, and nothing is sent until `submit`. */
export function useReceiving(load: Load) {
  const engine = useEngine();
  const save = useSave();
  const toastOnFailure = useToastOnFailure();
  const receiptKey = `load/${load.id}`;
  const draft = useDraft(receiptKey, blankReceipt);
  // The engine has each change at once but announces it only once it is stored, which is too late for a caret.
  const [, redraw] = useReducer((changes: number) => changes + 1, 0);

  const cratesNow = (): Crate[] =>
    load.units.flatMap(({ id }) => {
      const [unit, task] = [engine.view.unit(id), engine.view.task(taskIdOf(id, 'shipping'))];
      return unit && task ? crateOf(unit, task, engine.reports.get(task), draft.latest()) : [];
    });
  useRecords(() => cratesNow().flatMap(({ unit, task, report }) => [unit, task, report]));

  const change = (work: () => Promise<unknown>) => {
    const stored = toastOnFailure(work);
    redraw();
    return stored;
  };
  const updateReport = ({ task }: Crate, next: (report: Report) => Report) =>
    change(() => engine.reports.set(task, next(engine.reports.get(task) ?? blankReport(newId(), task, 'arrival'))));
  const setMissing = ({ unit }: Crate, isMissing: boolean) =>
    draft.update((now) => {
      const others = now.missingIds.filter((id) => id !== unit.id);
      return { ...now, missingIds: isMissing ? [...others, unit.id] : others };
    });

  /** Deletes an oven's draft with its photos. */
  const clear = ({ task, report }: Crate) =>
    report && change(() => engine.reports.remove(task).then(() => discardPhotos(report)));

  const mark = (crate: Crate, chosen: Exclude<Mark, 'missing'> | null, changes?: Partial<Report>) =>
    Promise.all([
      setMissing(crate, false),
      updateReport(crate, (report) => ({ ...marked(report, chosen), ...changes, signedIn: receiptKey }))
    ]);

  function check(): SoundReceipt | Blocker[] {
    const receipt = draft.latest();
    const crates = cratesNow();
    const { groupId, receiverName, strokes } = receipt;
    const blockers: Blocker[] = [];
    const entries: Entry[] = [];
    if (crates.every((crate) => !crate.mark)) blockers.push({ code: 'nothing_checked', place: 'crates' });
    // The name is given once, so its fault is named once and not for each oven.
    const isNamed = receiverName.trim() !== '';
    if (!isNamed) blockers.push(placed({ code: 'required', field: 'receiverName', params: { field: 'receiverName' } }));
    if (strokes.length && !isSigned(strokes)) blockers.push(placed({ code: 'no_ink' }));
    if (blockers.length) return blockers;

    for (const crate of crates.filter((candidate) => candidate.mark)) {
      const { task, report } = crate;
      if (crate.mark === 'missing' || !report) {
        engine.rehearse(leftBehindIntent(crate, receipt));
        entries.push({ crate, sound: null });
        continue;
      }
      const checked = checkReport(engine, task, { ...report, kind: report.kind ?? 'arrival', receiverName }, groupId);
      if (!Array.isArray(checked)) entries.push({ crate, sound: checked });
      else if (checked.some(({ field }) => field === 'receiverName')) return checked;
      else blockers.push(...checked.map((blocker) => atCrate(crate, blocker)));
    }
    const unmarked = crates.filter((crate) => !crate.mark && isAwaited(crate.unit));
    return blockers.length ? blockers : { receipt, entries, unmarked };
  }

  async function file({ crate, sound }: Entry, receipt: Receipt, signature?: KeptPhoto): Promise<SaveResult> {
    if (!sound) return save(leftBehindIntent(crate, receipt));
    const isFiled = engine.reports.isFiled(crate.task, sound.report.id);
    const result = isFiled ? 'waiting' : await save(intentsFor(sound, signature));
    await engine.reports.remove(crate.task);
    return result;
  }

  /**
   * Queues one command an oven. One that cannot be queued keeps its draft and is named, and the others go all the same.
   * @param sign gives a copy of the signature for each oven, since a picture belongs to one oven's record.
   */
  async function submit({ receipt, entries }: SoundReceipt, sign: (copies: number) => Promise<KeptPhoto[]>) {
    const reports = entries.filter(({ sound }) => sound);
    const signatures = receipt.strokes.length && reports.length ? await sign(reports.length) : [];
    const blockers: Blocker[] = [];
    const filings = entries.map((entry) =>
      file(entry, receipt, signatures[reports.indexOf(entry)]).catch((refusal: unknown) => {
        if (!(refusal instanceof Refusal)) throw refusal;
        blockers.push(...blockersIn(refusal).map((blocker) => atCrate(entry.crate, placed(blocker))));
      })
    );
    const results = await Promise.all(filings);
    if (!blockers.length) {
      for (const crate of cratesNow().filter(isNeedless)) await clear(crate);
      await draft.discard();
    }
    return { results, blockers };
  }

  return {
    crates: cratesNow(),
    receipt: draft.value,
    resumed: draft.resumed,
    updateReport,
    mark,
    check,
    submit,
    setReceipt: (changes: Partial<Receipt>) => void draft.update((now) => ({ ...now, ...changes })),
    /** Starts an oven again, as unchecked or as not on the truck. */
    reset: (crate: Crate, isMissing: boolean) => Promise.all([clear(crate), setMissing(crate, isMissing)]),
    startOver: () => Promise.all(cratesNow().map(clear)).then(draft.startOver)
  };
}

export type Receiving = ReturnType<typeof useReceiving>;
