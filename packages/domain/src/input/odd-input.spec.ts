import { check, createRecipeSchema, editTaskSchema, editUserSchema, loginSchema } from '.';

const codes = (schema, input) => check(schema, input).issues.map(({ field, code }) => `${field} ${code}`);

test.each([[5], [true], [[]], [{ toString: 1, valueOf: 1 }]])(
  '%j in place of an email is of the wrong type',
  (email) => {
    expect(codes(loginSchema, { email, password: 'x' })).toEqual(['email wrong_type']);
  }
);

test('an object that cannot be turned into text is of the wrong type for every kind of field', () => {
  const odd = { toString: 1, valueOf: 1 };
  expect(codes(editUserSchema, { role: odd, active: odd }).sort()).toEqual(['active wrong_type', 'role wrong_type']);
  expect(codes(createRecipeSchema, { title: 'Rye', tempC: odd, minutes: 1 })).toEqual(['tempC wrong_type']);
});

test('keys that every object inherits are unknown keys like any other', () => {
  const sent = { version: 1, constructor: 1, action: { type: 'pass', toString: 1 } };
  expect(check(editTaskSchema, sent)).toEqual({ value: { version: 1, action: { type: 'pass' } }, issues: [] });
});
