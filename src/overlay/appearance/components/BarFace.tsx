import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../../components/Icon';
import {
  getFillInset,
  getFillLength,
  getThumbPosition,
  MIN_GLYPH_THICKNESS,
} from '../drawing/barDrawing';
import type { Appearance, BarDirection, BarFrame } from '../types';
import { BarFill, BarThumbCanvas, BarTrack, createTranslation } from './BarParts';

interface BarFaceProps {
  appearance: Appearance;
  width: number;
  height: number;
  /** The level, from 0 to 1. */
  ratio: number;
  /** The physical side that the bar fills toward. */
  direction: BarDirection;
  icon?: IconName;
  isAnimating?: boolean;
}

/**
 * The track and the full fill are drawn once, each with its own copy of the glyph. A change of
 * `ratio` only translates the view that clips the fill, and translates the fill back inside it.
 */
export const BarFace = memo(function BarFace(props: BarFaceProps) {
  const { appearance, width, height, ratio, direction, icon, isAnimating = false } = props;
  const { bar } = appearance;

  const frame = useMemo((): BarFrame => {
    const [length, thickness] = direction === 'up' ? [height, width] : [width, height];
    const hasGlyph = icon !== undefined && thickness >= MIN_GLYPH_THICKNESS;
    return {
      length,
      thickness,
      glyphLength: hasGlyph ? thickness * 1.1 : 0,
      uprightAngle: direction === 'up' ? 90 : 0,
    };
  }, [direction, height, icon, width]);

  const inset = getFillInset(bar, frame);
  const fillLength = getFillLength(bar, frame, ratio);
  const emptyLength = Math.max(0, frame.length - inset - fillLength);
  const borderRadius = bar.cornerRatio * frame.thickness;
  const clipRadius = bar.hasRoundedEnd ? Math.max(0, borderRadius - inset) : 0;
  const thumbPosition = bar.thumb ? getThumbPosition(bar.thumb, frame, fillLength) : null;
  const partProps = { bar, frame, direction, icon };

  return (
    <View style={[styles.bar, { width, height }]}>
      <BarTrack {...partProps} />
      <View
        style={[
          styles.clip,
          { margin: inset, borderRadius: clipRadius, opacity: ratio > 0 ? 1 : 0 },
          createTranslation(direction, -emptyLength),
        ]}
      >
        <View style={[{ width, height }, createTranslation(direction, emptyLength)]}>
          <BarFill {...partProps} isAnimating={isAnimating} />
        </View>
      </View>
      {bar.thumb && (
        <View style={[styles.clip, { borderRadius, opacity: thumbPosition === null ? 0 : 1 }]}>
          <View
            style={[
              { width: frame.thickness, height: frame.thickness },
              createTranslation(direction, (thumbPosition ?? 0) - frame.length / 2),
            ]}
          >
            <BarThumbCanvas thumb={bar.thumb} size={frame.thickness} direction={direction} />
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { pointerEvents: 'none' },
  clip: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
