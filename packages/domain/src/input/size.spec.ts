import { LIMITS } from '../limits';
import { answerSchema, check, fields } from '.';

const codes = (schema, input) => check(schema, input).issues.map(({ field, code }) => `${field} ${code}`);

/** Answers that count how many of them have been looked into. */
function watchedAnswers(length) {
  const read = new Set();
  const answer = (index) =>
    Object.defineProperty({}, 'itemId', { enumerable: true, get: () => read.add(index) && 'a' });
  return { read, answers: Array.from({ length }, (_, index) => answer(index)) };
}

test('no answer is looked at when there are more values than a request may hold', () => {
  const { read, answers } = watchedAnswers(LIMITS.jsonValues + 1);
  expect([codes(answerSchema, { answers }), read.size]).toEqual([['answers too_many_values'], 0]);
});

test('a list that is too long has only one entry too many checked', () => {
  const checked = jest.fn(() => true);
  const schema = fields.form({ tags: fields.list(fields.text().test(checked), 3) });
  expect(codes(schema, { tags: Array(5_000).fill('a') })).toEqual(['tags too_many']);
  expect(checked.mock.calls.length).toBeLessThanOrEqual(4);
});

test('a list sent as text is not unpacked, which would get it past the count', () => {
  expect(codes(answerSchema, { answers: '[{"itemId":"a"}]' })).toEqual(['answers wrong_type']);
});

test('nesting has a limit', () => {
  const answers = JSON.parse('['.repeat(10_000) + ']'.repeat(10_000));
  expect(codes(answerSchema, { answers })).toEqual(['answers too_deep']);
});

test('the fullest edit is within the limits', () => {
  const doneAt = '2027-01-06T09:00:00Z';
  const answer = {
    itemId: 'a',
    value: '1',
    was: '2',
    wasAt: doneAt,
    doneAt,
    superseded: false,
    comment: 'b',
    commentWas: 'c'
  };
  expect(codes(answerSchema, { answers: Array(LIMITS.answersPerEdit).fill(answer) })).toEqual([]);
});
