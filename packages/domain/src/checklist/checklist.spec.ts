import { imageHasInk, isOutOfRange, progressOf, strokesHaveInk, wasCorrected } from '..';
import { Oven } from '../../test/factory';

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
