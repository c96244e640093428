import {
  acceptsAnswers,
  canBeAssigned,
  isClosed,
  isWorkable,
  serialScanned,
  taskIdOf,
  type Stage,
  type Unit
} from '@ovens/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card, dotted, Muted, Tool, Tools, useSheet } from '@/components/common';
import { ScanSheet, ScanVerdict } from '@/components/scan';
import { ClashAt } from '@/components/sync';
import { useAssign } from '@/components/task/TaskMenu';
import { HoldSheet } from '@/components/unit';
import { SPACE } from '@/constants/theme';
import { useJobsAtSite } from '@/hooks/useJobsAtSite';
import { useEngine, useProfile, useTaskPart } from '@/hooks/useRecords';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useWords } from '@/hooks/useWords';
import { shell } from '@/platform/shell';

const ICONS = {
  openMaps: 'map-marker-outline',
  call: 'phone-outline',
  scanPlate: 'qrcode-scan',
  damageFound: 'image-broken-variant',
  take: 'account-check-outline',
  visit: 'storefront-outline',
  installation: 'clipboard-check-outline'
} as const;

function JobTool({ name, onPress }: { name: keyof typeof ICONS; onPress(): unknown }) {
  const { t } = useWords();
  const tone = name === 'damageFound' ? 'bad' : undefined;
  return (
    <Tool icon={ICONS[name]} word={t(`job.short.${name}`)} label={t(`job.${name}`)} tone={tone} onPress={onPress} />
  );
}

/** The number without its spaces and brackets, or anything after it, such as an extension. */
const dialable = (phone: string) => (/\+?\d[\d\s().-]*/.exec(phone)?.[0] ?? '').replace(/[^\d+]/g, '');

/** Where to go and whom to ring. `children` are further tools. */
export function SiteCard({
  unit: { site, contactName, contactPhone },
  children
}: {
  unit: Unit;
  children?: ReactNode;
}) {
  const contact = dotted(contactName, contactPhone);
  return (
    <Card style={styles.card}>
      <View style={styles.address}>
        <Text variant="titleMedium" selectable>
          {site}
        </Text>
        {contact !== '' && <Muted>{contact}</Muted>}
      </View>
      <Tools>
        <JobTool name="openMaps" onPress={() => Linking.openURL(shell.mapsUrl(site))} />
        {contactPhone && <JobTool name="call" onPress={() => Linking.openURL(`tel:${dialable(contactPhone)}`)} />}
        {children}
      </Tools>
    </Card>
  );
}

/** On uncrating: whether it is the right oven, and whether it is whole. */
export function UncratingTools({ unit, stage }: { unit: Unit; stage: Stage }) {
  const { t, term } = useWords();
  const engine = useEngine();
  const toastOnFailure = useToastOnFailure();
  const sheet = useSheet<'scan' | 'damage'>();
  const uncrating = useTaskPart(unit.id, 'installation', acceptsAnswers);
  // A wrong scan can arrive after Mark complete, and must still be put right.
  const scans = useTaskPart(unit.id, 'installation', (task) => isWorkable(task, true) && !isClosed(task));
  if (stage !== 'installation') return null;
  const record = (scannedSerial: string) =>
    toastOnFailure(() =>
      engine.submit({ type: 'editTask', id: taskIdOf(unit.id, stage), unitId: unit.id, body: { scannedSerial } })
    );
  return (
    <>
      {scans && <JobTool name="scanPlate" onPress={() => sheet.show('scan')} />}
      {uncrating && <JobTool name="damageFound" onPress={() => sheet.show('damage')} />}
      {sheet.shown === 'scan' && (
        <ScanSheet
          title={t('job.scanPlate')}
          label={term('field', 'serial')}
          onScan={(scanned) => record(serialScanned(scanned, unit.serial))}
          onClose={sheet.close}
        />
      )}
      {sheet.shown === 'damage' && (
        <HoldSheet unitId={unit.id} stage={stage} title={t('job.damageFound')} onClose={sheet.close} />
      )}
    </>
  );
}

export function PlateVerdict({ unit, stage }: { unit: Unit; stage: Stage }) {
  const scanned = useTaskPart(unit.id, stage, (task) => (isClosed(task) ? null : task.scannedSerial));
  return (
    <>
      <ScanVerdict serial={unit.serial} scanned={scanned ?? null} />
      <ClashAt taskId={taskIdOf(unit.id, stage)} place="scannedSerial" />
    </>
  );
}

export function JobCard({ unit, stage }: { unit: Unit; stage: Stage }) {
  const { id } = useProfile();
  const assign = useAssign(unit.id, stage);
  const isOpen = canBeAssigned(unit, stage);
  const hasNeighbours = useJobsAtSite(unit).length > 1;
  const isUnsigned = stage === 'commissioning' && canBeAssigned(unit, 'installation');
  return (
    <>
      <SiteCard unit={unit}>
        <UncratingTools unit={unit} stage={stage} />
        {isUnsigned && (
          <JobTool name="installation" onPress={() => router.push(`/task/${taskIdOf(unit.id, 'installation')}`)} />
        )}
        {isOpen && hasNeighbours && <JobTool name="visit" onPress={() => router.push(`/visit/${unit.id}`)} />}
        {isOpen && !unit.stages[stage]?.assigneeId && <JobTool name="take" onPress={() => assign(id)} />}
      </SiteCard>
      <PlateVerdict unit={unit} stage={stage} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.xs, gap: SPACE.xs },
  address: { paddingTop: SPACE.xs, paddingHorizontal: SPACE.m }
});
