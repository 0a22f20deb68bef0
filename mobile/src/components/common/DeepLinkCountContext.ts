import { createContext } from 'react';

/** The number of deep links that have been opened. It changes only inside the tabs. */
export const DeepLinkCountContext = createContext(0);
