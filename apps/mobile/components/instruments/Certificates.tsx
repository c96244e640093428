import type { Certificate, Instrument, InstrumentEntry } from '@ovens/domain';
import { Muted, Section } from '@/components/common';
import { AddPhotos, PhotoStrip } from '@/components/photos';
import { useWords } from '@/hooks/useWords';
import { instrumentService } from '@/service/register';

/** The last entry under each due date that the instrument has had, newest first. */
function earlierCalibrations({ earlier, dueOn }: Instrument): InstrumentEntry[] {
  const lastOfEach = new Map(earlier.map((entry) => [entry.dueOn, entry]));
  return [...lastOfEach.values()].filter((entry) => entry.dueOn !== dueOn).reverse();
}

function earlierCertificates({ earlier, certificate }: Instrument): Certificate[] {
  const photos = new Map(
    earlier.flatMap((entry) => (entry.certificate ? [[entry.certificate.id, entry.certificate]] : []))
  );
  return [...photos.values()].filter(({ id }) => id !== certificate?.id).reverse();
}

export function Certificates({ instrument, canAdd }: { instrument: Instrument; canAdd: boolean }) {
  const { t, time, day } = useWords();
  const { id, certificate } = instrument;
  const earlier = earlierCalibrations(instrument);
  return (
    <>
      <Section title={t('instruments.certificate')}>
        <PhotoStrip photos={certificate ? [certificate] : []} />
        <Muted>
          {certificate
            ? t('instruments.certificateAdded', { time: time(certificate.addedAt) })
            : t('instruments.noCertificate')}
        </Muted>
        {canAdd && <AddPhotos single onPhoto={(photo) => instrumentService.addCertificate(id, photo)} />}
      </Section>
      {earlier.length > 0 && (
        <Section title={t('instruments.earlier')}>
          <Muted>{earlier.map(({ dueOn }) => t('instruments.due', { day: day(dueOn) })).join('\n')}</Muted>
          <PhotoStrip photos={earlierCertificates(instrument)} />
        </Section>
      )}
    </>
  );
}
