import { useEffect, useReducer } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';

/** By package name. A row that the search gives another app then draws its icon at once. */
const iconUris = new Map<string, string>();

/** A gray square until the icon has loaded, and for an uninstalled app. */
export function AppIcon({ packageName, size }: { packageName: string; size: number }) {
  const { device } = useRuntime();
  const { pressed: placeholderColor } = useColors();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const uri = iconUris.get(packageName);

  useEffect(() => {
    if (iconUris.has(packageName)) return;
    device
      .getAppIconUri(packageName)
      .then((loadedUri) => {
        if (loadedUri === null) return;
        iconUris.set(packageName, loadedUri);
        renderAgain();
      })
      .catch((error: unknown) => console.warn(`Icon of ${packageName} failed to load`, error));
  }, [device, packageName]);

  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View aria-hidden style={[shape, !uri && { backgroundColor: placeholderColor }]}>
      {uri && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
