import { AppRegistry } from 'react-native';

import type { App } from './createApp';

/** Call at module level: Android throws if it asks for a root that is not registered yet. */
export function registerApp({ roots }: App): void {
  for (const [name, Root] of Object.entries(roots)) AppRegistry.registerComponent(name, () => Root);
}
