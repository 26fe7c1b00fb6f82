// The stand-ins keep their state in localStorage, where it survives a reload and tests can reach it.

/** One JSON value, which is `initial` until it is set. */
export const stored = (key, initial = null) => ({
  get: () => JSON.parse(localStorage.getItem(key)) ?? initial,
  set: (value) => localStorage.setItem(key, JSON.stringify(value)),
});

export const createKeyStore = (name) => ({
  get: async (key) => localStorage.getItem(`${name}.${key}`),
  set: async (key, value) => localStorage.setItem(`${name}.${key}`, value),
  remove: async (key) => localStorage.removeItem(`${name}.${key}`),
});
