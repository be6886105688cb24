import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { LINK_PATHS, LINK_PREFIX } from '@/constants/links';
import type { RootRoutes } from '@/constants/routes';
import { FEATURE_SCREENS } from './screens';

/** A route with no path of its own is linked by its name. */
const DEFAULT_PATHS = Object.fromEntries(Object.keys(FEATURE_SCREENS).map((name) => [name, name]));

export const LINKING = {
  prefixes: [LINK_PREFIX],
  // The platform keeps the last link. Unless it is cleared, every in-app restart opens it again.
  getInitialURL() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
  config: {
    // Keeps the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      ...DEFAULT_PATHS,
      ...LINK_PATHS,
      Tabs: {
        screens: { Home: '', Debts: 'debts', Ledger: 'ledger', Deals: 'deals', More: 'more' },
      },
    },
  },
} satisfies LinkingOptions<RootRoutes>;

// React Navigation caches its parsed patterns by the identity of this object.
const PUSH_CONFIG = { screens: LINKING.config.screens };

/** Returns the action that opens `url` on top of the current screen, so that no form is lost. */
export function getLinkAction(url: string): NavigationAction | undefined {
  const state = getStateFromPath<RootRoutes>(url.replace(LINK_PREFIX, ''), PUSH_CONFIG);
  return state && getActionFromState(state, PUSH_CONFIG);
}
