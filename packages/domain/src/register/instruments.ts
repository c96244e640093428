// Keeping the register. It needs a connection, as editing a template does.
import type { InferType } from 'yup';
import { daysBetween } from '../calendar';
import { attachmentUrl } from '../ids';
import {
  asOnLabel,
  because,
  day,
  flag,
  form,
  id,
  keptText,
  REQUIRED,
  requiredText,
  valuesSeen,
  whole
} from '../input/fields';
import { LIMITS } from '../limits';
import { mergeFields } from '../merge';
import type { Day, Instrument, InstrumentEntry } from '../model';
import { assertVersion, conflict, invalidField, lastEditorOf, refuse } from '../refusal';
import { inNumberOrder } from '../text';
import { revisedBy, type Context } from '../workflow/context';
import { LIST_SEPARATOR, sameTag, tagKey } from './tags';

/** A calibration that runs out within this many days needs attention. */
export const DUE_SOON_DAYS = 30;

const tag = keptText(LIMITS.code)
  .transform(asOnLabel)
  .test({
    message: because('tag_format'),
    test: (typed) => !typed || (tagKey(typed) !== '' && !LIST_SEPARATOR.test(typed))
  });

export const createInstrumentSchema = form({
  id: id(),
  tag: tag.required(REQUIRED),
  name: requiredText(),
  dueOn: day().required(REQUIRED)
});

export const editInstrumentSchema = form({
  version: whole(0),
  was: valuesSeen(),
  tag,
  name: keptText(),
  dueOn: day(),
  retired: flag()
});

export type NewInstrument = InferType<typeof createInstrumentSchema>;
export type InstrumentEdit = InferType<typeof editInstrumentSchema>;

/** Who changes the register, when, and what it holds. */
export type Keeper = Pick<Context, 'actor' | 'now' | 'instruments'>;

function assertTagFree({ instruments }: Keeper, tag: string, ownId: string): void {
  const holder = instruments.find((other) => other.id !== ownId && sameTag(other.tag, tag));
  if (holder) throw invalidField('tag', 'tag_taken', { tag: holder.tag, name: holder.name });
}

export function createInstrument(given: NewInstrument, newId: string, keeper: Keeper): Instrument {
  const { id = newId, tag, name, dueOn } = given;
  if (keeper.instruments.some((other) => other.id === id)) throw refuse('id_taken');
  assertTagFree(keeper, tag, id);
  return { id, tag, name, dueOn, retired: false, certificate: null, earlier: [], ...revisedBy(keeper, 1) };
}

function revised(instrument: Instrument, changes: Partial<InstrumentEntry>, keeper: Keeper): Instrument {
  const { id, version, earlier, ...entry } = instrument;
  return { ...instrument, ...changes, earlier: [...earlier, entry], ...revisedBy(keeper, version + 1) };
}

export function editInstrument(instrument: Instrument, edit: InstrumentEdit, keeper: Keeper): Instrument {
  const { version, was, ...changes } = edit;
  assertVersion(instrument, version);
  const { merged, clashed } = mergeFields(instrument, changes, was);
  if (clashed.length) throw conflict(lastEditorOf(instrument), { fields: clashed, current: instrument });
  if (merged.tag) assertTagFree(keeper, merged.tag, instrument.id);
  const standing = new Map(Object.entries(instrument));
  const changesNothing = Object.entries(merged).every(([field, value]) => standing.get(field) === value);
  return changesNothing ? instrument : revised(instrument, merged, keeper);
}

/** The certificate that it replaces stays with the earlier entry. */
export const withCertificate = (instrument: Instrument, photoId: string, keeper: Keeper): Instrument =>
  revised(instrument, { certificate: { id: photoId, url: attachmentUrl(photoId), addedAt: keeper.now } }, keeper);

export const byTag = (a: { tag: string }, b: { tag: string }) => inNumberOrder(a.tag, b.tag);

export const isDueSoon = ({ retired, dueOn }: InstrumentEntry, today: Day) =>
  !retired && daysBetween(today, dueOn) <= DUE_SOON_DAYS;

/** Those in service that are overdue or soon will be, the earliest first. */
export const instrumentsDue = (instruments: readonly Instrument[], today: Day): Instrument[] =>
  instruments.filter((instrument) => isDueSoon(instrument, today)).sort((a, b) => a.dueOn.localeCompare(b.dueOn));
