import { imageHasInk, isOutOfRange, parseAmount, parseDecimal, progressOf, strokesHaveInk, wasCorrected } from '..';
import { Oven } from '../../test/factory';

describe('numbers as people type them', () => {
  it.each([
    ['3,5', '3.5'],
    [' 3.5 ', '3.5'],
    ['0,125', '0.125'],
    [',5', '0.5'],
    ['260.', '260'],
    ['+4', '4'],
    ['−1', '-1'],
    ['1250,125', '1250.125']
  ])('reads %j as %s', (typed, value) => expect(parseDecimal(typed, 'x')).toEqual({ value }));

  it.each(['1e3', '0x10', 'NaN', 'Infinity', '1,2,3', '1.250,5', '1 250', '-', '.', '3.5 bar', '٣'])(
    'refuses %j',
    (typed) => expect(parseDecimal(typed, 'x').problem.code).toBe('not_a_number')
  );

  it('refuses "1,250", which could be either', () => {
    expect(new Oven().answer('production', 'production', 'Oven temperature', '1,250').message).toBe(
      'Oven temperature when set to 260 °C: “1,250” could be 1250 or 1.250. Type one of those'
    );
  });

  it('keeps money as the decimal string typed', () => {
    expect(parseAmount('8450,75')).toEqual({ value: '8450.75' });
    expect(parseAmount('9007199254740993.10')).toEqual({ value: '9007199254740993.10' });
    expect(['0', '-5', '0,00'].map((typed) => parseAmount(typed).problem.code)).toEqual(
      Array(3).fill('amount_not_positive')
    );
    expect(parseAmount('8.450').problem.code).toBe('amount_decimals');
  });
});

describe('limits', () => {
  it.each([
    [3.2, 3.8, '3.2', false],
    [3.2, 3.8, '3.8', false],
    [3.2, 3.8, '3.80000000000000000001', true],
    [0, 0, '0', false],
    [0, 0, '-1', true],
    [1, undefined, '99999', false],
    [undefined, 5, '5.01', true]
  ])('%s to %s judges %s', (min, max, value, out) =>
    expect(isOutOfRange({ kind: 'number', min, max, value })).toBe(out)
  );
});

describe('answers', () => {
  it('shows 50% and in_progress after 3 of 6, counting No and 0', () => {
    const oven = new Oven();
    oven.answer('production', 'production', 'Data plate', 'false');
    oven.answer('production', 'production', 'Earth bond', '0');
    oven.answer('production', 'production', 'Insulation', 'TRUE');
    expect(oven.task('production')).toMatchObject({ progress: 50, status: 'in_progress', version: 4 });
  });

  it('takes spaces as no answer: the flag goes, 83% shows and Pass is refused', () => {
    const oven = new Oven();
    oven.fill('production', 'production');
    oven.answer('production', 'production', 'Oven temperature', '300');
    expect(oven.task('production').progress).toBe(100);
    expect(oven.act('production', 'production', 'pass').body.code).toBe('item_out_of_range');
    oven.answer('production', 'production', 'Oven temperature', '   ');
    expect(oven.item('production', 'Oven temperature')).toMatchObject({ value: null, outOfRange: false });
    expect(oven.task('production').progress).toBe(83);
    expect(oven.act('production', 'production', 'pass').body.code).toBe('item_unanswered');
  });

  it('marks a reading changed from bad to good, and keeps the bad one', () => {
    const oven = new Oven();
    oven.answer('production', 'production', 'Oven temperature', '248');
    oven.answer('tester2', 'production', 'Oven temperature', '251');
    const item = oven.item('production', 'Oven temperature');
    expect(wasCorrected(item)).toBe(true);
    expect(item).toMatchObject({ doneBy: { id: 'tester2' }, replaced: [{ value: '248', by: { id: 'production' } }] });
  });

  it('leaves every other item the same object', () => {
    const oven = new Oven();
    const before = oven.task('production').items;
    oven.answer('production', 'production', 'Data plate', 'true');
    expect(oven.task('production').items.filter((item, index) => item !== before[index])).toHaveLength(1);
  });

  it('has no progress without required items until it is approved', () => {
    expect([progressOf([]), progressOf([], true)]).toEqual([0, 100]);
  });
});

describe('ink', () => {
  const image = (draw) =>
    Uint8Array.from({ length: 200 * 100 }, (_, i) => (draw(i % 200, Math.floor(i / 200)) ? 20 : 250));

  it('finds none on blank paper, a black frame or a dot', () => {
    const dot = (x, y) => Math.hypot(x - 50, y - 50) < 3;
    expect([() => false, () => true, dot].map((draw) => imageHasInk(image(draw), 200))).toEqual([false, false, false]);
    expect(strokesHaveInk([[{ x: 5, y: 5 }], [{ x: 200, y: 90 }]], 300)).toBe(false);
  });

  it('finds a line', () => {
    expect(
      imageHasInk(
        image((x, y) => y === 50 && x > 20 && x < 120),
        200
      )
    ).toBe(true);
    expect(
      strokesHaveInk(
        [
          [
            { x: 5, y: 5 },
            { x: 60, y: 30 }
          ]
        ],
        300
      )
    ).toBe(true);
  });
});
