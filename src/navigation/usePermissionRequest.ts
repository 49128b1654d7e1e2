import { useNavigation } from '@react-navigation/native';

import type { PermissionName } from '../domain/deviceState';
import { useRuntime } from '../hooks/useRuntime';

/** Play policy: the accessibility settings open only after consent on the disclosure screen. */
export function usePermissionRequest(): (name: PermissionName) => void {
  const navigation = useNavigation();
  const { device, advertising } = useRuntime();
  return (name) => {
    advertising.setInterstitialAllowed(false);
    if (name === 'accessibility') navigation.navigate('Accessibility');
    else device.requestPermission(name);
  };
}
