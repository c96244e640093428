import { LIMITS, refuse } from '@ovens/domain';
import { megabytes } from '../common/refusal.filter';
import type { Sheet } from './sheet';
import { askThread } from './thread';
import type { WorkbookJob, WorkbookReply } from './workbook.worker';
import { workbookWorkerFile } from './worker-file';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export const isWorkbook = (file: Buffer) => file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);

/** The sheets of an .xlsx that are not hidden. */
export async function workbookSheets(file: Buffer): Promise<Sheet[]> {
  const { workbookBytes: mostBytes, importColumns: mostColumns, importRows } = LIMITS;
  // There is room for title rows, and for the header to be repeated on every printed page.
  const mostLines = 2 * importRows;
  const job: WorkbookJob = { file, mostBytes, mostColumns, mostLines };
  const reply = await askThread<WorkbookReply>(workbookWorkerFile(), job);
  if (reply === 'too_large') throw refuse('workbook_too_large', { max: megabytes(mostBytes) });
  if (reply === 'too_wide') throw refuse('csv_too_wide', { max: mostColumns });
  if (reply === 'unreadable') throw refuse('workbook_unreadable');
  return reply.map(({ name, lines }) => ({
    name,
    *lines() {
      yield* lines;
      if (lines.length === mostLines) throw refuse('csv_too_many_rows', { max: importRows });
    }
  }));
}
