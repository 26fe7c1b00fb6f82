import { createContext, useContext } from 'react';

/** The baby whose log is on screen, or null while the account has none. */
export const ShownBabyContext = createContext(null);

export const useShownBaby = () => useContext(ShownBabyContext);
