import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** What the entry file handed to the app. */
export const useServices = () => useContext(ServicesContext);
