import type { Block, ImageLoader, Picture } from '../content';
import { roomFor, type Flow } from './flow';
import { MARGIN, PADDING, RULE } from './theme';

/** About 200 dots an inch. */
const PIXELS_A_POINT = 2.8;

interface Frame {
  x: number;
  width: number;
  height: number;
}

async function drawPicture(flow: Flow, { attachmentId }: Picture, { x, width, height }: Frame, load: ImageLoader) {
  const { pdf, type, y } = flow;
  const image = await load(attachmentId, Math.round(Math.max(width, height) * PIXELS_A_POINT));
  if (image) pdf.image(Buffer.from(image), x, y, { fit: [width, height], align: 'center', valign: 'center' });
  else type.draw(type.shrink({ text: flow.words.unreadable, tone: 'bad' }, 8, width - 20), x + 10, y + height / 2);
  pdf.rect(x, y, width, height).lineWidth(0.5).stroke(RULE);
}

export async function drawPhotos(
  flow: Flow,
  { photos, perRow }: Extract<Block, { kind: 'photos' }>,
  load: ImageLoader
) {
  const width = flow.width / perRow - 2 * PADDING.x;
  const height = width * 0.75;
  for (let start = 0; start < photos.length; start += perRow) {
    const shown = photos.slice(start, start + perRow);
    const captions = flow.row(
      shown.map(({ caption }) => caption),
      shown.map(() => 1 / perRow)
    );
    flow.reserve(4 + height + roomFor(captions));
    flow.y += 4;
    for (const [index, photo] of shown.entries()) {
      await drawPicture(
        flow,
        photo,
        { x: MARGIN.left + PADDING.x + (index * flow.width) / perRow, width, height },
        load
      );
    }
    flow.y += height;
    flow.place(captions);
  }
}

/** The words agreed to, the signature and its caption stay on one page. A signed paper form is shown large. */
export async function drawSignature(flow: Flow, block: Extract<Block, { kind: 'signature' }>, load: ImageLoader) {
  const frame = {
    x: MARGIN.left + PADDING.x,
    ...(block.onPaper ? { width: 360, height: 400 } : { width: 240, height: 100 })
  };
  const caption = flow.row([block.signature.caption], [1]);
  if (block.declaration) flow.placeWithNext(flow.row([[block.declaration]], [1]));
  flow.reserve(4 + frame.height + roomFor(caption));
  flow.y += 4;
  await drawPicture(flow, block.signature, frame, load);
  flow.y += frame.height;
  flow.place(caption);
}
