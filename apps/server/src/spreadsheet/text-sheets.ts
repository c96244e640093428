import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { LIMITS, refuse, type SheetEncoding } from '@ovens/domain';
import { CsvError, parse, type Info } from 'csv-parse';
import iconv from 'iconv-lite';
import type { EncodingJob } from './encoding.worker';
import type { Cell, Line, Sheet } from './sheet';
import { askThread } from './thread';
import { encodingWorkerFile } from './worker-file';

const DELIMITERS = [',', ';', '\t', '|'];
/** How much is parsed, and how much is decoded, before other requests get their turn. */
const [PARSED_BYTES, DECODED_BYTES] = [1024, 32 * 1024];
/** More than an ordinary file of the most rows has. */
const BYTES_JUDGED = 1024 * 1024;
const MOST_BYTES_IN_A_ROW = 256 * 1024;

/**
 * The encodings that the detector may choose from, by its name for each. A few accented names cannot tell the other
 * one-byte code pages from the Western one, so those are used only when the person names them.
 */
const DETECTED: Record<string, SheetEncoding> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16',
  'utf-16-be': 'utf-16',
  cp1252: 'windows-1252',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
  gb18030: 'gb18030'
};

async function detectEncoding(file: Buffer): Promise<SheetEncoding> {
  // Zero bytes are a sign of UTF-16 with no mark.
  if (isUtf8(file) && !file.includes(0)) return 'utf-8';
  const job: EncodingJob = { sample: file.subarray(0, BYTES_JUDGED), candidates: Object.keys(DETECTED) };
  const encoding = DETECTED[await askThread<string>(encodingWorkerFile(), job)];
  if (!encoding) throw refuse('csv_encoding');
  return encoding;
}

async function* slicesOf(bytes: Buffer, size: number): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += size) {
    yield bytes.subarray(start, start + size);
    await setImmediate();
  }
}

/** The file in UTF-8, decoded only as far as it is read. */
async function* decoded(file: Buffer, encoding: SheetEncoding): AsyncGenerator<Buffer> {
  const decoder = iconv.getDecoder(encoding);
  let isFirst = true;
  let halfCharacter = '';
  for await (const slice of slicesOf(file, DECODED_BYTES)) {
    const all: string = halfCharacter + decoder.write(slice);
    // A slice of UTF-16 can end between the two halves of an emoji or a rare Chinese character.
    const text = all.replace(/[\ud800-\udbff]$/, '');
    halfCharacter = all.slice(text.length);
    // Excel neither shows nor numbers a first line that names the separator.
    yield* slicesOf(Buffer.from(isFirst ? text.replace(/^sep=.\r?\n/i, '') : text), PARSED_BYTES);
    isFirst = false;
  }
  yield Buffer.from(halfCharacter + (decoder.end() ?? ''));
}

/** Two cells that each hold a lone quote are read as one quoted cell, from the separator after one to that before the other. */
function cellOf(raw: string, delimiter: string): Cell {
  const edges = [delimiter, '\r', '\n'];
  const swallows = raw.includes(delimiter) && edges.includes(raw.charAt(0)) && edges.includes(raw.slice(-1));
  return swallows ? { text: raw, damage: 'quote' } : { text: raw.trim() };
}

const tooWide = () => refuse('csv_too_wide', { max: LIMITS.importColumns });

/** A cell of several lines is still one row, and an empty row keeps its number. */
async function* linesOf(bytes: AsyncIterable<Buffer>, delimiter: string): AsyncGenerator<Line> {
  const parser = parse({
    delimiter,
    info: true,
    trim: delimiter !== '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    // All that is beyond the last column becomes one cell, so the limit on a row's size also stops endless empty cells.
    ignore_last_delimiters: LIMITS.importColumns + 1,
    max_record_size: MOST_BYTES_IN_A_ROW
  });
  const records = Readable.from(bytes).pipe(parser) as AsyncIterable<{ record: string[]; info: Info }>;
  try {
    for await (const { record, info } of records) {
      const [beyond = ''] = record.splice(LIMITS.importColumns);
      if (beyond.replaceAll(delimiter, '').trim()) throw tooWide();
      const cells = record.map((raw) => cellOf(raw, delimiter));
      if (cells.some(({ text }) => text)) yield { row: info.records + info.empty_lines, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_MAX_RECORD_SIZE') throw tooWide();
    throw refuse('csv_unreadable', { detail: error.message.slice(0, LIMITS.line) });
  }
}

/** A text file as one sheet for each separator that it may have. Its header will tell which is right. */
export async function textSheets(file: Buffer, named?: SheetEncoding) {
  const encoding = named ?? (await detectEncoding(file));
  const sheetOf = (delimiter: string): Sheet => ({ lines: () => linesOf(decoded(file, encoding), delimiter) });
  return { encoding, sheets: DELIMITERS.map(sheetOf) };
}
