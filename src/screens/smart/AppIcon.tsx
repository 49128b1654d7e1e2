import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';

/** A gray square until the icon has loaded, and for an uninstalled app. */
export function AppIcon({ packageName, size }: { packageName: string; size: number }) {
  const { device } = useRuntime();
  const { pressed: placeholderColor } = useColors();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    device.getAppIconUri(packageName).then(setUri, () => setUri(null));
  }, [device, packageName]);

  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View aria-hidden style={[shape, !uri && { backgroundColor: placeholderColor }]}>
      {uri && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
