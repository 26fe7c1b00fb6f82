const KEY = 'tokens';

/** The sign-in's tokens. A locked keychain makes `get` fail, which is not a sign-out. */
export const createTokenStore = (secrets) => {
  let held = null;
  return {
    get: async () => (held ??= JSON.parse(await secrets.get(KEY))),
    set: async ({ accessToken, refreshToken }) => {
      await secrets.set(KEY, JSON.stringify({ accessToken, refreshToken }));
      held = { accessToken, refreshToken };
    },
    clear: async () => {
      await secrets.remove(KEY);
      held = null;
    },
  };
};
