import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { BOX_SIZE } from '../constants';
import { createGlyphLayers, createKeyDrawing } from '../drawing/keyDrawing';
import type { Appearance, KeyAppearance, Paint } from '../types';
import { Canvas } from './Canvas';
import { PaintCycle } from './PaintCycle';

const ICON_SIZE_RATIO = 0.46;

interface KeyBodyProps {
  appearance: Appearance;
  size: number;
  roundness: number;
  /** Null draws the bubble mark. */
  icon: IconName | null;
  isAnimating: boolean;
}

function repaintOutline(key: KeyAppearance, paint: Paint): KeyAppearance {
  return {
    ...key,
    border: key.border && { ...key.border, paint },
    glow: key.glow && { ...key.glow, paint },
  };
}

/** The renderer that the key and the bubble share. */
export function KeyBody({ appearance, size, roundness, icon, isAnimating }: KeyBodyProps) {
  const { key } = appearance;
  const { color, scale = 1, offsetY = 0 } = key.glyph;
  const glyphLayers = icon ? createGlyphLayers(key.glyph, icon) : appearance.getBubbleMark(color);

  const renderKey = (keyAppearance: KeyAppearance) => {
    const drawing = createKeyDrawing(keyAppearance, size, roundness);
    const foreground = [...(drawing.foreground ?? []), ...(glyphLayers ?? [])];
    return (
      <Canvas
        drawing={{ ...drawing, foreground }}
        width={size}
        height={size}
        unitsPerDp={BOX_SIZE / size}
      />
    );
  };

  return (
    <View style={[styles.key, { width: size, height: size }]}>
      {renderKey(key)}
      {isAnimating && key.cyclePaints && (
        <PaintCycle
          paints={key.cyclePaints}
          renderPaint={(paint) => renderKey(repaintOutline(key, paint))}
        />
      )}
      {icon && !glyphLayers && (
        <View style={{ transform: [{ translateY: (offsetY * size) / BOX_SIZE }] }}>
          <Icon name={icon} size={size * ICON_SIZE_RATIO * scale} color={color} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
