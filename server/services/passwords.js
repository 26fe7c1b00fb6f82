import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { invalidField } from '../errors.js';

// OWASP's setting for argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const hashNewPassword = (password, field = 'password') => {
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw invalidField(field, 'too_common', 'That password is too common. Choose another');
  }
  return hash(password, COST);
};

/** Takes as long without a user as with one, so that timing gives no address away. */
export const isPasswordOf = (user, password) =>
  user ? verify(user.passwordHash, password) : hash(password, COST).then(() => false);
