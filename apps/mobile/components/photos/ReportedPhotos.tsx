import type { Attachment, Inspection } from '@ovens/domain';
import { dotted } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { PhotoStrip, type Shown } from './PhotoStrip';

interface ReportedPhotosProps {
  report: Pick<Inspection, 'attachmentIds' | 'findings'> & Partial<Pick<Inspection, 'items'>>;
  /** The photos' records, as far as this phone has them. An installer's does not carry the Shipping task. */
  known: readonly Attachment[];
}

/** A delivery report's photos, each with the finding or the check that it shows. */
export function ReportedPhotos({ report: { attachmentIds, findings, items = [] }, known }: ReportedPhotosProps) {
  const { term } = useWords();
  const photos = attachmentIds.map((id): Shown => {
    const photo = known.find((candidate) => candidate.id === id);
    const finding = findings.find((candidate) => candidate.attachmentIds.includes(id));
    const shows = finding
      ? dotted(term('finding', finding.kind), finding.place, term('severity', finding.severity))
      : items.find((item) => item.id === photo?.itemId)?.label;
    // A report can follow the delivery, so its photos are not late for having come after that verdict.
    return { ...photo, id, shows, later: false };
  });
  return <PhotoStrip photos={photos} />;
}
