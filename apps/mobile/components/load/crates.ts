import { isAwaited, type Task, type Unit } from '@ovens/domain';
import { hasDetail, type Report } from '@ovens/sync';
import type { Signer } from '@/components/delivery/Receiver';
import { newId } from '@/platform/ids';

export const PROBLEMS = ['damaged', 'short', 'missing'] as const;
export type Mark = 'received' | (typeof PROBLEMS)[number];

/** What a receiver gives once for a load. The rest is in each oven's own draft report, which its full form opens too. */
export interface Receipt extends Signer {
  groupId: string;
  /** The ovens that are marked as not on the truck. */
  missingIds: string[];
}

export const blankReceipt = (): Receipt => ({ groupId: newId(), receiverName: '', strokes: [], missingIds: [] });

/** One oven of a load. */
export interface Crate {
  unit: Unit;
  task: Task;
  /** This person's draft of its first report. */
  report: Report | undefined;
  /** What this person is about to record. */
  mark: Mark | null;
}

function markOf(unit: Unit, report: Report | undefined, isMissing: boolean): Mark | null {
  if (report?.condition === 'damaged') return report.short ? 'short' : 'damaged';
  // A colleague's report makes a second tick needless, but never damage, photos or answers.
  if (!isAwaited(unit)) return report?.condition === 'ok' && hasDetail(report) ? 'received' : null;
  if (report?.condition === 'ok') return 'received';
  return isMissing ? 'missing' : null;
}

export function crateOf(unit: Unit, task: Task, draft: Report | undefined, { missingIds }: Receipt): Crate {
  // An awaited oven shows its draft of any kind, or a tick would turn damage that the card had hidden into an OK.
  const report = isAwaited(unit) || draft?.kind === 'arrival' ? draft : undefined;
  return { unit, task, report, mark: markOf(unit, report, missingIds.includes(unit.id)) };
}

/** Its oven has a colleague's report, and its draft holds nothing but a tick or a scan. */
export const isNeedless = ({ unit, report, mark }: Crate) =>
  !mark && !isAwaited(unit) && report !== undefined && !hasDetail(report);

/** The report with another mark. A shortage is a finding, so choosing it adds one, for the person to fill in. */
export function marked(report: Report, mark: Exclude<Mark, 'missing'> | null): Report {
  const short = mark === 'short';
  const findings = report.findings.filter(({ id, kind, place }) => {
    const isFilledIn = place.trim() !== '' || report.photos.some(({ findingId }) => findingId === id);
    return isFilledIn || kind !== 'short' || short;
  });
  if (short && !findings.some(({ kind }) => kind === 'short')) {
    findings.push({ id: newId(), kind: 'short', place: '', severity: 'minor' });
  }
  const condition = mark && (mark === 'received' ? 'ok' : 'damaged');
  return { ...report, kind: 'arrival', condition, short, findings };
}
