import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { GLOW_MARGIN } from '../constants';
import { formatPath } from '../drawing/paths';
import type { Drawing } from '../types';
import { LayerGroup } from './LayerGroup';

interface CanvasProps {
  drawing: Drawing;
  /** The size of the parent, in dp. */
  width: number;
  height: number;
  unitsPerDp?: number;
  transform?: string;
}

/** Covers its parent and GLOW_MARGIN around it. The insets are equal, so RTL does not move it. */
export function Canvas({ drawing, width, height, unitsPerDp = 1, transform }: CanvasProps) {
  const outerWidth = width + 2 * GLOW_MARGIN;
  const outerHeight = height + 2 * GLOW_MARGIN;
  const origin = -GLOW_MARGIN * unitsPerDp;
  const viewBox = formatPath`${origin} ${origin} ${outerWidth * unitsPerDp} ${outerHeight * unitsPerDp}`;
  return (
    <View style={styles.canvas}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <LayerGroup drawing={drawing} transform={transform} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    top: -GLOW_MARGIN,
    right: -GLOW_MARGIN,
    bottom: -GLOW_MARGIN,
    left: -GLOW_MARGIN,
  },
});
