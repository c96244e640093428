import { fields } from '@ovens/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '@/locales/i18n';
import { Field, Form, SubmitButton } from '@/components/form';
import { PaperProvider } from 'react-native-paper';
import { buildTheme } from '@/constants/theme';

const mockStored = new Map();
const mockDrafts = {
  get: (key) => mockStored.get(key),
  set: async (key, value) => void (value === undefined ? mockStored.delete(key) : mockStored.set(key, value))
};
jest.mock('@/store/session', () => {
  const drafts = { get: (key) => mockDrafts.get(key), set: (key, value) => mockDrafts.set(key, value) };
  return { useSession: jest.requireActual('zustand').create(() => ({ link: { engine: { drafts } } })) };
});

const text = fields.optionalText(100);
const schema = fields.form({ customer: text, site: text, dealerId: text });
const SAVED = { customer: 'Café', site: '', dealerId: 'D-1' };
const onSubmit = jest.fn(async () => {});
beforeEach(() => {
  mockStored.clear();
  onSubmit.mockClear();
});

const form = (initial) => (
  <PaperProvider theme={buildTheme('flame', false)}>
    <Form schema={schema} initial={initial} draftKey="unit" onSubmit={onSubmit}>
      <Field name="customer" label="Customer" />
      <Field name="site" label="Site" />
      <Field name="dealerId" label="Dealer" />
      <SubmitButton label="Save" />
    </Form>
  </PaperProvider>
);
const type = (label, value) => act(async () => fireEvent.changeText(screen.getByLabelText(label), value));
const press = (label) => act(async () => fireEvent.press(screen.getByText(label)));
const shown = (label) => screen.getByLabelText(label).props.value;
const colleagueSaves = (values) => act(async () => screen.rerender(form(values)));
async function save() {
  await press('Save');
  const [, { changes, was }] = onSubmit.mock.lastCall;
  return { changes, was };
}
async function abandon(label, value) {
  render(form(SAVED));
  await type(label, value);
  screen.unmount();
}

it('submits only what its person changed, while the other fields follow a colleague', async () => {
  render(form(SAVED));
  await type('Site', ' Dock St ');
  await colleagueSaves({ ...SAVED, dealerId: 'D-2' });
  expect([shown('Site'), shown('Dealer')]).toEqual([' Dock St ', 'D-2']);
  expect(await save()).toEqual({ changes: { site: 'Dock St' }, was: { site: null } });
  expect(mockStored.size).toBe(0);
});

it('says what its person saw, not what a colleague has put in the field since', async () => {
  render(form(SAVED));
  await colleagueSaves({ ...SAVED, dealerId: 'D-2' });
  await type('Dealer', 'D-9');
  await colleagueSaves({ ...SAVED, dealerId: 'D-3' });
  expect(await save()).toEqual({ changes: { dealerId: 'D-9' }, was: { dealerId: 'D-2' } });
});

it('keeps only the changed field as a draft, marks it, and takes every other value afresh', async () => {
  await abandon('Dealer', 'D-9');
  expect(mockStored.get('unit')).toEqual({ values: { dealerId: 'D-9' }, opened: { dealerId: 'D-1' } });
  render(form({ customer: 'Bistro', site: '', dealerId: 'D-2' }));
  expect([shown('Customer'), shown('Dealer')]).toEqual(['Bistro', 'D-9']);
  expect(screen.getByText('Your draft, not saved yet')).toBeOnTheScreen();
  expect(screen.getAllByText('Draft, not saved')).toHaveLength(1);
  expect(await save()).toEqual({ changes: { dealerId: 'D-9' }, was: { dealerId: 'D-1' } });
});

it('discards a draft without losing what was typed since', async () => {
  await abandon('Dealer', 'D-9');
  render(form(SAVED));
  await type('Site', 'Dock St');
  await press('Discard');
  expect(shown('Dealer')).toBe('D-1');
  expect(screen.queryByText(/not saved/)).toBeNull();
  expect(await save()).toEqual({ changes: { site: 'Dock St' }, was: { site: null } });
});

it('has no draft once the same change has been saved by someone else', async () => {
  await abandon('Dealer', 'D-9');
  render(form({ ...SAVED, dealerId: 'D-9' }));
  await act(async () => {});
  expect(screen.queryByText(/not saved/)).toBeNull();
  expect(mockStored.size).toBe(0);
});

it('takes only the changed fields from a draft of 1.0.0, which held them all', async () => {
  mockStored.set('unit', { values: { ...SAVED, site: 'Dock St', version: 1 }, opened: { ...SAVED, version: 1 } });
  render(form({ ...SAVED, customer: 'Bistro' }));
  expect(shown('Customer')).toBe('Bistro');
  expect(await save()).toEqual({ changes: { site: 'Dock St' }, was: { site: null } });
});
