import { businessDaysAfter, dayOf, FINDING_KINDS, SEVERITIES, SHOTS, type Day, type Unit } from '@ovens/domain';
import type { KeptPhoto, Report, ReportFinding, ReportPhoto } from '@ovens/sync';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { Button, Card, dotted, Row, Stack } from '@/components/common';
import { Choices, Input, Toggle } from '@/components/form';
import { Place } from '@/components/navigation';
import { AddPhotos, PhotoStrip } from '@/components/photos';
import { useEngine, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import { photoFiles } from '@/platform/photo-files';
import { DamageAdvice } from './DamageAdvice';

export interface ReportProps {
  report: Report;
  update(change: (report: Report) => Report): Promise<unknown>;
}

export const removalFrom =
  (update: ReportProps['update']) =>
  ({ id }: { id: string }) =>
  async () => {
    let removed: ReportPhoto | undefined;
    await update((report) => {
      removed = report.photos.find((photo) => photo.id === id);
      return { ...report, photos: report.photos.filter((photo) => photo !== removed) };
    });
    if (removed) await photoFiles.remove(removed.path);
  };

type PhotoFiling = Pick<ReportPhoto, 'purpose' | 'findingId'>;

const adding = (update: ReportProps['update'], filing: PhotoFiling) => (photo: KeptPhoto) =>
  update((now) => ({ ...now, photos: [...now.photos, { ...photo, ...filing }] }));

/** The photos that are of no check and no finding. */
const generalPhotos = ({ photos }: Report) => photos.filter(({ itemId, findingId }) => !itemId && !findingId);

/** The photos of a report with no damage, and the buttons that add more. */
export function ReportPhotos({ report, update }: ReportProps) {
  return (
    <>
      <PhotoStrip photos={generalPhotos(report)} removal={removalFrom(update)} />
      <AddPhotos onPhoto={adding(update, {})} />
    </>
  );
}

/** One camera for the whole claim. After each photo it moves on to the first shot that is still missing. */
function ClaimPhotos({ report, update }: ReportProps) {
  const { t, term } = useWords();
  const [chosen, choose] = useState<(typeof SHOTS)[number] | 'other'>();
  const photos = generalPhotos(report);
  const taken = (shot: string) => photos.filter(({ purpose = 'other' }) => purpose === shot).length;
  const next = chosen ?? SHOTS.find((shot) => !taken(shot)) ?? 'other';
  const options = [...SHOTS, 'other' as const].map((value) => ({
    value,
    label: dotted(
      value === 'other' ? t('inspection.otherShot') : term('purpose', value),
      taken(value) > 0 && `${taken(value)}`
    )
  }));
  const add = adding(update, next === 'other' ? {} : { purpose: next });
  return (
    <Card role="group" aria-label={t('inspection.shots')}>
      <AddPhotos onPhoto={(photo) => add(photo).then(() => choose(undefined))} />
      <PhotoStrip photos={photos} removal={removalFrom(update)} />
      <Choices
        label={t('inspection.nextShot')}
        hint={t('inspection.shotsHint')}
        options={options}
        value={next}
        onChange={(shot) => choose(shot)}
      />
    </Card>
  );
}

function FindingCard({ finding, number, ...props }: ReportProps & { finding: ReportFinding; number: number }) {
  const { t, term } = useWords();
  const { id } = finding;
  const [addingPhotos, setAddingPhotos] = useState(false);
  const photos = props.report.photos.filter(({ findingId }) => findingId === id);
  const change = (changes: Partial<ReportFinding>) =>
    void props.update((now) => ({
      ...now,
      findings: now.findings.map((other) => (other.id === id ? { ...other, ...changes } : other))
    }));
  const remove = () =>
    props.update((now) => ({
      ...now,
      findings: now.findings.filter((other) => other.id !== id),
      photos: now.photos.map((photo) => (photo.findingId === id ? { ...photo, findingId: undefined } : photo))
    }));
  const title = t('inspection.finding', { number });
  return (
    <Card role="group" aria-label={title}>
      <Text variant="titleMedium">{title}</Text>
      <Choices
        label={term('field', 'kind')}
        options={FINDING_KINDS.map((value) => ({ value, label: term('finding', value) }))}
        value={finding.kind}
        onChange={(kind) => change({ kind })}
      />
      <Input
        label={finding.kind === 'short' ? t('inspection.whatIsMissing') : term('field', 'place')}
        placeholder={finding.kind === 'short' ? undefined : t('inspection.placeExample')}
        value={finding.place}
        onChangeText={(place) => change({ place })}
      />
      <Choices
        label={term('field', 'severity')}
        options={SEVERITIES.map((value) => ({ value, label: term('severity', value) }))}
        value={finding.severity}
        onChange={(severity) => change({ severity })}
      />
      <PhotoStrip photos={photos} removal={removalFrom(props.update)} />
      {addingPhotos && <AddPhotos onPhoto={adding(props.update, { findingId: id })} />}
      <Row wrap>
        {!addingPhotos && (
          <Button
            grow
            mode="text"
            icon="camera-plus-outline"
            label={t('inspection.addPhoto')}
            onPress={() => setAddingPhotos(true)}
          />
        )}
        <Button grow mode="text" tone="bad" label={t('inspection.removeFinding')} onPress={remove} />
      </Row>
    </Card>
  );
}

/** The day by which the carrier must be told, from the earliest day that the oven is known to have been there. */
function useDeadline({ delivery }: Unit, { deliveredOn }: Report): Day | undefined {
  const engine = useEngine();
  const settings = useRecords((view) => view.list('settings')[0]);
  if (!settings) return undefined;
  const known = dayOf(delivery?.deliveredAt ?? engine.reckonedNow(), settings.timeZone);
  return businessDaysAfter(deliveredOn && deliveredOn < known ? deliveredOn : known, settings.claimBusinessDays);
}

interface DamageDetailProps extends ReportProps {
  unit: Unit;
  /** Keeps the places of several ovens on one screen apart. */
  placePrefix?: string;
}

/** What a freight claim will need, in the order in which it stops being possible to get. */
export function DamageDetail({ unit, placePrefix = '', ...props }: DamageDetailProps) {
  const { t } = useWords();
  const { report, update } = props;
  const deadline = useDeadline(unit, report);
  const addFinding = () =>
    update((now) => ({
      ...now,
      findings: [...now.findings, { id: newId(), kind: 'damaged', place: '', severity: 'minor' }]
    }));
  return (
    <>
      <DamageAdvice serial={unit.serial} report={report} deadline={deadline} />
      <Place id={`${placePrefix}attachmentIds`}>
        <ClaimPhotos {...props} />
      </Place>
      {(!report.short || report.notes !== '') && (
        <Place id={`${placePrefix}notes`}>
          <Card>
            <Input
              multiline
              label={t('inspection.whatIsWrong')}
              value={report.notes}
              onChangeText={(notes) => void update((now) => ({ ...now, notes }))}
            />
          </Card>
        </Place>
      )}
      <Place id={`${placePrefix}findings`}>
        <Stack gap="s" role="group" aria-label={t('inspection.findings')}>
          {report.findings.map((finding, index) => (
            <FindingCard key={finding.id} {...props} finding={finding} number={index + 1} />
          ))}
          <Button icon="plus" label={t('inspection.addFinding')} onPress={addFinding} />
          {(report.kind === 'arrival' || report.refused) && (
            <Card>
              <Toggle
                label={t('inspection.refuse')}
                hint={t('inspection.refuseHint')}
                value={report.refused}
                onChange={(refused) => void update((now) => ({ ...now, refused }))}
              />
            </Card>
          )}
        </Stack>
      </Place>
    </>
  );
}
