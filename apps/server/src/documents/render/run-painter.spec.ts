import { shape } from './harfbuzz';
import { RunPainter } from './run-painter';

jest.mock('./harfbuzz', () => ({ shape: jest.fn((file) => [{ advance: file.length }]) }));

it('shapes a letter once for each font and direction, however often a text of mixed scripts has it', () => {
  const painter = new RunPainter(undefined);
  const widthIn = (file, rightToLeft) => {
    const face = { file, shaped: true, font: { postscriptName: file, unitsPerEm: 1 } };
    return painter.width({ face, text: 'س', rightToLeft }, 1);
  };
  for (let again = 0; again < 100; again++) {
    expect([widthIn('regular', true), widthIn('regular', false), widthIn('bold', true)]).toEqual([7, 7, 4]);
  }
  expect(shape).toHaveBeenCalledTimes(3);
});
