import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from './types/settings';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const email = z
  .string()
  .trim()
  .min(1, 'Enter your email.')
  // The server validates addresses fully. This pattern also admits internationalized ones.
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email like name@example.com.');

const boundedPassword = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);
const password = boundedPassword.min(1, 'Enter your password.');
const newPassword = boundedPassword.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const displayName = z
  .string()
  .trim()
  .min(1, 'Enter a display name.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`)
  .regex(/^\P{Cc}*$/u, 'Remove line breaks and hidden characters.');

export const signInFormSchema = z.object({ email, password });
export const signUpFormSchema = z.object({ displayName, email, password: newPassword });
export const emailFormSchema = z.object({ email });
export const passwordFormSchema = z.object({ password });
export const newPasswordFormSchema = z.object({ password: newPassword });
export const passwordChangeFormSchema = z.object({ currentPassword: password, newPassword });
export const displayNameFormSchema = z.object({ displayName });

export type SignInForm = z.infer<typeof signInFormSchema>;
export type SignUpForm = z.infer<typeof signUpFormSchema>;
export type PasswordChangeForm = z.infer<typeof passwordChangeFormSchema>;
