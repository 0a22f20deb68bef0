import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { DEEP_LINK_PREFIX } from '../config/deepLinks';
import type { StackRoutes } from '../config/routes';

const LINK_CONFIG: LinkingOptions<StackRoutes>['config'] = {
  screens: {
    Tabs: {
      screens: { Market: 'market', Charts: 'chart', Portfolio: 'portfolio', Alerts: 'alerts' },
    },
    HoldingForm: 'holding',
    Listings: 'listings',
  },
};

/** Returns undefined for a `url` that matches no screen. */
export function getDeepLinkAction(url: string): NavigationAction | undefined {
  if (!url.startsWith(DEEP_LINK_PREFIX)) {
    return undefined;
  }
  const state = getStateFromPath<StackRoutes>(url.slice(DEEP_LINK_PREFIX.length), LINK_CONFIG);
  return state && getActionFromState(state, LINK_CONFIG);
}
