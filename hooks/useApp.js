import { createContext, useContext } from 'react';

export const AppContext = createContext(null);

/** The services that `App` was handed, with the `store` and the settings built on them. */
const useApp = () => useContext(AppContext);

export default useApp;
