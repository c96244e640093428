// What a person can say about a spreadsheet that they import.
import * as yup from 'yup';
import { LIMITS } from '../limits';
import { because, choice } from './fields';

/** The encodings in which spreadsheet programs save text. */
export const SHEET_ENCODINGS = [
  'utf-8',
  'utf-16',
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'shift_jis',
  'euc-kr',
  'gb18030',
  'big5'
] as const;
export type SheetEncoding = (typeof SHEET_ENCODINGS)[number];

/** By a column's heading, the field that it holds. Null leaves it out. */
export type ColumnChoices = Record<string, string | null>;

export interface SheetOptions {
  columns?: ColumnChoices;
  encoding?: SheetEncoding;
}

function isColumnChoices(value: unknown): value is ColumnChoices {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
  const fields = Object.values(value);
  return fields.length <= LIMITS.importColumns && fields.every((field) => field === null || typeof field === 'string');
}

/** Text that is not JSON goes on as it is, and is refused for its type. */
function fromJson(sent: unknown): unknown {
  try {
    return typeof sent === 'string' ? JSON.parse(sent) : sent;
  } catch {
    return sent;
  }
}

export const sheetOptions = {
  columns: yup.mixed(isColumnChoices).transform(fromJson).typeError(because('invalid')),
  encoding: choice(SHEET_ENCODINGS)
};
