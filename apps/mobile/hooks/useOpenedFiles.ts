import type { UnitFile } from '@ovens/domain';
import { useEffect } from 'react';
import { useQueue } from '@/store/queue';
import { useEngine, useRecords } from './useRecords';

/** Brings several units' tasks into view, from storage, or from the server where storage lacks them. */
export function useOpenedFiles(unitIds: readonly string[]): { files: UnitFile[]; searching: boolean } {
  const engine = useEngine();
  const online = useQueue((queue) => queue.online);
  const listed = unitIds.join();
  useEffect(() => {
    for (const unitId of listed.split(',').filter(Boolean)) {
      void engine.visit(unitId);
      void engine.openUnit(unitId).then(async () => {
        if (!engine.view.file(unitId)?.tasks.installation) await engine.fetchUnit(unitId);
      });
    }
  }, [engine, listed, online]);
  return {
    files: useRecords((view) => unitIds.flatMap((unitId) => view.file(unitId) ?? [])),
    searching: useRecords(() => !unitIds.every(engine.isOpened))
  };
}
