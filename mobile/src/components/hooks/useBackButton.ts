import { useEffect } from 'react';
import { useServices } from '../../platform/ServicesContext';
import { useIsVisible } from './useIsVisible';

/** Runs `handler` on Android back while the screen is visible. It returns true to consume the press. */
export function useBackButton(handler: () => boolean): void {
  const { backButton } = useServices();
  const isVisible = useIsVisible();
  useEffect(
    () => (isVisible ? backButton.subscribe(handler) : undefined),
    [backButton, handler, isVisible],
  );
}
