import { MIN_PASSWORD_LENGTH } from '../domain/accountForms';

/** Props for `FormTextField` that select the keyboard and let password managers fill the field. */
export const EMAIL_FIELD = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_FIELD = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
} as const;

export const DISPLAY_NAME_FIELD = {
  label: 'Display name',
  hint: 'Shown on your binder if you share it.',
  autoComplete: 'nickname',
  autoCapitalize: 'words',
} as const;

/** Makes the return key move to the next field without closing the keyboard. */
export const NEXT_KEY = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
