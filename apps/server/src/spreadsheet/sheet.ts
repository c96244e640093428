// What every kind of file is turned into, before anything looks for a table in it.

export interface Cell {
  /** As a spreadsheet shows it. */
  text: string;
  /** Only a workbook says that a cell is a number. Every digit is here, although its format may show fewer. */
  number?: number;
  /** Why the text is not what its author typed. */
  damage?: 'date' | 'quote';
}

export interface Line {
  /** The number that a spreadsheet shows beside it. */
  row: number;
  cells: Cell[];
}

export interface Sheet {
  /** A workbook's sheet has one. The ways of splitting one text file have none. */
  name?: string;
  /** The rows that hold anything, from the first each time. */
  lines(): AsyncIterable<Line> | Iterable<Line>;
}
