import { ok, startServer } from '../../test/support';
import { readPdf } from '../../test/support/pdf';
import { wrapWords } from './render/wrapping';

const NAMES = {
  Vietnamese: 'Nguyễn Thị Hường',
  Yoruba: 'Ọ̀ṣun Adébáyọ̀',
  Greek: 'Φούρνος Αθηνάς',
  Cyrillic: 'Пекарня Їжак',
  Arabic: 'سارة حداد',
  'Arabic with a ligature': 'مخبز السلام',
  Persian: 'نانوایی گلچین پارس',
  Hebrew: 'מאפיית שלום',
  Devanagari: 'श्री कृष्ण मिष्ठान',
  Bengali: 'মিষ্টি কোণ',
  Gujarati: 'શ્રી મીઠાઈ',
  Gurmukhi: 'ਸਿੰਘ ਬੇਕਰੀ',
  Kannada: 'ಶ್ರೀ ಬೇಕರಿ',
  Malayalam: 'കൊച്ചി ബേക്കറി',
  Odia: 'ମିଠା ଦୋକାନ',
  Sinhala: 'කොළඹ බේකරිය',
  Tamil: 'கோவை அடுமனை',
  Telugu: 'శ్రీ బేకరీ',
  Thai: 'ร้านน้ำผึ้ง',
  Lao: 'ຮ້ານເຂົ້າຈີ່',
  Khmer: 'ហាងនំប៉័ង',
  Burmese: 'မုန့်ဆိုင်',
  Armenian: 'Հացատուն',
  Georgian: 'საცხობი',
  Chinese: '北京烤坊 臺灣麵包',
  Japanese: 'さくらベーカリー働',
  Korean: '김민준 똠방각하',
  Emoji: '🍕🔥'
};

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const fontsIn = (pdf) => [...new Set(pdf.toString('latin1').match(/(?<=\/FontName \/\w+\+)[A-Za-z]+/g))].sort();

describe('a certificate', () => {
  let read;
  beforeAll(async () => {
    const oven = await server.oven({ site: Object.values(NAMES).join('\n') }, 'complete');
    await ok(oven.sign('installation', { customerName: 'خباز (Deck 2) أول', customerRole: 'Chef טבח ראשי 2' }));
    const pdf = await ok(server.admin.get(`/units/${oven.id}/certificate.pdf`));
    read = await readPdf(pdf);
  });

  it.each(Object.entries(NAMES))('can be searched for a name in %s', (_script, name) =>
    expect(read.text).toContain(name)
  );

  it('has a glyph for every letter', () => expect(read.text).not.toContain('\ufffd'));

  it('puts the first word of a right-to-left name on the right, and the first of any other on the left', () => {
    const leftOf = (word) => read.pieces.find(({ str }) => str.includes(word)).x;
    const inOrder = (...words) => expect(words.toSorted((a, b) => leftOf(a) - leftOf(b))).toEqual(words);
    inOrder('أول', 'خباز');
    inOrder('Chef', 'ראשי');
  });
});

it('opens only the fonts that a document needs', async () => {
  const labelOf = async (model) => ok(server.admin.get(`/units/labels.pdf?ids=${(await server.oven({ model })).id}`));
  expect(fontsIn(await labelOf('Horno'))).toEqual(['NotoSans']);
  expect(fontsIn(await labelOf('화덕 فرن'))).toEqual(['NanumGothicBold', 'NotoSans', 'NotoSansArabic']);
});

it('keeps a time in its order after a name in Arabic', async () => {
  const oven = await server.oven();
  await ok((await server.as('production')).patch('/me', { name: NAMES.Arabic }));
  await oven.photo('production');
  const { text } = await readPdf(await ok(server.admin.get(`/units/${oven.id}/test-record.pdf`)));
  expect(text).toMatch(/حداد ?, \d{4}-\d\d-\d\d \d\d:\d\d/);
});

describe('one word of 10,000 letters', () => {
  const lettersOf = (alphabet) =>
    Array.from({ length: 10_000 }, (_, index) => alphabet[(index * index + (index >> 3)) % alphabet.length]).join('');
  const MIXED = lettersOf('abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZé');

  function lettersMeasured(paragraph) {
    let measured = 0;
    const lines = wrapWords(paragraph.split(/(?<= )/), 100, (text) => {
      measured += text.length;
      return text.replace(/\p{M}/gu, '').length;
    });
    expect(lines.map((span) => paragraph.slice(...span)).join('')).toBe(paragraph);
    expect(Math.max(...lines.map(([start, end]) => end - start))).toBeLessThanOrEqual(300);
    return measured;
  }

  it.each([
    ['mixed', MIXED],
    ['Arabic', lettersOf('سارةحدمخبز')],
    ['accents on one letter', `a${'\u0301'.repeat(9999)}`]
  ])('is measured no more than prose: %s', (_kind, word) => {
    const prose = 'The burner is slow to light when it is cold today '.repeat(200);
    expect(lettersMeasured(word)).toBeLessThanOrEqual(lettersMeasured(prose));
  });

  it('prints whole, ten times over', async () => {
    const oven = await server.oven();
    for (let count = 0; count < 10; count++) await oven.hold(`${count}${MIXED.slice(1)}`);
    const { pieces } = await readPdf(await ok(server.admin.get(`/units/${oven.id}/test-record.pdf`)));
    const printed = pieces.flatMap(({ str, y }) => (y > 60 && y < 780 && str !== 'On hold' ? str : [])).join('');
    expect(printed.split(MIXED.slice(1))).toHaveLength(11);
  });
});
