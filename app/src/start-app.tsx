import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { RuntimeContext } from './hooks/use-runtime';
import { createRuntime } from './runtime/runtime';
import type { Services } from './services/services';

export function startApp(services: Services): void {
  // Created outside React, because a background launch mounts no component.
  const runtime = createRuntime(services);
  const routes = require.context('./routes');

  registerRootComponent(() => (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeContext>
  ));
}
