import {
  displayNameFormSchema,
  signInFormSchema,
  signUpFormSchema,
} from '../../src/domain/accountForms';

test('trims the email and leaves the password unchanged', () => {
  expect(signInFormSchema.parse({ email: ' zoë@bücher.example ', password: ' pass ' })).toEqual({
    email: 'zoë@bücher.example',
    password: ' pass ',
  });
});

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('a new password of %i characters has validity %s', (length, expected) => {
  const form = { displayName: 'Ada', email: 'ada@example.com', password: 'x'.repeat(length) };

  expect(signUpFormSchema.safeParse(form).success).toBe(expected);
});

test.each([
  ['<b>"Ada"</b> 100% 🐉', true],
  ['x'.repeat(40), true],
  ['x'.repeat(41), false],
  ['   ', false],
  ['A\0da', false],
])('the display name %j has validity %s', (displayName, expected) => {
  expect(displayNameFormSchema.safeParse({ displayName }).success).toBe(expected);
});
