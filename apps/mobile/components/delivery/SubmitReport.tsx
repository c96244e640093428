import { hasChecklist } from '@ovens/domain';
import { useBlockers, type Blocker } from '@/components/checklist';
import { Button, Callout, Card, ConfirmSheet, Fact, useSheet } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { willHold, type SoundReport } from './report';

const outcomeOf = (report: SoundReport) =>
  report.body.condition === 'ok' && willHold(report) ? 'mismatch' : report.body.condition;

interface SubmitReportProps {
  /** Gives the report as it stands or what is in its way. */
  check(): SoundReport | Blocker[];
  onSubmit(report: SoundReport): Promise<void>;
}

/** A report cannot be changed once it is filed, so it is checked, and then put before its author once more. */
export function SubmitReport({ check, onSubmit }: SubmitReportProps) {
  const { t, term } = useWords();
  const { guard, sheet } = useBlockers();
  const question = useSheet<SoundReport>();
  const label = t('inspection.submit');
  const begin = () => {
    const checked = check();
    return Array.isArray(checked) ? checked : question.show(checked);
  };
  const report = question.shown;
  return (
    <>
      <Button grow mode="filled" label={label} onPress={() => guard(label, begin)} />
      {report && (
        <ConfirmSheet
          title={label}
          body={t(`inspection.${outcomeOf(report)}Outcome`)}
          action={t('inspection.confirm')}
          tone="info"
          onConfirm={() => guard(label, () => onSubmit(report))}
          onClose={question.close}
        >
          <Card>
            <Fact label={term('field', 'reportKind')}>{report.body.kind && term('report', report.body.kind)}</Fact>
            <Fact label={term('field', 'condition')}>{term('condition', report.body.condition)}</Fact>
            <Fact label={term('field', 'receiverName')}>{report.body.receiverName}</Fact>
          </Card>
          {!hasChecklist(report) && <Callout tone="warn" title={t('inspection.noChecklistAhead')} />}
        </ConfirmSheet>
      )}
      {sheet}
    </>
  );
}
