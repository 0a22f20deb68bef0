import { createContext, useContext } from 'react';

export type SnackbarMessage = {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const SnackbarMessageContext = createContext<SnackbarMessage | null>(null);
export const ShowSnackbarContext = createContext<(message: SnackbarMessage | null) => void>(
  () => {},
);

/** The returned function replaces the displayed message; null hides it. */
export function useSnackbar(): (message: SnackbarMessage | null) => void {
  return useContext(ShowSnackbarContext);
}
