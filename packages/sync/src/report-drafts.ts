import {
  damageNews,
  inspectionsOf,
  itemIdOf,
  mismatchesIn,
  parseAnswer,
  parseTaskId,
  refuse,
  reportIdOf,
  signsOfDamage,
  type Answer,
  type ChecklistItem
} from '@ovens/domain';
import type { Drafts } from './drafts';
import { laneOf, type Edit } from './edit';
import { withBody } from './guards';
import { attachIntent, type KeptPhoto } from './photos';
import type { Replica } from './replica';
import { bodyOf, itemsOf, REPORT_PREFIX, reportKeyOf, reportTypingKeyOf, type Report, type Shipped } from './report';
import { leaveRequest } from './set-aside';
import { editFor, type Intent } from './submit';

type Place = Shipped & { unitId: string };

function placeAt(key: string): Place[] {
  const [id = '', attempt, ...rest] = key.slice(REPORT_PREFIX.length).split('/');
  const unitId = parseTaskId(id)?.unitId;
  return unitId && !rest.length ? [{ id, unitId, attempt: Number(attempt) }] : [];
}

function isReadable({ itemId, value }: Answer, blank: readonly ChecklistItem[]): boolean {
  const item = blank.find(({ id }) => id === itemId);
  return item !== undefined && (value === undefined || !parseAnswer(item, value).problem);
}

/**
 * The delivery reports that a person has begun. The engine watches them, and not a screen, because an oven can be sent
 * back or go to another dealer while no screen shows its report, and no screen could open that draft afterwards.
 */
export class ReportDrafts {
  constructor(
    private readonly replica: Replica,
    private readonly drafts: Drafts
  ) {}

  private places = () => this.drafts.keys(REPORT_PREFIX).flatMap(placeAt);
  private typingKeys = (shipped: Shipped) => this.drafts.keys(`${reportTypingKeyOf(shipped)}/`);

  unitIds = () => this.places().map(({ unitId }) => unitId);
  get = (shipped: Shipped) => this.drafts.get<Report>(reportKeyOf(shipped));
  set = (shipped: Shipped, report: Report) => this.drafts.set(reportKeyOf(shipped), report);

  /** Removes a draft and its typing. Its photos stay, since a report that has just been queued needs them. */
  async remove(shipped: Shipped): Promise<void> {
    // Typing goes first, or each field would save its text into a new draft as it is taken off the screen.
    const keys = [...this.typingKeys(shipped), reportKeyOf(shipped)];
    await Promise.all(keys.map((key) => this.drafts.set(key, undefined)));
  }

  /** Whether a report is queued, set aside or on its task. The app may have closed before it could remove the draft. */
  isFiled({ id: taskId, unitId }: Place, reportId: string): boolean {
    const task = this.replica.view.task(taskId);
    const known = [
      ...(task ? inspectionsOf(task) : []),
      ...this.replica.outbox.lane(unitId).map((edit) => edit.command)
    ];
    return known.some(({ id }) => id === reportId);
  }

  /**
   * Moves each draft whose shipment has gone to "Not applied", with its photos and signature. Nobody submitted it,
   * so it is not sent, but damage in it is bad news and holds the oven. Call this in a turn.
   * @param pulled only a pull shows that a task is gone. At any other time, another tab may be reloading the cache.
   */
  async keepOvertaken(pulled: boolean): Promise<void> {
    const { cache, view } = this.replica;
    if (!cache.position.whole) return;
    await cache.openUnits(this.unitIds());
    for (const place of this.places()) {
      const [report, task] = [this.get(place), view.task(place.id)];
      if (!report || (!task && !pulled)) continue;
      // The draft may be for a shipment whose dispatch is still on its way to this cache, so only a later one ends it.
      if (!task || task.attempt > place.attempt) {
        if (!(await this.wasSubmitted(place, report))) await this.setAside(place, this.withSigner(report));
        for (const key of [...this.typingKeys(place), reportKeyOf(place)]) await this.drafts.setInTurn(key, undefined);
      } else if (!report.about && task.inspectionItems) {
        const about = { serial: task.serial, items: task.inspectionItems };
        await this.drafts.setInTurn(reportKeyOf(place), { ...report, about });
      }
    }
  }

