import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '@ovens/domain';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { CHECK_COLUMNS } from './checklist-columns';
import { readItems } from './checklist-rows';
import { UNIT_COLUMNS } from './columns';
import { checkRow, planImport } from './import-plan';
import { readTable } from './read-table';
import { askThread } from './thread';

jest.mock('./thread', () => ({ askThread: jest.fn(jest.requireActual('./thread').askThread) }));

const HEADER = 'serial,model,customer,site';
const ROW = '000418,Deck 2,"Café Núñez, Ltd",Dock St';
const read = async (text, options?) => (await readTable(Buffer.from(text), UNIT_COLUMNS, options)).rows;
/** LibreOffice Calc saved these. */
const saved = (name) => readFileSync(join(__dirname, '../../test/fixtures/sheets', name));
const errorsIn = async (file) =>
  (await planImport((await read(file)).map(checkRow), new Map(), () => false)).report.errors.map(
    ({ row, code }) => `${row} ${code}`
  );

it.each([
  ['a byte-order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`, 2],
  ['old Mac line ends', `${HEADER}\r${ROW}`, 2],
  ['semicolons', 'serial;model;customer;site\n000418;Deck 2;Café Núñez, Ltd;Dock St', 2],
  ['tabs', 'serial\tnote\tmodel\tcustomer\tsite\n000418\t\tDeck 2\tCafé Núñez, Ltd\tDock St', 2],
  [
    'a line that names the separator',
    'sep=;\r\n"serial";"model";"customer";"site"\n000418;Deck 2;Café Núñez, Ltd;Dock St',
    2
  ],
  ['title rows', `Ovens, March\n"Printed\nweekly",,,\n\n${HEADER}\n${ROW}`, 5],
  ['empty rows', `${HEADER}\n\n,,,\n  \n${ROW}\n,,,\n\n`, 5],
  ['thousands of empty columns', `${HEADER}${','.repeat(16_000)}\n${ROW}${','.repeat(16_000)}`, 2],
  ['a repeated header', `${HEADER}\n${HEADER}\n${ROW}`, 3],
  [
    'spaces around cells',
    ' SERIAL NUMBER , Model, Customer_Name, Site \n 000418 , Deck 2, "Café Núñez, Ltd" , Dock St',
    2
  ],
  [
    'Spanish labels in another order',
    'Direccion,Cliente,Modelo,Número de serie\nDock St,"Café Núñez, Ltd",Deck 2,000418',
    2
  ]
])('reads a file with %s, and numbers the row as a spreadsheet does', async (_kind, text, row) => {
  const values = { serial: '000418', model: 'Deck 2', customer: 'Café Núñez, Ltd', site: 'Dock St' };
  expect(await read(text)).toEqual([{ row, values, numbers: {}, problems: [] }]);
});

it('keeps an inch mark, and counts a cell of two lines as one row', async () => {
  expect(await read(`${HEADER}\nA,Deck 24",C,"Dock St\r\nLeeds"\nB,M,C,S`)).toMatchObject([
    { row: 2, values: { model: 'Deck 24"', site: 'Dock St\r\nLeeds' } },
    { row: 3 }
  ]);
});

it.each([
  ['the bytes of an old .xls', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'Save it as .xlsx or as CSV'],
  ['half a workbook', saved('units.xlsx').subarray(0, 3000), 'The workbook could not be read'],
  ['a list on each of two sheets', saved('two-lists.xlsx'), 'Several sheets hold a list: March, April'],
  ['other headings, and a quoted comma', 'Company,Name\n"Café Núñez, Ltd",Deck', 'these columns: Serial number, Model'],
  ['a million columns', `${HEADER}${',x'.repeat(1e6)}\n${'A,B,C,D\n'.repeat(300)}`, 'at most 200 columns'],
  ['a million empty columns', `${HEADER}${','.repeat(1e6)}\n${'A,B,C,D\n'.repeat(300)}`, 'at most 200 columns'],
  ['nothing', '', 'No header row has these columns: Serial number, Model, Customer name, Site'],
  ['a missing column', 'serial;model;customer\nA;B;C', /these columns: Site$/],
  ['a column twice', `${HEADER},Serial no\n${ROW},1`, 'Two columns are headed “Serial number”'],
  ['only a header', HEADER, 'nothing under it'],
  ['an open quote', `${HEADER}\nA,B,"C,D\nE,F,G,H`, 'Quote Not Closed'],
  ['too many rows', `${HEADER}\n${'A,B,C,D\n'.repeat(LIMITS.importRows + 1)}`, 'at most 2000']
])('names the cause for a file with %s', (_kind, text, cause) => expect(read(text)).rejects.toThrow(cause));

it.each(['units.xlsx', 'units-windows-1252.csv', 'units-utf-16.txt'])('reads %s unchanged', async (name) => {
  expect(
    (await read(saved(name))).map(({ row, values, problems }) => [row, ...Object.values(values), ...problems])
  ).toEqual([
    [4, '000418', 'Deck 24"', 'Café Núñez, Ltd', '12 Dock St\nLeeds', 'Propane', 'D-1'],
    [5, 'OV-7102', 'Deck 2', 'Müller’s Bäckerei', 'Straße 1', 'Natural gas', '4711']
  ]);
});

it.each(['utf-8', 'utf-16', 'gb18030'])(
  'keeps whole the letters of a long %s file that fall between two slices',
  async (encoding) => {
    const customer = '京😀'.repeat(30);
    const rows = await read(iconv.encode(`${HEADER}\n${`AB,M,${customer},S\n`.repeat(900)}`, encoding), { encoding });
    expect(rows.map(({ values }) => values.customer)).toEqual(Array(900).fill(customer));
  }
);

it('leaves UTF-8 out of the slow search for an encoding, but not UTF-16 with no mark', async () => {
  const detecting = jest.mocked(askThread).mockClear();
  const text = `${HEADER}\n${'A,Deck,Bakery,Dock St\n'.repeat(5)}`;
  await read(text + ROW);
  expect(detecting).not.toHaveBeenCalled();
  expect(await read(Buffer.from(text, 'utf16le'))).toHaveLength(5);
  expect(detecting).toHaveBeenCalledTimes(1);
});

it.each([
  ['windows-1252', 'Café Núñez', undefined],
  ['shift_jis', '東京ベーカリー', undefined],
  ['windows-1250', 'Piekarnia Łódź', 'windows-1250'],
  ['macintosh', 'Café Núñez', 'macintosh']
])('reads %s, and says that it did', async (encoding, customer, named) => {
  const file = iconv.encode(`${HEADER}\nA,B,${customer},D`, encoding);
  expect(await readTable(file, UNIT_COLUMNS, { encoding: named })).toMatchObject({
    rows: [{ values: { customer } }],
    notes: { encoding }
  });
});

it('takes every digit of a workbook’s limits, whatever their format shows, and asks about the same in text', async () => {
  const itemsIn = async (file) => readItems(await readTable(file, CHECK_COLUMNS), 'production', []);
  expect((await itemsIn(saved('checklist.xlsx'))).items).toMatchObject([
    { label: 'Presión', min: 3.125, max: 3.875, required: true },
    { label: 'Monóxido', min: 0, max: 1250, required: false }
  ]);
  expect((await itemsIn(Buffer.from('Label,Kind,Minimum\nDraught,Number,1.250'))).errors).toMatchObject([
    { row: 2, code: 'csv_ambiguous_number' }
  ]);
});

it('gives an error on each row that a spreadsheet has damaged', async () => {
  expect(await errorsIn(saved('damaged.xlsx'))).toEqual(['2 csv_formula_error', '3 csv_date', '4 csv_scientific']);
  expect(await errorsIn(`${HEADER}\nA,#N/A,C,S\nB,M,#¡REF!,S\nC,#2 Deck,C,S`)).toEqual([
    '2 csv_formula_error',
    '3 csv_formula_error'
  ]);
  expect(await errorsIn(`${HEADER}\nA,M,Caf\ufffd,S`)).toEqual(['2 csv_lost_letter']);
  for (const rows of ['B,",C,S\nC,",C,S', 'B,M,C,"\nC,M,C,"', 'B,"""",C,S']) {
    expect(await errorsIn(`${HEADER}\nA,M,C,S\n${rows}`)).toEqual(['3 csv_lone_quote']);
  }
});

it('asks about each column that it does not know, and reads it as the person says', async () => {
  const file = Buffer.from('Serial,Model,Company,Site,Burns,,Empty\nA,M,Café,S,Propane,Rush,');
  const refusal = await readTable(file, UNIT_COLUMNS).catch((error) => error);
  expect(refusal.body).toMatchObject({
    code: 'csv_header',
    sheet: {
      unclear: [
        { heading: 'Company', sample: 'Café' },
        { heading: 'Burns', sample: 'Propane' },
        { heading: '(F)', sample: 'Rush' }
      ],
      freeFields: ['fuel', 'customer', 'contactName', 'contactPhone', 'dealerId']
    }
  });
  const columns = { Company: 'customer', Burns: 'fuel', '(F)': null };
  expect(await readTable(file, UNIT_COLUMNS, { columns })).toMatchObject({
    rows: [{ values: { customer: 'Café', fuel: 'Propane' } }],
    notes: { ignoredColumns: ['(F)'] }
  });
});

it('refuses a small workbook that unpacks to a huge one, or has a cell far to the right', async () => {
  const parts = unzipSync(saved('units.xlsx'));
  const name = 'xl/worksheets/sheet1.xml';
  const withRow = (xml) =>
    zipSync(
      { ...parts, [name]: Buffer.from(Buffer.from(parts[name]).toString().replace('</sheetData>', `${xml}$&`)) },
      { level: 1 }
    );
  await expect(read(withRow(' '.repeat(LIMITS.workbookBytes)))).rejects.toThrow('at most 20 MB unpacked');
  await expect(read(withRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'))).rejects.toThrow('200 columns');
});

it('keeps a character whose two halves of UTF-16 are decoded in different turns', async () => {
  const site = '🍕'.repeat(900);
  const rows = Array.from({ length: 20 }, (_, n) => `SN-${n},Deck 2,Cafe,${site}`);
  for (const padding of ['', ' ']) {
    const file = iconv.encode([HEADER + padding, ...rows].join('\n'), 'utf-16be', { addBOM: true });
    expect((await read(file, { encoding: 'utf-16' })).map(({ values }) => values.site)).toEqual(rows.map(() => site));
  }
});
