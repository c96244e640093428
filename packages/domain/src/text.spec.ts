import { sameName } from './text';

it('takes a model pasted with a no-break space for the same model', () => {
  expect(sameName('Deck\u00a02', ' deck 2')).toBe(true);
  expect(sameName('Deck2', 'Deck 2')).toBe(false);
});
