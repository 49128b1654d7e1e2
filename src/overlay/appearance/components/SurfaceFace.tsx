import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { SURFACE_BOX } from '../constants';
import type { Appearance, SurfaceAppearance } from '../types';
import { LayerGroup } from './LayerGroup';

const DEFAULT_SHADOW = '0px 1px 6px #00000040';

interface SurfaceBackgroundProps {
  surface: SurfaceAppearance;
  borderRadius: number;
}

const SurfaceBackground = memo(function SurfaceBackground(props: SurfaceBackgroundProps) {
  const { surface, borderRadius } = props;
  const { borderColor, borderWidth, glowColor, decoration } = surface;
  const boxShadow = glowColor ? `0px 0px 7px ${glowColor}` : DEFAULT_SHADOW;
  return (
    <View style={[StyleSheet.absoluteFill, styles.background, { borderRadius, boxShadow }]}>
      <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]}>
        <LinearGradient colors={surface.colors} style={StyleSheet.absoluteFill} />
        {decoration && (
          <View style={StyleSheet.absoluteFill}>
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 0 ${SURFACE_BOX.width} ${SURFACE_BOX.height}`}
              preserveAspectRatio="xMidYMax slice"
            >
              <LayerGroup drawing={{ background: decoration }} />
            </Svg>
          </View>
        )}
      </View>
      <View style={[StyleSheet.absoluteFill, { borderRadius, borderColor, borderWidth }]} />
    </View>
  );
});

interface SurfaceFaceProps {
  appearance: Appearance;
  radius: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The style's background behind `children`. It adds no padding or border to their layout. */
export const SurfaceFace = memo(function SurfaceFace(props: SurfaceFaceProps) {
  const { appearance, radius, style, children } = props;
  const { surface } = appearance;
  const borderRadius = Math.min(radius, surface.maxRadius ?? radius);
  return (
    <View style={[styles.surface, style]}>
      <SurfaceBackground surface={surface} borderRadius={borderRadius} />
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { pointerEvents: 'box-none' },
  background: { pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
});
