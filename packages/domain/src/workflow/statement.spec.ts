import { digestOf, signedStatement, statementFor } from '..';
import { Oven } from '../../test/factory';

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
      statementFormat: 1,
      statement: { site: 'Dock St', openItems: ['Crumb tray missing'] }
    });
  });

  it('is void after an open item was added unseen, and admins are told', () => {
    const { oven, sign } = shownToCustomer();
    oven.must('admin', 'addOpenItem', { id: 'u1' }, { text: 'Door sticks' });
    expect(sign().body.blockers).toMatchObject([{ code: 'record_changed' }, { params: { label: 'Door sticks' } }]);
    expect(oven.notices.at(-1)).toMatchObject({ code: 'signature_void', roles: ['admin'] });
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
  expect(['en', 'es'].map((language) => digestOf(statementFor(file, 'installation', language)))).toEqual([
    'c857195094ad240bc61de1a343d22e85151fad2a5ec937f6a6537785946ab9f6',
    'f6d9ced56bafc9d3bde454a45dbd0ac7a9c259d9fd85b57fe3a89f262cfaa2bf'
  ]);
});
