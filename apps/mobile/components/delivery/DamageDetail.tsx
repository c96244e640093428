import { FINDING_KINDS, SEVERITIES, SHOTS } from '@ovens/domain';
import { Text } from 'react-native-paper';
import { Button, Callout, Card, Muted, Section, Stack } from '@/components/common';
import { Choices, Input, Toggle } from '@/components/form';
import { Place } from '@/components/navigation';
import { AddPhotos, PhotoStrip } from '@/components/photos';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import { photoFiles } from '@/platform/photo-files';
import type { Report, ReportFinding, ReportPhoto } from './report';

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

/** The report's photos of one kind, and the buttons that add more. */
export function ReportPhotos({
  report,
  update,
  filing
}: ReportProps & { filing: Pick<ReportPhoto, 'purpose' | 'findingId'> }) {
  const photos = report.photos.filter(
    ({ itemId, purpose, findingId }) => !itemId && purpose === filing.purpose && findingId === filing.findingId
  );
  return (
    <>
      <PhotoStrip photos={photos} removal={removalFrom(update)} />
      <AddPhotos onPhoto={(photo) => update((now) => ({ ...now, photos: [...now.photos, { ...photo, ...filing }] }))} />
    </>
  );
}

function FindingCard({ finding, number, ...props }: ReportProps & { finding: ReportFinding; number: number }) {
  const { t, term } = useWords();
  const { id } = finding;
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
        label={term('field', 'place')}
        placeholder={t('inspection.placeExample')}
        value={finding.place}
        onChangeText={(place) => change({ place })}
      />
      <Choices
        label={term('field', 'severity')}
        options={SEVERITIES.map((value) => ({ value, label: term('severity', value) }))}
        value={finding.severity}
        onChange={(severity) => change({ severity })}
      />
      <ReportPhotos {...props} filing={{ findingId: id }} />
      <Button mode="text" tone="bad" label={t('inspection.removeFinding')} onPress={remove} />
    </Card>
  );
}

/** What a freight claim will need, asked for while it can still be had. */
export function DamageDetail({
  atDelivery,
  deadline,
  ...props
}: ReportProps & { atDelivery: boolean; deadline: string }) {
  const { t, term, day } = useWords();
  const { report, update } = props;
  const addFinding = () =>
    update((now) => ({
      ...now,
      findings: [...now.findings, { id: newId(), kind: 'damaged', place: '', severity: 'minor' }]
    }));
  return (
    <>
      <Callout
        tone="warn"
        icon="truck-alert-outline"
        title={t(atDelivery ? 'inspection.driverTitle' : 'inspection.hiddenTitle')}
        body={`${t(atDelivery ? 'inspection.driverBody' : 'inspection.hiddenBody')}\n${t('damage.tellBy')}: ${day(deadline)}`}
      />
      <Place id="attachmentIds">
        <Section title={t('inspection.shots')}>
          <Card>
            <Muted>{t('inspection.shotsHint')}</Muted>
            {SHOTS.map((purpose) => (
              <Stack key={purpose} gap="s" role="group" aria-label={term('purpose', purpose)}>
                <Text variant="titleMedium">{term('purpose', purpose)}</Text>
                <ReportPhotos {...props} filing={{ purpose }} />
              </Stack>
            ))}
          </Card>
        </Section>
      </Place>
      <Section title={t('inspection.findings')}>
        {report.findings.map((finding, index) => (
          <FindingCard key={finding.id} {...props} finding={finding} number={index + 1} />
        ))}
        <Button icon="plus" label={t('inspection.addFinding')} onPress={addFinding} />
      </Section>
      {(atDelivery || report.refused) && (
        <Card>
          <Toggle
            label={t('inspection.refuse')}
            hint={t('inspection.refuseHint')}
            value={report.refused}
            onChange={(refused) => void update((now) => ({ ...now, refused }))}
          />
        </Card>
      )}
    </>
  );
}
