import {
  awaitedLoads,
  codeOn,
  codesOn,
  countedStatus,
  hasTrackingNo,
  isAwaited,
  isStaff,
  LIMITS,
  sameName,
  STAGE_RULES,
  stagesOf,
  taskIdOf,
  unitsNear,
  unitsOnLabel,
  type Load,
  type Stage,
  type Unit
} from '@ovens/domain';
import { NoReply, type SyncEngine } from '@ovens/sync';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useSheet } from '@/components/common';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useEngine } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { shell } from '@/platform/shell';
import { unitService } from '@/service/resources';
import { toast } from '@/store/toast';
import { ScanSheet } from './ScanSheet';
import { WhichOven, type OvensOffered } from './WhichOven';

type NotFound = 'unknown_serial' | 'not_on_phone';

/** The units that a label names, from the phone or else from the server. Failing that, why none was found. */
async function findUnits(engine: SyncEngine, scanned: string): Promise<Unit[] | NotFound> {
  const carried = unitsOnLabel(scanned, engine.view.list('unit'));
  if (carried.length) return carried;
  try {
    for (const code of codesOn(scanned).filter(({ length }) => length <= LIMITS.code)) {
      const found = (await unitService.withSerial(code)).items.filter(({ serial }) => sameName(serial, code));
      if (found.length) return found;
    }
    return 'unknown_serial';
  } catch (error) {
    if (error instanceof NoReply) return 'not_on_phone';
    throw error;
  }
}

export async function findUnit(engine: SyncEngine, serial: string): Promise<Unit | NotFound> {
  const found = await findUnits(engine, serial);
  if (typeof found === 'string') return found;
  return found.find((unit) => unit.serial === serial) ?? found[0] ?? 'unknown_serial';
}

/**
 * The awaited load with this tracking number or, for a dealer, with this oven on it. Staff who scan a label are at work
 * on that one oven, and where a truck serves several dealers the number does not say which load is meant.
 */
function loadNamedBy({ view, status }: SyncEngine, text: string): Load | undefined {
  const units = view.list('unit');
  const loads = awaitedLoads(units);
  const [unit, twin] = unitsOnLabel(text, units);
  if (twin) return undefined;
  if (unit)
    return isStaff(status.profile) || !isAwaited(unit) ? undefined : loads.find((load) => load.units.includes(unit));
  const [load, other] = loads.filter((candidate) => hasTrackingNo(candidate, text));
  return other ? undefined : load;
}

/** Opens the load that a scan names, or a serial's task in this stage, or else the user's open task on it, or else the unit. */
export function useOpenScanned(stage?: Stage) {
  const engine = useEngine();
  const { t, reason } = useWords();
  const toastOnFailure = useToastOnFailure();
  const [offered, setOffered] = useState<OvensOffered | null>(null);

  const openUnit = useCallback(
    (unit: Unit) => {
      const { profile } = engine.status;
      const there = stagesOf(profile).filter(
        (own) => countedStatus(unit, own) || (STAGE_RULES[own].workedAhead && unit.stages[own]?.reach === 'ahead')
      );
      const best =
        there.find((own) => own === stage) ??
        there.find((own) => unit.stages[own]?.status !== 'approved') ??
        (isStaff(profile) ? undefined : there[0]);
      router.push(best ? `/task/${taskIdOf(unit.id, best)}` : `/unit/${unit.id}`);
    },
    [engine, stage]
  );

  const open = useCallback(
    (scanned: string) =>
      toastOnFailure(async () => {
        const load = loadNamedBy(engine, scanned);
        if (load) return router.push(`/load/${load.id}`);
        const found = await findUnits(engine, scanned);
        if (typeof found !== 'string') {
          const [unit, twin] = found;
          return unit && !twin ? openUnit(unit) : setOffered({ reason: t('scan.twins'), units: found });
        }
        const notFound = reason({ code: found, params: { serial: codeOn(scanned) } });
        const units = unitsNear(scanned, engine.view.list('unit'));
        return units.length ? setOffered({ reason: notFound, units }) : toast(notFound);
      }),
    [toastOnFailure, engine, openUnit, reason, t]
  );

  return { open, offer: offered && <WhichOven {...offered} onChoose={openUnit} onClose={() => setOffered(null)} /> };
}

/** Opens what the camera, or a keyboard-style scanner, reads while this screen is in front. */
export function useScanToOpen(stage?: Stage) {
  const { t, term } = useWords();
  const { open, offer } = useOpenScanned(stage);
  const camera = useSheet();
  useFocusEffect(useCallback(() => shell.onKeyboardScan((scanned) => void open(scanned)), [open]));

  return {
    open,
    scan: () => camera.show(true),
    sheet: camera.shown ? (
      <ScanSheet title={t('scan.title')} label={term('field', 'serial')} onScan={open} onClose={camera.close} />
    ) : (
      offer
    )
  };
}
