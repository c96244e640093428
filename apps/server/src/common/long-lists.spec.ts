import { cutLongLists } from './long-lists';

const cut = (text) => cutLongLists(Buffer.from(text), 2).toString();

test('a long list keeps one entry too many, and the fields around it', () => {
  const sent = { attempt: 1, answers: [{}, [1, 2, 3, 4], 'é', { a: ']' }, [5, 6, 7, 8]], action: { type: 'fail' } };
  expect(JSON.parse(cut(JSON.stringify(sent)))).toEqual({ ...sent, answers: [{}, [1, 2, 3], 'é'] });
});

test.each([
  '[1,2,3]',
  '{"a":1,"b":2,"c":3,"d":4,"e":5}',
  JSON.stringify(['a,b,c,d', '"[,,,,]\\']),
  '[1,2,3,4,5',
  '],,,,,"'
])('%s is left as it is', (text) => {
  expect(cut(text)).toBe(text);
});
