import { createContext, useContext } from 'react';

export const ActivityResumedContext = createContext(true);
export const ScreenFocusedContext = createContext(true);

/** Unlike React Navigation's hook, also works in the configurator root, which has no navigator. */
export function useIsScreenFocused(): boolean {
  return useContext(ScreenFocusedContext);
}

/** True while the root's activity is resumed and the enclosing screen is focused. */
export function useIsVisible(): boolean {
  const isActivityResumed = useContext(ActivityResumedContext);
  return useIsScreenFocused() && isActivityResumed;
}
