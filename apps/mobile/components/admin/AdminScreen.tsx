import { router } from 'expo-router';
import { Linking } from 'react-native';
import { Columns, Entry, Section, useSheet } from '@/components/common';
import { Screen } from '@/components/navigation';
import { useLink, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { FactorySheet } from './FactorySheet';

export function AdminScreen() {
  const { t } = useWords();
  const { credentials } = useLink();
  const settings = useRecords((view) => view.list('settings')[0]);
  const factory = useSheet();
  const go = (to: `/${string}`) => () => router.push(to);
  return (
    <Screen root title={t('tabs.admin')}>
      <Columns>
        <Section title={t('admin.oversee')}>
          <Entry
            icon="chart-box-outline"
            title={t('tabs.quality')}
            detail={t('admin.quality')}
            onPress={go('/quality')}
          />
          <Entry icon="text-search" title={t('recall.title')} detail={t('recall.detail')} onPress={go('/recall')} />
          <Entry
            icon="truck-outline"
            title={t('tabs.deliveries')}
            detail={t('admin.deliveries')}
            onPress={go('/deliveries')}
          />
          <Entry icon="toolbox-outline" title={t('tabs.jobs')} detail={t('admin.jobs')} onPress={go('/jobs')} />
        </Section>
        <Section title={t('admin.setUp')}>
          <Entry
            icon="account-multiple-outline"
            title={t('users.title')}
            detail={t('admin.users')}
            onPress={go('/users')}
          />
          <Entry
            icon="format-list-checks"
            title={t('templates.title')}
            detail={t('admin.templates')}
            onPress={go('/templates')}
          />
          <Entry
            icon="ruler-square-compass"
            title={t('instruments.title')}
            detail={t('instruments.detail')}
            onPress={go('/instruments')}
          />
          <Entry
            icon="factory"
            title={t('admin.factory')}
            detail={t('admin.factoryDetail')}
            onPress={() => factory.show(true)}
          />
          <Entry
            icon="qrcode"
            title={t('admin.connect')}
            detail={t('admin.connectDetail')}
            onPress={() => void Linking.openURL(`${credentials.server}/connect`)}
          />
        </Section>
      </Columns>
      {factory.shown && settings && <FactorySheet settings={settings} onClose={factory.close} />}
    </Screen>
  );
}
