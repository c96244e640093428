import { acceptsAnswers, canBeAssigned, type Stage, type Unit } from '@ovens/domain';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card, dotted, Muted, Tool, Tools, useSheet } from '@/components/common';
import { ScanSheet, ScanVerdict } from '@/components/scan';
import { useAssign } from '@/components/task/TaskMenu';
import { HoldSheet } from '@/components/unit';
import { SPACE } from '@/constants/theme';
import { useProfile, useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { shell } from '@/platform/shell';

const ICONS = {
  openMaps: 'map-marker-outline',
  call: 'phone-outline',
  scanPlate: 'qrcode-scan',
  damageFound: 'image-broken-variant',
  take: 'account-check-outline'
} as const;

/** The number without its spaces and brackets, or anything after it, such as an extension. */
const dialable = (phone: string) => (/\+?\d[\d\s().-]*/.exec(phone)?.[0] ?? '').replace(/[^\d+]/g, '');

/** Where to go and whom to ring and, on uncrating, whether it is the right oven and whether it is whole. */
export function JobCard({ unit, stage }: { unit: Unit; stage: Stage }) {
  const { t, term } = useWords();
  const { id } = useProfile();
  const assign = useAssign(unit.id, stage);
  const sheet = useSheet<'scan' | 'damage'>();
  const [scanned, setScanned] = useState<string | null>(null);
  const uncrating = useTaskPart(unit.id, stage, acceptsAnswers) && stage === 'installation';
  const takeable = canBeAssigned(unit, stage) && !unit.stages[stage]?.assigneeId;
  const { site, contactName, contactPhone } = unit;
  const contact = dotted(contactName, contactPhone);
  const words = (tool: keyof typeof ICONS) => ({
    icon: ICONS[tool],
    word: t(`job.short.${tool}`),
    label: t(`job.${tool}`)
  });
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.address}>
          <Text variant="titleMedium" selectable>
            {site}
          </Text>
          {contact !== '' && <Muted>{contact}</Muted>}
        </View>
        <Tools>
          <Tool {...words('openMaps')} onPress={() => Linking.openURL(shell.mapsUrl(site))} />
          {contactPhone && <Tool {...words('call')} onPress={() => Linking.openURL(`tel:${dialable(contactPhone)}`)} />}
          {uncrating && <Tool {...words('scanPlate')} onPress={() => sheet.show('scan')} />}
          {uncrating && <Tool {...words('damageFound')} tone="bad" onPress={() => sheet.show('damage')} />}
          {takeable && <Tool {...words('take')} onPress={() => assign(id)} />}
        </Tools>
      </Card>
      <ScanVerdict serial={unit.serial} scanned={scanned} />
      {sheet.shown === 'scan' && (
        <ScanSheet
          title={t('job.scanPlate')}
          label={term('field', 'serial')}
          onScan={setScanned}
          onClose={sheet.close}
        />
      )}
      {sheet.shown === 'damage' && (
        <HoldSheet unitId={unit.id} stage={stage} title={t('job.damageFound')} onClose={sheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.xs, gap: SPACE.xs },
  address: { paddingTop: SPACE.xs, paddingHorizontal: SPACE.m }
});
