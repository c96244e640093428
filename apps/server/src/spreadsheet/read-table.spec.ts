import { LIMITS } from '@ovens/domain';
import { UNIT_COLUMNS } from './columns';
import { readTable } from './read-table';

const HEADER = 'serial,model,customer,site';
const ROW = '000418,Deck 2,"Café Núñez, Ltd",Dock St';
const read = async (text) => (await readTable(Buffer.from(text), UNIT_COLUMNS)).rows;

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
  expect(await read(text)).toEqual([{ row, values }]);
});

it('keeps an inch mark, and counts a cell of two lines as one row', async () => {
  expect(await read(`${HEADER}\nA,Deck 24",C,"Dock St\r\nLeeds"\nB,M,C,S`)).toMatchObject([
    { row: 2, values: { model: 'Deck 24"', site: 'Dock St\r\nLeeds' } },
    { row: 3 }
  ]);
});

it.each([
  ['Windows-1252', Buffer.from(`${HEADER}\n${ROW}`, 'latin1'), 'CSV UTF-8'],
  ['UTF-16', Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le'), 'CSV UTF-8'],
  ['nothing', '', 'No header row has these columns: Serial number, Model, Customer name, Site'],
  ['a missing column', 'serial;model;customer\nA;B;C', /these columns: Site$/],
  ['a column twice', `${HEADER},Serial no\n${ROW},1`, 'Two columns are headed “Serial number”'],
  ['only a header', HEADER, 'nothing under it'],
  ['an open quote', `${HEADER}\nA,B,"C,D\nE,F,G,H`, 'Quote Not Closed'],
  ['too many rows', `${HEADER}\n${'A,B,C,D\n'.repeat(LIMITS.importRows + 1)}`, 'at most 2000']
])('names the cause for a file with %s', (_kind, text, cause) => expect(read(text)).rejects.toThrow(cause));
