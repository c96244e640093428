import {
  awaitedLoads,
  countedStatus,
  hasTrackingNo,
  isAwaited,
  isStaff,
  sameName,
  STAGE_RULES,
  stagesOf,
  taskIdOf,
  type Load,
  type Stage,
  type Unit
} from '@ovens/domain';
import { NoReply, type SyncEngine } from '@ovens/sync';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSheet } from '@/components/common';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useEngine } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { shell } from '@/platform/shell';
import { unitService } from '@/service/resources';
import { toast } from '@/store/toast';
import { ScanSheet } from './ScanSheet';

/** The unit with exactly this serial, from the phone or else from the server. Failing that, why it was not found. */
export async function findUnit(engine: SyncEngine, serial: string): Promise<Unit | 'unknown_serial' | 'not_on_phone'> {
  const isIt = (unit: Unit) => sameName(unit.serial, serial);
  const carried = engine.view.list('unit').find(isIt);
  if (carried) return carried;
  try {
    return (await unitService.withSerial(serial)).items.find(isIt) ?? 'unknown_serial';
  } catch (error) {
    if (error instanceof NoReply) return 'not_on_phone';
    throw error;
  }
}

/**
 * The awaited load with this tracking number or, for a dealer, with this oven on it. Staff who scan a label are at work
 * on that one oven, and where a truck serves several dealers the number does not say which load is meant.
 */
function loadNamedBy({ view, status }: SyncEngine, text: string): Load | undefined {
  const units = view.list('unit');
  const loads = awaitedLoads(units);
  const unit = units.find(({ serial }) => sameName(serial, text));
  if (unit)
    return isStaff(status.profile) || !isAwaited(unit) ? undefined : loads.find((load) => load.units.includes(unit));
  const [load, other] = loads.filter((candidate) => hasTrackingNo(candidate, text));
  return other ? undefined : load;
}

/** Opens the load that a scan names, or a serial's task in this stage, or else the user's open task on it, or else the unit. */
export function useScanToOpen(stage?: Stage) {
  const engine = useEngine();
  const { t, term, reason } = useWords();
  const toastOnFailure = useToastOnFailure();
  const sheet = useSheet();

  const open = useCallback(
    (serial: string) =>
      toastOnFailure(async () => {
        const load = loadNamedBy(engine, serial);
        if (load) return router.push(`/load/${load.id}`);
        const unit = await findUnit(engine, serial);
        if (typeof unit === 'string') return toast(reason({ code: unit, params: { serial } }));
        const { profile } = engine.status;
        const there = stagesOf(profile).filter(
          (own) => countedStatus(unit, own) || (STAGE_RULES[own].workedAhead && unit.stages[own]?.reach === 'ahead')
        );
        const best =
          there.find((own) => own === stage) ??
          there.find((own) => unit.stages[own]?.status !== 'approved') ??
          (isStaff(profile) ? undefined : there[0]);
        router.push(best ? `/task/${taskIdOf(unit.id, best)}` : `/unit/${unit.id}`);
      }),
    [toastOnFailure, engine, stage, reason]
  );
  useFocusEffect(useCallback(() => shell.onKeyboardScan((serial) => void open(serial)), [open]));

  return {
    open,
    scan: () => sheet.show(true),
    sheet: sheet.shown && (
      <ScanSheet title={t('scan.title')} label={term('field', 'serial')} onScan={open} onClose={sheet.close} />
    )
  };
}
