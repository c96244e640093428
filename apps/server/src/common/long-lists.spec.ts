import { cutLongLists } from './long-lists';

const cut = async (text) => (await cutLongLists(Buffer.from(text), 2)).toString();

test('a long list keeps one entry too many, and the fields around it', async () => {
  const sent = { attempt: 1, answers: [{}, [1, 2, 3, 4], 'é', { a: ']' }, [5, 6, 7, 8]], action: { type: 'fail' } };
  expect(JSON.parse(await cut(JSON.stringify(sent)))).toEqual({ ...sent, answers: [{}, [1, 2, 3], 'é'] });
});

test('other work gets its turn while a large body is searched', async () => {
  const other = jest.fn();
  setImmediate(other);
  expect(await cut(`[${'0,'.repeat(100_000)}0]`)).toBe('[0,0,0]');
  expect(other).toHaveBeenCalled();
});

test.each([
  '[1,2,3]',
  '{"a":1,"b":2,"c":3,"d":4,"e":5}',
  JSON.stringify(['a,b,c,d', '"[,,,,]\\']),
  '[1,2,3,4,5',
  '],,,,,"'
])('%s is left as it is', async (text) => {
  expect(await cut(text)).toBe(text);
});