  /** Gives an overtaken report the picture of its drawn signature, so that both go when it is tried again. */
  sign(editId: string, picture: KeptPhoto): Promise<void> {
    const { replica } = this;
    const { outbox, view } = replica;
    return replica.turn(async () => {
      const edit = outbox.get(editId);
      if (!edit?.drawn || edit.command.type !== 'inspect') return;
      const { command, drawn, title, setback } = edit;
      const { taskId: id, attempt = 1 } = command.body;
      const unitId = laneOf(edit);
      const intent = attachIntent({ id, unitId, attempt }, { ...picture, purpose: 'signature' });
      const upload = editFor(replica, { ...intent, title }, view.state(unitId));
      await leaveRequest(replica, edit);
      await outbox.put([{ ...upload, id: drawn.uploadId, needs: [], setback }]);
      const signed = withBody(command, { signatureId: picture.id });
      await outbox.put([{ ...edit, command: signed, needs: [...edit.needs, drawn.uploadId], drawn: undefined }]);
    });
  }

  private withSigner(report: Report): Report {
    const ofLoad = report.signedIn
      ? this.drafts.get<Pick<Report, 'receiverName' | 'strokes'>>(report.signedIn)
      : undefined;
    if (!ofLoad) return report;
    const strokes = report.strokes.length ? report.strokes : ofLoad.strokes;
    return { ...report, receiverName: report.receiverName || ofLoad.receiverName, strokes };
  }

  private async wasSubmitted(place: Place, { id }: Report): Promise<boolean> {
    if (this.isFiled(place, id)) return true;
    const sent = await this.replica.outbox.delivered();
    return sent.some(({ edits }) => edits.some(({ command }) => command.id === id));
  }

  /** What was still in the checklist's fields. */
  private typedAnswers(place: Place): Answer[] {
    return this.typingKeys(place).map((key) => {
      const [itemKey = '', comment] = key.slice(reportTypingKeyOf(place).length + 1).split('/');
      const itemId = itemIdOf(reportIdOf(place.id), itemKey);
      const text = this.drafts.get<{ text: string }>(key)?.text ?? '';
      return comment ? { itemId, comment: text.trim() || null } : { itemId, value: text };
    });
  }

  private async setAside(place: Place, report: Report): Promise<void> {
    const { replica } = this;
    const { outbox, view, device, profile } = replica;
    const { unitId, attempt } = place;
    const at = device.now();
    const serial = report.about?.serial ?? view.unit(unitId)?.serial ?? '';
    const blank = report.about?.items ?? [];
    const given = [...report.answers, ...this.typedAnswers(place)];
    const readable = given.filter((answer) => isReadable(answer, blank));
    const items = itemsOf({ inspectionItems: blank }, readable, { by: profile, doneAt: at, at });

    const damaged = report.condition === 'damaged' || signsOfDamage(serial, items, report).length > 0;
    const written = bodyOf(place, report, items);
    const answers = [...written.answers, ...given.filter((answer) => !readable.includes(answer))];
    const condition = damaged ? 'damaged' : (report.condition ?? undefined);
    // It is kept to be read, so it may lack what the schema requires. The server then refuses it, should it be sent.
    const body = { ...written, answers, condition } as Extract<Intent, { type: 'inspect' }>['body'];

    const setback = { status: 0, error: refuse('report_overtaken').body, foreseen: false, at };
    const keep = async (intent: Intent, more?: Partial<Edit>) => {
      const made = editFor(replica, { ...intent, title: serial, asTyped: true }, view.state(unitId));
      const edit = { ...made, id: outbox.nextId(at, device.newId()), needs: [], setback, ...more };
      await outbox.put([edit]);
      return edit;
    };
    const needs = [];
    for (const photo of report.photos) {
      const kept = outbox.lane(unitId).find(({ command }) => command.id === photo.id);
      needs.push((kept ?? (await keep(attachIntent(place, photo)))).id);
    }
    const { strokes } = report;
    const drawn = strokes.length ? { strokes, uploadId: outbox.nextId(at, device.newId()) } : undefined;
    // A report with no photo is usually an unfinished form and no news, but this one can never be finished.
    const isNews = damaged || mismatchesIn(items).length > 0;
    const seen = { ...body, condition: condition ?? 'ok', doneAt: at };
    await keep(
      { type: 'inspect', id: report.id, unitId, body },
      {
        needs,
        drawn,
        questions: blank.map(({ id, label, kind, unit }) => ({ id, label, kind, unit })),
        news: isNews ? damageNews(report.id, attempt, seen, items, serial) : undefined
      }
    );
  }
}
