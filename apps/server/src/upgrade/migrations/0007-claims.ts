import { settingsFromFormat1, withOrderCheck, type FactorySettings, type Template } from '@ovens/domain';
import type { Ddl } from '../ddl';
import { rewriteDocs } from '../rewrite';

export async function claims(ddl: Ddl): Promise<void> {
  await ddl.createTable('claims', {
    columns: { id: 'id', carrierKey: 'key', currency: 'word', claimed: 'id', recovered: 'id' },
    primary: ['id']
  });
  await rewriteDocs<FactorySettings>(ddl.db, 'settings', (settings) =>
    Object.hasOwn(settings, 'claimFilingMonths') ? null : settingsFromFormat1(settings)
  );
  await rewriteDocs<Template>(ddl.db, 'templates', (template) => {
    const items = withOrderCheck(template.items);
    return items.some((item, index) => item !== template.items[index]) ? { ...template, items } : null;
  });
}
