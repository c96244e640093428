import { say, type Reason, type RowErrors } from '@ovens/domain';

const MOST_ERRORS = 500;

export function addErrors(report: RowErrors, row: number, reasons: readonly Reason[]): void {
  report.errorCount += reasons.length;
  for (const reason of reasons) {
    if (report.errors.length < MOST_ERRORS) report.errors.push({ ...reason, row, message: say(reason) });
  }
}
