import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { BOX_SIZE } from '../constants';
import type { Appearance } from '../types';
import { LayerGroup } from './LayerGroup';

interface StyleBackdropProps {
  appearance: Appearance;
}

/** Covers its parent with the background that suits the style. */
export const StyleBackdrop = memo(function StyleBackdrop({ appearance }: StyleBackdropProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${BOX_SIZE} ${BOX_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <LayerGroup drawing={{ background: appearance.backdrop }} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
});
