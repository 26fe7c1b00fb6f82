import { createContext, useContext } from 'react';

/** The device's services, as the entry point handed them in. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
