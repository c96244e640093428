import { Readable } from 'node:stream';
import { StreamableFile } from '@nestjs/common';

const TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8' };

/** A streamed file. Its name may hold a user's text, of which only letters, digits and hyphens are kept. */
export function download(name: string, extension: keyof typeof TYPES, content: AsyncIterable<string | Uint8Array>) {
  const file = `${name
    .normalize('NFC')
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .replace(/-$/, '')}.${extension}`;
  const ascii = file.replace(/[^\w.-]/g, '_');
  // A stream goes as it is, so that a reader who leaves before the first byte still closes it.
  const stream = content instanceof Readable ? content : Readable.from(content, { objectMode: false });
  return new StreamableFile(stream, {
    type: TYPES[extension],
    disposition: `attachment; filename="${ascii}"; filename*=UTF-8''${encodeURIComponent(file)}`
  });
}
