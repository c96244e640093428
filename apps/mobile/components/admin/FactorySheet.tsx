import { settingsSchema, type FactorySettings, type Term } from '@ovens/domain';
import { Field, FormSheet, VERBATIM } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { settingsService } from '@/service/resources';
import { toast } from '@/store/toast';
import { useMergedSave } from './useMergedSave';

export function FactorySheet({ settings, onClose }: { settings: FactorySettings; onClose(): void }) {
  const { t, term } = useWords();
  const { save, sheet } = useMergedSave(settingsService.update, (field) => ({
    label: term('field', field as Term<'field'>)
  }));
  return (
    <FormSheet
      title={t('admin.factory')}
      action={t('common.save')}
      schema={settingsSchema}
      initial={{ ...settings, claimBusinessDays: String(settings.claimBusinessDays) }}
      draftKey="factory-settings"
      onSubmit={(_all, form) => save(form).then(() => toast(t('admin.factorySaved')))}
      onClose={onClose}
      after={sheet}
    >
      <Field name="companyName" hint={t('admin.companyHint')} />
      <Field name="claimBusinessDays" inputMode="numeric" />
      <Field name="timeZone" {...VERBATIM} hint={t('admin.zoneHint')} />
    </FormSheet>
  );
}
