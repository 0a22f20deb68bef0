import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { StackRoutes } from '../config/routes';
import { useServices } from '../platform/ServicesContext';
import { palette } from '../theme';
import { getDeepLinkAction } from './getDeepLinkAction';
import StackNavigator from './StackNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.background,
    card: palette.background,
    primary: palette.accent,
  },
};

export default function NavigationRoot(): ReactElement {
  const { links } = useServices();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const [deepLinkCount, setDeepLinkCount] = useState(0);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const openDeepLink = (url: string | null): void => {
      const action = url === null ? undefined : getDeepLinkAction(url);
      if (action) {
        navigationRef.dispatch(action);
        setDeepLinkCount(count => count + 1);
      }
    };
    void links.getInitialUrl().then(openDeepLink);
    return links.subscribe(openDeepLink);
  }, [isReady, links, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator deepLinkCount={deepLinkCount} />
    </NavigationContainer>
  );
}
