import {
  carriesOver,
  check,
  createRecipeSchema,
  editableAmount,
  meaningsOf,
  parseAmount,
  parseDecimal,
  unambiguous
} from '..';
import { checklistBlockers } from '../workflow/gate';
import { Oven } from '../../test/factory';

it.each([
  ['3,5', '3.5'],
  [' 3.5 ', '3.5'],
  ['0,125', '0.125'],
  [',5', '0.5'],
  ['260.', '260'],
  ['+4', '4'],
  ['−1', '-1'],
  ['1250,125', '1250.125'],
  ['1.250,5', '1250.5'],
  ['1,250.5', '1250.5'],
  ['1 250', '1250'],
  ['1\u202f250,125', '1250.125'],
  ['1’250.50', '1250.50'],
  ['1.250.000', '1250000'],
  ['12,34,567.8', '1234567.8'],
  ['２５５', '255'],
  ['－３．５', '-3.5'],
  ['٣٫٥', '3.5'],
  ['۲۵۵', '255'],
  ['२५५', '255'],
  ['\u200e255\u200b', '255']
])('reads %j as %s', (typed, value) => expect(parseDecimal(typed, 'x')).toEqual({ value }));

it.each(['1e3', '0x10', 'NaN', 'Infinity', '1,2,3', '1.25.5', '1,250,5', '12 5', '1,25.0', '-', '.', '3.5 bar', '10²'])(
  'refuses %j',
  (typed) => expect(parseDecimal(typed, 'x').problem.code).toBe('not_a_number')
);

it.each([
  ['1.250', '1250', '1.25'],
  ['1,255', '1255', '1.2550'],
  ['-260.000', '-260000', '-260.00']
])('asks whether %s is %s or %s, and takes either answer', (typed, whole, decimal) => {
  expect(meaningsOf(typed)).toEqual({ whole, decimal });
  expect(new Oven().answer('production', 'production', 'Oven temperature', typed).message).toBe(
    `Oven temperature when set to 260 °C: “${typed}” could be ${whole} or ${decimal}. Type one of those`
  );
  for (const value of [whole, decimal]) expect(parseDecimal(value, 'x')).toEqual({ value });
});

it('has no doubt about a JSON number, or one that is stored', () => {
  const recipe = { title: 'Bake', tempC: 250 };
  expect(check(createRecipeSchema, { ...recipe, minutes: 1.125 }).value.minutes).toBe(1.125);
  expect(check(createRecipeSchema, { ...recipe, minutes: unambiguous(1.125) }).value.minutes).toBe(1.125);
  expect(check(createRecipeSchema, { ...recipe, minutes: '1.125' }).issues[0].code).toBe('ambiguous_number');
  const item = { label: 'Pressure', kind: 'number' };
  expect(carriesOver({ ...item, value: '3.125' }, item)).toBe(true);
});

it('reads a very small limit back as its field shows it', () =>
  expect(parseDecimal(unambiguous(0.0000001), 'min')).toEqual({ value: '0.0000001' }));

it('keeps money as the decimal string typed', () => {
  for (const typed of ['8450,75', '8,450.75', '8.450,75']) expect(parseAmount(typed)).toEqual({ value: '8450.75' });
  expect(parseAmount('9007199254740993.10')).toEqual({ value: '9007199254740993.10' });
  for (const typed of ['0', '-5', '0,00']) expect(parseAmount(typed).problem.code).toBe('amount_not_positive');
  expect(parseAmount('8450.755').problem.code).toBe('amount_decimals');
});

it('suggests no amount that it would then refuse', () => {
  expect(parseAmount('8,450').problem).toMatchObject({ params: { whole: '8450', decimal: '8.45' } });
  expect(parseAmount('8.455').problem).toEqual({ code: 'ambiguous_amount', params: { value: '8.455', whole: '8455' } });
});

it.each([
  ['1250.5', 'KWD', '1250.50'],
  ['8.45', 'BHD', '8.45'],
  ['1250', 'JPY', '1250'],
  ['1250.5', 'USD', '1250.50']
])('shows %s %s in its field as %s, and takes that back', (amount, currency, shown) => {
  expect(editableAmount(amount, currency)).toBe(shown);
  expect(parseAmount(shown)).toEqual({ value: shown });
});

describe('a reading that 1.0.0 stored with two meanings', () => {
  function tested(value) {
    const oven = new Oven();
    oven.fill('production', 'production');
    const item = Object.assign(oven.item('production', 'Oven temperature'), { value, min: null, max: 400 });
    return { oven, item };
  }

  it('blocks Pass until its author says which, and is not asked about again', () => {
    const { oven, item } = tested('1.255');
    expect(oven.act('production', 'production', 'pass').body.code).toBe('item_two_meanings');
    const answers = [{ itemId: item.id, value: meaningsOf(item.value).decimal, was: item.value }];
    expect(oven.edit('production', 'production', { answers })).toBeNull();
    expect(oven.act('production', 'production', 'pass')).toBeNull();
  });

  it('fails the oven once it turns out to be the larger', () => {
    const { oven } = tested('1.250');
    oven.answer('production', 'production', 'Oven temperature', '1250');
    expect(oven.act('production', 'production', 'pass').body.code).toBe('item_out_of_range');
  });

  it('does not block a sealed checklist, which takes no answers', () => {
    const task = tested('1.250').oven.task('production');
    expect(checklistBlockers({ ...task, sealed: { doneAt: task.updatedAt } })).toEqual([]);
  });
});
