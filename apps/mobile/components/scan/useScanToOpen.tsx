import { countedStatus, isStaff, sameName, stagesOf, taskIdOf, type Stage, type Unit } from '@ovens/domain';
import type { SyncEngine } from '@ovens/sync';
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

/** The unit with exactly this serial: from the phone, or else from the server. */
export async function findUnit(engine: SyncEngine, serial: string): Promise<Unit | undefined> {
  const isIt = (unit: Unit) => sameName(unit.serial, serial);
  return engine.view.list('unit').find(isIt) ?? (await unitService.search(serial)).items.find(isIt);
}

/** Opens a serial's task in this stage, or else the user's open task on it, or else the unit. */
export function useScanToOpen(stage?: Stage) {
  const engine = useEngine();
  const { t, term } = useWords();
  const toastOnFailure = useToastOnFailure();
  const sheet = useSheet();

  const open = useCallback(
    (serial: string) =>
      toastOnFailure(async () => {
        const unit = await findUnit(engine, serial);
        if (!unit) return toast(t('scan.unknown', { serial }));
        const { profile } = engine.status;
        const there = stagesOf(profile).filter(
          (own) => countedStatus(unit, own) || (own === 'installation' && unit.stages[own]?.reach === 'ahead')
        );
        const best =
          there.find((own) => own === stage) ??
          there.find((own) => unit.stages[own]?.status !== 'approved') ??
          (isStaff(profile) ? undefined : there[0]);
        router.push(best ? `/task/${taskIdOf(unit.id, best)}` : `/unit/${unit.id}`);
      }),
    [toastOnFailure, engine, stage, t]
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
