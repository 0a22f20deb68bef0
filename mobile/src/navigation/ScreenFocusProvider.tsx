import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScreenFocusedContext } from '../components/hooks/useIsVisible';

type Props = { children: ReactNode };

function ScreenFocusProvider({ children }: Props): ReactElement {
  return <ScreenFocusedContext value={useIsFocused()}>{children}</ScreenFocusedContext>;
}

/** A navigator's `screenLayout`. */
export function renderWithScreenFocus({ children }: Props): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}
