import {
  check,
  createUnitSchema,
  identityKey,
  matches,
  sameName,
  sameTag,
  searchKey,
  shipmentSchema,
  sortKey
} from '.';

it('takes a model pasted with a no-break space for the same model', () => {
  expect(sameName('Deck\u00a02', ' deck 2')).toBe(true);
  expect(sameName('Deck2', 'Deck 2')).toBe(false);
});

it.each([
  ['a zero-width space', 'OV-\u200b7101'],
  ['direction marks', '\u202aOV-7101\u202c\u200f'],
  ['control characters', '\u0002OV-71\u000001\u001d'],
  ['a soft hyphen and a byte-order mark', '\ufeffOV-71\u00ad01'],
  ['a word processor’s dash', 'OV–7101'],
  ['full-width characters', 'ＯＶ－７１０１'],
  ['a Cyrillic O', '\u041eV-7101'],
  ['a Greek O', '\u03bfv-7101']
])('takes a serial with %s for the same one, and finds it', (_kind, pasted) => {
  expect([sameName(pasted, 'OV-7101'), sameTag(pasted, 'OV-7101')]).toEqual([true, true]);
  expect([matches(pasted, 'v-71'), matches('OV-7101', pasted)]).toEqual([true, true]);
});

it.each([
  ['OV-7101', '0V-7101'],
  ['10 μA', '10 mA'],
  ['m²', 'm2'],
  ['\u200b', '']
])('tells %j from %j', (one, other) => expect(sameName(one, other)).toBe(false));

it('gives plain text the same keys by the quick way as by the full one', () => {
  const plain = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
  const texts = plain.flatMap((first) => plain.map((second) => `a${first}${second}Z`));
  // A space at the end makes no difference to a key, but takes the full way.
  for (const keyOf of [identityKey, sortKey, searchKey]) {
    expect(texts.filter((text) => keyOf(text) !== keyOf(`${text} `))).toEqual([]);
  }
});

it('finds Cyrillic and Greek names in any case', () => {
  expect([matches('Пекарня Ёлка', 'пекарня елка'), matches('ΑΡΤΟΠΟΙΕΙΟ', 'αρτο')]).toEqual([true, true]);
});

it('stores a code as it is seen, keeps the joiners in a name, and takes neither if nothing can be seen', () => {
  const unit = { serial: 'OV-\u200b1', model: '\u200eDeck', dealerId: 'D\u20601', customer: 'نان\u200cپزی', site: 'S' };
  expect(check(createUnitSchema, unit).value).toEqual({ ...unit, serial: 'OV-1', model: 'Deck', dealerId: 'D1' });
  expect(check(createUnitSchema, { ...unit, serial: '\u200b', customer: '\u3164 ' }).issues).toMatchObject([
    { field: 'serial', code: 'required' },
    { field: 'customer', code: 'required' }
  ]);
  expect(check(shipmentSchema, { trackingNo: '\u200e１Z 999–aa\u200b1' }).value.trackingNo).toBe('1Z999AA1');
});
