import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../domain/geometry';
import { Wallpaper } from './Wallpaper';

const BEZEL_COLOR = '#16161A';

/** A drawn phone whose screen measures `width` by `height`. Its content is never mirrored. */
export function PhoneFrame({ width, height, children }: Size & { children: ReactNode }) {
  const bezel = Math.round(width * 0.04);
  const radius = width * 0.15;
  const cameraSize = width * 0.05;
  return (
    <View
      aria-hidden
      style={[styles.bezel, { direction: 'ltr', padding: bezel, borderRadius: radius + bezel }]}
    >
      <View style={[styles.screen, { width, height, borderRadius: radius }]}>
        <Wallpaper />
        <View
          style={[styles.camera, { width: cameraSize, height: cameraSize, marginTop: bezel }]}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: { backgroundColor: BEZEL_COLOR, boxShadow: '0px 0px 0px 1px rgba(255,255,255,0.22)' },
  screen: { overflow: 'hidden' },
  camera: { alignSelf: 'center', borderRadius: 99, backgroundColor: BEZEL_COLOR },
});
