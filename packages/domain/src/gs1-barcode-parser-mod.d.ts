declare module 'gs1-barcode-parser-mod' {
  /** Throws a string if the text is not a run of GS1 fields. `ai` is a field's number. */
  export function parseBarcode(barcode: string): { parsedCodeItems: { ai: string; data: string | number | Date }[] };
}
