import { z } from 'zod';
import { checker } from './check.js';
import * as shape from './shapes.js';

export const PASSWORD_LENGTH = { min: 8, max: 128 };
export const INVITE_CODE_LENGTH = 6;

const ENTER_EMAIL = 'Enter an e-mail address, such as name@example.com';

export const email = z
  .string(ENTER_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, ENTER_EMAIL)
  .pipe(z.email(ENTER_EMAIL));

const password = shape.text(
  PASSWORD_LENGTH.max,
  z.string('Enter your password').min(1, 'Enter your password'),
);

/** The server also refuses the commonest passwords, from a list too long for the app. */
export const newPassword = shape
  .text(PASSWORD_LENGTH.max)
  .refine(
    (value) => shape.countCharacters(value) >= PASSWORD_LENGTH.min,
    shape.coded('too_short', `Use at least ${PASSWORD_LENGTH.min} characters`),
  );

const displayName = shape.name(30, 'Enter your name');

const ENTER_CODE = `Enter the ${INVITE_CODE_LENGTH} letters and digits of the code`;

const inviteCode = z
  .string(ENTER_CODE)
  .max(40, ENTER_CODE)
  .transform((value) => value.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), ENTER_CODE));

export const checkSignUp = checker(z.object({ displayName, email, password: newPassword }));
export const checkSignIn = checker(z.object({ email, password }));
export const checkEmail = checker(z.object({ email }));
export const checkProfile = checker(z.object({ displayName }));
export const checkPassword = checker(z.object({ password }));
export const checkPasswordChange = checker(z.object({ password, newPassword }));
export const checkInviteCode = checker(z.object({ code: inviteCode }));
