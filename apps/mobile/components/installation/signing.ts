import { signedStatement, statementFor, type Language, type Stage, type Statement, type UnitFile } from '@ovens/domain';
import type { Strokes } from '@/components/photos';
import type { KeptPhoto } from '@/service/photos';

type Signed = ReturnType<typeof signedStatement>;

/** A signature, with the statement that was on screen when it was begun. Release 1.0.0 kept only that one's digest. */
export interface Mark extends Partial<Signed> {
  digest: string;
  statement?: Statement;
  strokes: Strokes;
  paper: KeptPhoto | null;
}

/** A handover while it is being filled in. Nothing of it leaves the phone until it is submitted. */
export interface Signing {
  customerName: string;
  customerRole: string;
  how: 'screen' | 'paper';
  mark: Mark | null;
}

export const blankMark = (file: UnitFile, stage: Stage, language: Language): Mark => ({
  ...signedStatement(file, stage, language),
  statement: statementFor(file, stage, language),
  strokes: [],
  paper: null
});

/** The part of a handover's body that says what this mark was put under. */
export const signedBy = ({ digest, statementFormat, shown, language }: Mark, reading: Language) => ({
  digest,
  statementFormat,
  shown,
  language: language ?? reading
});
