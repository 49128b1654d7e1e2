import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { BOX_SIZE } from '../constants';
import {
  createFillDrawing,
  createTrackDrawing,
  getBarTransform,
  getGlyphSize,
  getThumbTransform,
} from '../drawing/barDrawing';
import type { BarAppearance, BarDirection, BarFrame, BarThumb, Drawing, Paint } from '../types';
import { Canvas } from './Canvas';
import { PaintCycle } from './PaintCycle';

/** A transform that moves a view `distance` dp toward the full end of the bar. */
export function createTranslation(direction: BarDirection, distance: number) {
  if (direction === 'up') return { transform: [{ translateY: -distance }] };
  return { transform: [{ translateX: direction === 'right' ? distance : -distance }] };
}

interface BarPartProps {
  bar: BarAppearance;
  frame: BarFrame;
  direction: BarDirection;
  icon: IconName | undefined;
}

function BarCanvas({ drawing, frame, direction }: BarPartProps & { drawing: Drawing }) {
  const { length, thickness } = frame;
  const [width, height] = direction === 'up' ? [thickness, length] : [length, thickness];
  const transform = getBarTransform(direction, length);
  return <Canvas drawing={drawing} width={width} height={height} transform={transform} />;
}

function BarGlyph({ bar, frame, direction, icon, color }: BarPartProps & { color: string }) {
  if (!icon || frame.glyphLength === 0) return null;
  const translation = createTranslation(direction, (frame.glyphLength - frame.length) / 2);
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered, translation]}>
      <Icon name={icon} size={getGlyphSize(bar, frame)} color={color} />
    </View>
  );
}

export const BarTrack = memo(function BarTrack(props: BarPartProps) {
  return (
    <>
      <BarCanvas {...props} drawing={createTrackDrawing(props.bar, props.frame)} />
      <BarGlyph {...props} color={props.bar.trackGlyphColor} />
    </>
  );
});

export const BarFill = memo(function BarFill(props: BarPartProps & { isAnimating: boolean }) {
  const { bar, frame, isAnimating } = props;
  const renderFill = (fill: Paint) => (
    <BarCanvas {...props} drawing={createFillDrawing({ ...bar, fill }, frame)} />
  );
  return (
    <>
      {renderFill(bar.fill)}
      {isAnimating && bar.cyclePaints && (
        <PaintCycle paints={bar.cyclePaints} renderPaint={renderFill} />
      )}
      <BarGlyph {...props} color={bar.fillGlyphColor} />
    </>
  );
});

interface BarThumbCanvasProps {
  thumb: BarThumb;
  size: number;
  direction: BarDirection;
}

export const BarThumbCanvas = memo(function BarThumbCanvas(props: BarThumbCanvasProps) {
  const { thumb, size, direction } = props;
  return (
    <Canvas
      drawing={{ background: thumb.layers }}
      width={size}
      height={size}
      unitsPerDp={BOX_SIZE / size}
      transform={getThumbTransform(thumb, direction)}
    />
  );
});

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
