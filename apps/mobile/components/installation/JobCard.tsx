import { acceptsAnswers, canBeAssigned, type Stage, type Unit } from '@ovens/domain';
import { useState } from 'react';
import { Linking } from 'react-native';
import { Button, Entry, Stack, useSheet } from '@/components/common';
import { SerialCheck } from '@/components/scan';
import { useAssign } from '@/components/task/TaskMenu';
import { HoldSheet } from '@/components/unit';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useProfile, useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { shell } from '@/platform/shell';

/** The number without its spaces and brackets, or anything after it, such as an extension. */
const dialable = (phone: string) => (/\+?\d[\d\s().-]*/.exec(phone)?.[0] ?? '').replace(/[^\d+]/g, '');

/** Where to go, and whom to ring. */
export function JobCard({ unit, stage }: { unit: Unit; stage: Stage }) {
  const { t } = useWords();
  const { id } = useProfile();
  const toastOnFailure = useToastOnFailure();
  const assign = useAssign(unit.id, stage);
  const { site, contactName, contactPhone } = unit;
  const open = (url: string) => () => void toastOnFailure(() => Linking.openURL(url));
  const takeable = canBeAssigned(unit, stage) && !unit.stages[stage]?.assigneeId;
  return (
    <Stack gap="s">
      <Entry icon="map-marker-outline" title={site} detail={t('job.openMaps')} onPress={open(shell.mapsUrl(site))} />
      {(contactName || contactPhone) && (
        <Entry
          icon="phone-outline"
          title={contactName ?? t('job.contact')}
          detail={contactPhone}
          onPress={contactPhone ? open(`tel:${dialable(contactPhone)}`) : undefined}
        />
      )}
      {takeable && <Button icon="account-check-outline" label={t('job.take')} onPress={() => assign(id)} />}
    </Stack>
  );
}

/** Whether this is the right oven, and whether it came out of its crate whole. */
export function Uncrating({ unit, stage }: { unit: Unit; stage: Stage }) {
  const { t } = useWords();
  const damage = useSheet();
  const [scanned, setScanned] = useState<string | null>(null);
  const atWork = useTaskPart(unit.id, stage, acceptsAnswers);
  return (
    <>
      {atWork && (
        <Stack gap="s">
          <SerialCheck label={t('job.scanPlate')} serial={unit.serial} scanned={scanned} onScan={setScanned} />
          <Button
            icon="image-broken-variant"
            tone="bad"
            label={t('job.damageFound')}
            onPress={() => damage.show(true)}
          />
        </Stack>
      )}
      {damage.shown && <HoldSheet unitId={unit.id} stage={stage} title={t('job.damageFound')} onClose={damage.close} />}
    </>
  );
}
