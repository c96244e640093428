import { digestOf, statedOpenItems, statementInFormat1 } from '..';
import { NOW, Oven } from '../../test/factory';
import { signedStatement } from '../../test/signing';
import { starterSettings } from '../templates/starter';

function shownToCustomer() {
  const oven = new Oven().upTo('complete');
  oven.fill('technician', 'commissioning');
  oven.must('technician', 'addOpenItem', { id: 'u1' }, { id: 'tray', text: 'Crumb tray missing' });
  const signed = signedStatement(oven.file, 'commissioning', 'en');
  return { oven, sign: () => oven.sign('commissioning', signed), signed };
}

describe('a signature', () => {
  it('stands for what was shown, after a corrected address, a comment and a closed open item', () => {
    const { oven, sign, signed } = shownToCustomer();
    oven.must('admin', 'editUnit', { id: 'u1' }, { site: 'Dock St, AB1 2CD' });
    oven.must('admin', 'closeOpenItem', { id: 'u1', itemId: 'tray' }, { note: 'Posted' });
    const answers = [{ itemId: oven.item('commissioning', 'gas joints').id, comment: 'Checked twice' }];
    oven.edit('admin', 'commissioning', { answers });
    expect(sign()).toBeNull();
    expect(oven.task('commissioning').handover).toMatchObject({
      digest: signed.digest,
      statementFormat: 2,
      statement: { site: 'Dock St', openItems: ['Crumb tray missing'] }
    });
  });

  it('is void after an open item was added unseen, and admins are told', () => {
    const { oven, sign } = shownToCustomer();
    oven.must('admin', 'addOpenItem', { id: 'u1' }, { text: 'Door sticks' });
    expect(sign().body.blockers).toMatchObject([{ code: 'record_changed' }, { params: { label: 'Door sticks' } }]);
    expect(oven.notices.at(-1)).toMatchObject({ code: 'signature_void', roles: ['admin'] });
  });

  it.each([
    ['Bakery', ['Café']],
    ['CAFE', []]
  ])('tells admins who signed if the oven has since gone to another customer: %s', (customer, told) => {
    const { oven, sign } = shownToCustomer();
    oven.must('admin', 'editUnit', { id: 'u1' }, { customer });
    expect(sign()).toBeNull();
    expect(oven.notices.filter(({ code }) => code === 'customer_differs').map(({ detail }) => detail)).toEqual(told);
  });

  it('is void after an answer changed', () => {
    const { oven, sign } = shownToCustomer();
    oven.answer('admin', 'commissioning', 'Test bake', 'true');
    expect(sign().body.code).toBe('record_changed');
  });
});

it('makes a statement of format 1 as 1.0.0 did, so that a signature waiting on a phone still matches', () => {
  const item = { id: 'i', label: 'Level', kind: 'bool', value: 'true', comment: 'Shimmed' };
  const unit = { serial: 'S', model: 'M', customer: 'C', site: 'Here', openItems: [{ text: 'Tray', closed: null }] };
  const file = { unit, tasks: { installation: { stage: 'installation', items: [item] } } };
  expect(['en', 'es'].map((language) => digestOf(statementInFormat1(file, 'installation', language)))).toEqual([
    'c857195094ad240bc61de1a343d22e85151fad2a5ec937f6a6537785946ab9f6',
    'f6d9ced56bafc9d3bde454a45dbd0ac7a9c259d9fd85b57fe3a89f262cfaa2bf'
  ]);
});

it.each([1, 2])(
  'reads an optional No as a No among the open items of format %i, and leaves the digest',
  (statementFormat) => {
    const oven = new Oven().upTo('deliver');
    oven.answer('technician', 'installation', 'Protective film', 'false');
    oven.fill('technician', 'installation');
    oven.act('technician', 'installation', 'complete');
    expect(oven.sign('installation')).toBeNull();
    oven.fill('technician', 'commissioning');
    oven.answer('technician', 'commissioning', 'Test bake', 'false');
    oven.must('technician', 'addOpenItem', { id: 'u1' }, { text: 'Crumb tray missing' });
    expect(oven.sign('commissioning', { statementFormat })).toBeNull();

    const { statement, digest } = oven.task('commissioning').handover;
    expect(statedOpenItems(statement, oven.unit.openItems).map(({ text }) => text)).toEqual([
      'Crumb tray missing',
      'Protective film is off and the work area is tidy: No',
      'Test bake came out evenly: No'
    ]);
    expect(digestOf(statement)).toBe(digest);
  }
);

it('shows the customer no comment or photo of a stop, a hold or an open item that is past', () => {
  const oven = new Oven().upTo('deliver');
  const [route, level] = ['Route in', 'level'].map((label) => oven.item('installation', label).id);
  const answers = [
    { itemId: route, value: 'false', comment: 'floor still wet' },
    { itemId: level, value: 'true', comment: 'Shimmed' }
  ];
  oven.edit('technician', 'installation', { answers });
  const photo = (itemId?) => oven.photo('technician', 'installation', { itemId });
  const [, shims] = [photo(route), photo(level), photo()];
  oven.act('technician', 'installation', 'stop', 'Wet floor');
  oven.act('technician', 'installation', 'resume');
  oven.must('technician', 'hold', { id: 'u1' }, { id: 'h1', reason: 'Dent', attachmentIds: [photo()] });
  oven.release();
  oven.must('technician', 'addOpenItem', { id: 'u1' }, { id: 'tray', text: 'Tray', attachmentIds: [photo()] });
  oven.must('admin', 'closeOpenItem', { id: 'u1', itemId: 'tray' }, { note: 'Found' });
  const finished = photo();
  oven.fill('technician', 'installation');
  oven.act('technician', 'installation', 'complete');
  const signed = signedStatement(oven.file, 'installation');
  photo();
  expect(oven.sign('installation', signed)).toBeNull();

  const { checklists, photoIds } = oven.task('installation').handover.statement;
  expect(checklists[0].items.flatMap(({ comment }) => comment ?? [])).toEqual(['Shimmed']);
  expect(photoIds).toEqual([shims, finished]);
});

it('fixes the warranty that was shown at sign-off, and shows none for an installation alone', () => {
  const oven = new Oven().upTo('complete');
  const at = { settings: { ...starterSettings('UTC'), warrantyMonths: 12 }, now: NOW };
  expect(signedStatement(oven.file, 'installation', 'en', at).shown).not.toHaveProperty('warrantyEndsOn');
  oven.fill('technician', 'commissioning');
  expect(oven.sign('commissioning', signedStatement(oven.file, 'commissioning', 'en', at))).toBeNull();
  expect(oven.task('commissioning').handover.statement.warrantyEndsOn).toBe('2028-01-06');
  expect(oven.unit.warrantyEndsOn).toBe('2028-01-06');
});
