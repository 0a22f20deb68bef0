import { createContext } from 'react';
import type { Edge } from 'react-native-safe-area-context';

/** The edge whose inset the tab bar already covers; null where no tab bar is shown. */
export const TabBarEdgeContext = createContext<Edge | null>(null);
