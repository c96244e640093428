import { PAPERS, settingsSchema, type FactorySettings } from '@ovens/domain';
import { Heading, Muted } from '@/components/common';
import { ChoiceField, Field, FormSheet, VERBATIM } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { settingsService } from '@/service/resources';
import { toast } from '@/store/toast';
import { useMergedSave } from './useMergedSave';

const CLAIM_PERIODS = ['claimBusinessDays', 'claimFilingMonths', 'claimAcknowledgeDays', 'claimAnswerDays'] as const;
const WARRANTY_PERIODS = ['warrantyMonths', 'warrantyMonthsFromDispatch'] as const;

export function FactorySheet({ settings, onClose }: { settings: FactorySettings; onClose(): void }) {
  const { t, fieldName } = useWords();
  const { save, sheet } = useMergedSave(settingsService.update, (field) => ({
    label: fieldName(field)
  }));
  return (
    <FormSheet
      title={t('admin.factory')}
      action={t('common.save')}
      schema={settingsSchema}
      initial={{
        ...settings,
        ...Object.fromEntries(
          [...CLAIM_PERIODS, ...WARRANTY_PERIODS].map((period) => [period, String(settings[period] ?? '')])
        )
      }}
      draftKey="factory-settings"
      onSubmit={(_all, form) => save(form).then(() => toast(t('admin.factorySaved')))}
      onClose={onClose}
      after={sheet}
    >
      <Field name="companyName" hint={t('admin.companyHint')} />
      <Field name="companyAddress" multiline hint={t('claim.addressHint')} />
      <Field name="timeZone" {...VERBATIM} hint={t('admin.zoneHint')} />
      <ChoiceField name="paper" options={PAPERS.map((value) => ({ value, label: t(`admin.paper.${value}`) }))} />
      <Heading>{t('warranty.title')}</Heading>
      <Muted>{t('warranty.hint')}</Muted>
      {WARRANTY_PERIODS.map((period) => (
        <Field key={period} name={period} inputMode="numeric" />
      ))}
      <Field name="servicePhone" inputMode="tel" />
      <Heading>{t('claim.periods')}</Heading>
      <Muted>{t('claim.periodsHint')}</Muted>
      {CLAIM_PERIODS.map((period) => (
        <Field key={period} name={period} inputMode="numeric" />
      ))}
    </FormSheet>
  );
}
