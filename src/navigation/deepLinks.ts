import { getStateFromPath, type PathConfigMap } from '@react-navigation/native';

import { featureRoutes } from './routes';
import type { RootParamList } from './types';

// Matches `marquee://`, a web origin, or Expo Go's `exp://host/--/`.
const URL_PREFIX = /^(marquee:\/\/|[a-z]+:\/\/[^/]+\/(--\/)?)/;

const linkConfig: { screens: PathConfigMap<RootParamList> } = {
  screens: {
    Tabs: { screens: { Tracker: 'tracker', Inbox: 'inbox' } },
    ...Object.fromEntries(
      Object.entries(featureRoutes).flatMap(([name, { linkPath }]) =>
        linkPath ? [[name, linkPath]] : [],
      ),
    ),
  },
};

export interface LinkTarget {
  name: string;
  params?: object;
}

/** Returns the root route that `url` names, or null when it names none. */
export function resolveLink(url: string): LinkTarget | null {
  const path = url.replace(URL_PREFIX, '');
  const route = getStateFromPath(path, linkConfig)?.routes.at(0);
  if (!route) return null;

  const tab = route.state?.routes.at(0);
  return { name: route.name, params: tab ? { screen: tab.name } : route.params };
}
