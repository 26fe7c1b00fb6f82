import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { Mutex } from 'async-mutex';
import { invalidField } from '../errors.js';

// OWASP's setting for argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// A hash takes 19 MB and a libuv thread. One at a time bounds the memory of a burst of sign-ins,
// and leaves threads for DNS lookups and photos.
const hashMutex = new Mutex();

const hashPassword = (password) => hashMutex.runExclusive(() => hash(password, COST));

const verifyPassword = (passwordHash, password) =>
  hashMutex.runExclusive(() => verify(passwordHash, password));

export const hashNewPassword = (password, field = 'password') => {
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw invalidField(field, 'too_common', 'That password is too common. Choose another');
  }
  return hashPassword(password);
};

/** Takes as long without a user as with one, so that timing gives no address away. */
export const isPasswordOf = (user, password) =>
  user ? verifyPassword(user.passwordHash, password) : hashPassword(password).then(() => false);
