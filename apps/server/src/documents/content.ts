/** What a document says, as plain data: the layouts write it, and the rendering thread draws it. */

import type { Language, Paper } from '@ovens/domain';

export type Tone = 'plain' | 'muted' | 'good' | 'warn' | 'bad';

export interface Styled {
  text: string;
  bold?: boolean;
  tone?: Tone;
}

/** Paragraphs, each starting on a new line. Empty ones are left out. */
export type Cell = (Styled | string | null | undefined | false)[];

export interface Fact {
  label: string;
  value: Styled | string | null | undefined | false;
}

export interface Table {
  kind: 'table';
  /** The shares add up to 1. */
  columns: { title: string; share: number }[];
  sections: { title: string | null; rows: { cells: Cell[]; tone?: Tone }[] }[];
}

export interface Picture {
  attachmentId: string;
  caption: Cell;
}

export type Block =
  | { kind: 'heading'; text: string; badge?: Styled }
  | { kind: 'subheading'; text: string }
  | { kind: 'paragraph'; text: Cell }
  | { kind: 'newPage' }
  | { kind: 'facts'; facts: Fact[] }
  | { kind: 'note'; title: string; body: Cell; tone: Tone }
  | { kind: 'photos'; photos: Picture[]; perRow: number }
  | { kind: 'signature'; signature: Picture; onPaper: boolean; declaration?: string }
  | Table;

export interface Report {
  kind: 'report';
  language: Language;
  paper: Paper;
  title: string;
  serial: string;
  company: string;
  badge?: Styled;
  footer: string;
  blocks: Block[];
}

export interface Labels {
  kind: 'labels';
  language: Language;
  paper: Paper;
  title: string;
  company: string;
  labels: { serial: string; model: string; fuel: string | null }[];
}

export type Content = Report | Labels;

/** Gives a photo as a JPEG no larger than `pixels` on either side, or null if it cannot be read. */
export type ImageLoader = (attachmentId: string, pixels: number) => Promise<Uint8Array | null>;
