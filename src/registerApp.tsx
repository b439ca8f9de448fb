import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/lib/services/types';

/** The single injection point: each entry file passes the services of its environment. */
export function registerApp(services: Services) {
  const routes = require.context('./app');
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
