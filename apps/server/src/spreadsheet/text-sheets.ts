import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { LIMITS, refuse, type SheetEncoding } from '@ovens/domain';
import { CsvError, parse, type Info } from 'csv-parse';
import iconv from 'iconv-lite';
import type { Cell, Line, Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_BYTES = 8 * 1024;
/** More than an ordinary file of the most rows has. Judging all of a huge one would keep other requests waiting. */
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
  // The detector keeps everyone waiting for a tenth of a second. Zero bytes are a sign of UTF-16 with no mark.
  if (isUtf8(file) && !file.includes(0)) return 'utf-8';
  const { chardet } = await import('jschardet');
  const options = { includeEncodings: Object.keys(DETECTED), compatNames: false, maxBytes: BYTES_JUDGED };
  const encoding = DETECTED[chardet.detect(file, options).encoding ?? ''];
  if (!encoding) throw refuse('csv_encoding');
  return encoding;
}

/** Other requests get their turn between slices. */
async function* slicesOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
    await setImmediate();
  }
}

/** Two cells that each hold a lone quote are read as one quoted cell, from the separator after one to that before the other. */
function cellOf(raw: string, delimiter: string): Cell {
  const edges = [delimiter, '\r', '\n'];
  const swallows = raw.includes(delimiter) && edges.includes(raw.charAt(0)) && edges.includes(raw.slice(-1));
  return swallows ? { text: raw, damage: 'quote' } : { text: raw.trim() };
}

const tooWide = () => refuse('csv_too_wide', { max: LIMITS.importColumns });

/** A cell of several lines is still one row, and an empty row keeps its number. */
async function* linesOf(bytes: Buffer, delimiter: string): AsyncGenerator<Line> {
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
  const records = Readable.from(slicesOf(bytes)).pipe(parser) as AsyncIterable<{ record: string[]; info: Info }>;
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
  // Excel neither shows nor numbers a first line that names the separator.
  const bytes = Buffer.from(iconv.decode(file, encoding).replace(/^sep=.\r?\n/i, ''));
  return { encoding, sheets: DELIMITERS.map((delimiter): Sheet => ({ lines: () => linesOf(bytes, delimiter) })) };
}
