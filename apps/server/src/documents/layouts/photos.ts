import type { Attachment, ChecklistItem } from '@ovens/domain';
import type { Block, Cell } from '../content';
import { muted, own, type Printing } from './printing';

export interface Gallery {
  /** The checklist whose labels caption the photos. */
  items?: readonly ChecklistItem[];
  /** Two abreast, where the photos are the evidence. */
  large?: boolean;
  /** One to a row, where the photos are of paperwork that must be read. */
  paperwork?: boolean;
  /** Further lines of caption. */
  remarks?(photo: Attachment): Cell;
}

const inTimeOrder = (photos: readonly Attachment[]) => photos.toSorted((a, b) => a.doneAt.localeCompare(b.doneAt));

export function gallery(
  photos: readonly Attachment[],
  printing: Printing,
  { items = [], large, paperwork, remarks }: Gallery
): Block | null {
  if (!photos.length) return null;
  return {
    kind: 'photos',
    perRow: paperwork ? 1 : large ? 2 : 3,
    photos: inTimeOrder(photos).map((photo) => ({
      attachmentId: photo.id,
      caption: [
        items.find(({ id }) => id === photo.itemId)?.label ?? printing.term('purpose', photo.purpose),
        ...(remarks?.(photo) ?? []),
        muted(`${own(photo.by.name)}, ${printing.when({ doneAt: photo.doneAt, at: photo.uploadedAt })}`)
      ]
    }))
  };
}
