import { mergeTemplates } from '..';

const item = (key, fields = {}) => ({ key, label: key, kind: 'number', required: true, ...fields });
const content = (keys, changes = {}, name = 'Test') => ({
  name,
  items: [...keys].map((key) => item(key, changes[key]))
});
const merge = (mine, theirs, keepMine?) => mergeTemplates({ was: content('abcd'), mine, theirs }, keepMine);

it('keeps changes to different items, and to different fields of one', () => {
  const mine = content('abcd', { a: { max: 4 }, b: { help: 'Mine' } }, 'Renamed');
  const theirs = content('abcd', { a: { min: 1 }, c: { required: false } });
  expect(merge(mine, theirs)).toEqual({
    content: content('abcd', { a: { min: 1, max: 4 }, b: { help: 'Mine' }, c: { required: false } }, 'Renamed'),
    clashes: []
  });
});

it.each([
  ['additions', 'axbcd', 'abcyd', 'axbcyd'],
  ['additions at the ends', 'xabcd', 'abcdy', 'xabcdy'],
  ['removals', 'bcd', 'abc', 'bc'],
  ['the same removal', 'acd', 'acd', 'acd'],
  ['an addition after a removed item', 'abxcd', 'acd', 'axcd'],
  ['two moves', 'bacd', 'abdc', 'badc'],
  ['a move and an addition', 'dabc', 'abycd', 'dabyc']
])('keeps both admins’ %s', (_what, mine, theirs, both) => {
  expect(merge(content(mine), content(theirs))).toEqual({ content: content(both), clashes: [] });
});

it('sees no clash in the same change made twice', () => {
  const both = content('abcdx', { a: { max: 4 } }, 'Renamed');
  expect(merge(both, both)).toEqual({ content: both, clashes: [] });
});

it.each([
  ['a field', content('abcd', { a: { max: 4 } }), content('abcd', { a: { max: 5 } }), 'a/max'],
  ['the name', content('abcd', {}, 'Mine'), content('abcd', {}, 'Theirs'), 'name'],
  ['an item that I removed', content('acd'), content('abcd', { b: { max: 5 } }), 'b/'],
  ['an item that they removed', content('abcd', { b: { max: 5 } }), content('acd'), 'b/'],
  ['an item that both added', content('abcdx'), content('abcdx', { x: { max: 5 } }), 'x/max'],
  ['the order', content('bacd'), content('acbd'), 'order']
])('finds a clash over %s, and keeps the side that is chosen', (_what, mine, theirs, id) => {
  const chosen = merge(mine, theirs, [id]).content;
  expect(merge(mine, theirs).clashes.map((clash) => clash.id)).toEqual([id]);
  expect([merge(mine, theirs).content, chosen]).toEqual([theirs, mine]);
});
